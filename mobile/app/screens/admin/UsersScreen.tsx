import { foldName, isHeadOffice, scopedIds, sortedByName, type StaffMember } from "@field/core";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ScreenProps } from "@/navigation/params";
import { NeedsConnection } from "@/components/admin/NeedsConnection";
import { EmptyState, ListScreen, Row, SearchBox, Tag } from "@/components/ui";
import { useEngine } from "@/contexts/services";
import { useTable } from "@/queries/rows";

const isDisabled = ({ status }: StaffMember): number => Number(status === "disabled");

export function UsersScreen({ navigation }: ScreenProps<"AdminUsers">): ReactElement {
  const { t } = useTranslation();
  const engine = useEngine();
  const query = useTable("users");
  const [search, setSearch] = useState("");
  const entries = useMemo(
    () =>
      sortedByName(query.data ?? [], ({ name }) => name)
        // A deleted account has no email, and nothing left to manage.
        .filter(({ email }) => email)
        .sort((a, b) => isDisabled(a) - isDisabled(b))
        .map((user) => ({
          user,
          searched: foldName(`${user.name} ${user.email} ${t(`common.roles.${user.role}`)}`),
        })),
    [query.data, t],
  );
  const wanted = foldName(search);
  return (
    <ListScreen
      title={t("home.more.users")}
      action={{
        label: t("admin.users.invite"),
        icon: "person-add",
        onPress: () => navigation.navigate("AdminUserForm"),
      }}
      onRefresh={() => engine.sync()}
      query={query}
      items={entries.filter(({ searched }) => searched.includes(wanted))}
      keyOf={({ user }) => user.id}
      header={
        <>
          <SearchBox label={t("admin.users.search")} value={search} onChange={setSearch} />
          <NeedsConnection message={t("admin.users.needsConnection")} />
        </>
      }
      empty={<EmptyState icon="search" title={t("common.noMatches")} message={t("admin.searchHelp")} />}
      renderItem={({ user }) => (
        <Row
          standalone
          title={user.name}
          detail={user.email}
          onPress={() => navigation.navigate("AdminUserForm", { userId: user.id })}
        >
          <UserTags user={user} />
        </Row>
      )}
    />
  );
}

function UserTags({ user }: { user: StaffMember }): ReactElement {
  const { t } = useTranslation();
  const schools = scopedIds(user, "schoolId").length;
  const centers = scopedIds(user, "centerId").length;
  return (
    <View className="mt-1 flex-row flex-wrap gap-1.5">
      <Tag tone="accent" label={t(`common.roles.${user.role}`)} />
      {user.status !== "active" && (
        <Tag
          tone={user.status === "disabled" ? "low" : "watch"}
          label={t(`common.userStatuses.${user.status}`)}
        />
      )}
      {schools > 0 && <Tag label={t("admin.users.schools", { count: schools })} />}
      {centers > 0 && <Tag label={t("admin.users.centers", { count: centers })} />}
      {schools + centers === 0 && !isHeadOffice(user.role) && (
        <Tag tone="watch" label={t("admin.users.noScope")} />
      )}
    </View>
  );
}
