import { isHeadOffice, mayWrite } from "@field/core";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useNav } from "@/navigation/params";
import {
  Card,
  EmptyState,
  Icon,
  ListScreen,
  SectionTitle,
  StatusDot,
  Tag,
  Text,
  type Option,
} from "@/components/ui";
import { useEngine, useUser } from "@/contexts/services";
import { inOneLine, useFormat } from "@/locales/format";
import { useGroupSummaries, type GroupSummary } from "@/queries/groups";
import { FilterBar, useFilters } from "./Filters";

/** `heading` is set on each school's first group. */
type Line = GroupSummary & { heading: string | null };

function bySchool(summaries: readonly GroupSummary[], schools: readonly Option<string>[]): Line[] {
  return schools.flatMap(({ value, label }) =>
    summaries
      .filter(({ group }) => group.schoolId === value)
      .map((summary, at) => ({ ...summary, heading: at === 0 ? label : null })),
  );
}

export function GroupList({ title, switcher }: { title: string; switcher: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNav();
  const engine = useEngine();
  const { role } = useUser();
  const filters = useFilters();
  const { schoolId } = filters;
  const needsSchool = isHeadOffice(role) && !schoolId;
  const query = useGroupSummaries(schoolId, !needsSchool);
  const create = mayWrite(role, "groups")
    ? {
        label: t("literacy.groupForm.new"),
        onPress: () => navigation.navigate("GroupForm", { schoolId: filters.openSchoolId }),
      }
    : undefined;

  return (
    <ListScreen
      title={title}
      action={create && { ...create, icon: "add" }}
      onRefresh={() => (isHeadOffice(role) && schoolId ? query.refetch() : engine.sync())}
      header={
        <>
          {switcher}
          <FilterBar filters={filters} />
        </>
      }
      query={needsSchool ? undefined : query}
      items={query.data && bySchool(query.data, filters.schools)}
      keyOf={({ group }) => group.id}
      renderItem={(line) => (
        <View className="gap-3">
          {line.heading && !schoolId ? <SectionTitle title={line.heading} /> : null}
          <GroupCard {...line} />
        </View>
      )}
      empty={
        needsSchool ? (
          <EmptyState
            icon="school-outline"
            title={t("literacy.groups.chooseSchool")}
            message={t("literacy.groups.chooseSchoolHelp")}
          />
        ) : (
          <EmptyState
            icon="people-circle-outline"
            title={t("literacy.groups.empty")}
            message={t(create ? "literacy.groups.emptyHelp" : "literacy.groups.emptyWaiting")}
            action={create}
          />
        )
      }
    />
  );
}

function GroupCard({ group, level, size, tutor }: GroupSummary): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNav();
  return (
    <Card
      compact
      className="flex-row items-center gap-3"
      onPress={() => navigation.navigate("Group", { groupId: group.id })}
    >
      <View className="flex-1">
        <StatusDot label={t(`common.subjects.${group.subject}`)} />
        <Text variant="heading" weight="bold">
          {group.name}
        </Text>
        <Text variant="label" tone="accent">
          {inOneLine([
            level && format.label(level),
            t("literacy.students.count", { count: size, shown: size }),
          ])}
        </Text>
        {group.archived ? (
          <Tag label={t("common.archived")} />
        ) : (
          <Text variant="label" tone={tutor ? "muted" : "watch"}>
            {tutor?.name ?? t("literacy.group.noTutor")}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Card>
  );
}
