import { isHeadOffice, mayImport, mayWrite, schoolLabels } from "@field/core";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useNav } from "@/navigation/params";
import { Button, EmptyState, ListScreen, SearchBox, Text } from "@/components/ui";
import { useEngine, useSyncStatus, useUser } from "@/contexts/services";
import { useFormat } from "@/locales/format";
import { useTable } from "@/queries/rows";
import { SERVER_SEARCH_FROM, useStudentSearch } from "@/queries/studentSearch";
import { FilterBar, useFilters } from "./Filters";
import { StudentRow } from "./StudentRow";

export function StudentList({ title, switcher }: { title: string; switcher?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNav();
  const engine = useEngine();
  const { role } = useUser();
  const [text, setText] = useState("");
  const filters = useFilters();
  const { schoolId, openSchoolId, groupId } = filters;
  const search = useStudentSearch(text, { schoolId, groupId });
  const schools = useTable("schools").data;
  const schoolNames = useMemo(() => schoolLabels(schools ?? []), [schools]);
  const oneSchool = schoolId !== undefined || (filters.schools.length === 1 && !isHeadOffice(role));
  const register = mayWrite(role, "students")
    ? (): void => navigation.navigate("StudentForm", { schoolId: openSchoolId })
    : undefined;
  const count = search.data?.length ?? 0;

  return (
    <ListScreen
      dense
      title={title}
      action={register && { icon: "person-add", label: t("literacy.form.register"), onPress: register }}
      onRefresh={() => (isHeadOffice(role) && !search.needsNarrowing ? search.refetch() : engine.sync())}
      header={
        <>
          {switcher}
          <SearchBox label={t("literacy.students.search")} value={text} onChange={setText} />
          <FilterBar filters={filters} byGroup />
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="label" tone="muted" aria-live="polite">
              {count > 0 &&
                t(search.capped ? "literacy.students.capped" : "literacy.students.count", {
                  count,
                  shown: format.count(count),
                })}
            </Text>
            {mayImport(role) && (
              <Button
                variant="quiet"
                label={t("imports.title")}
                onPress={() => navigation.navigate("ImportStudents", { schoolId: openSchoolId })}
              />
            )}
          </View>
        </>
      }
      query={search.needsNarrowing ? undefined : search}
      items={search.data}
      keyOf={({ id }) => id}
      renderItem={(student) => (
        <StudentRow student={student} subline={oneSchool ? undefined : schoolNames.get(student.schoolId)} />
      )}
      empty={
        search.needsNarrowing ? (
          <EmptyState
            icon="search"
            title={t("literacy.students.narrow")}
            message={t("literacy.students.narrowHelp", { count: SERVER_SEARCH_FROM })}
          />
        ) : (
          <NoStudents narrowed={text.trim() !== "" || groupId !== undefined} onRegister={register} />
        )
      }
    />
  );
}

function NoStudents({ narrowed, onRegister }: { narrowed: boolean; onRegister?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { role } = useUser();
  const { downloaded } = useSyncStatus();
  if (narrowed)
    return (
      <EmptyState icon="search" title={t("common.noMatches")} message={t("literacy.students.noMatchHelp")} />
    );
  const help = onRegister ? "register" : role === "volunteer" ? "volunteer" : "reader";
  return (
    <EmptyState
      icon="people-outline"
      // Until the first download ends, an empty list proves nothing.
      title={t(downloaded ? "literacy.students.empty" : "common.notLoaded")}
      message={t(downloaded ? `literacy.students.emptyHelp.${help}` : "common.notLoadedHelp")}
      action={onRegister && { label: t("literacy.students.register"), onPress: onRegister }}
    />
  );
}
