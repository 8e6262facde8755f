import { schoolLabels, sortedByName } from "@field/core";
import { useMemo, type ReactElement } from "react";
import { View } from "react-native";
import { PeriodChips } from "@/components/engagement/PeriodChips";
import { Select, type Option } from "@/components/ui";
import { inOneLine } from "@/locales/format";
import type { Metadata } from "@/queries/metadata";
import { useReach } from "@/queries/reach";
import { useRows } from "@/queries/rows";
import { useDashboardFilters } from "@/stores/dashboardFilters";

/** Reports keep what is archived, so it is offered too: last, and saying so. */
function archivedLast(options: (Option<string> & { archived: boolean })[], word: string): Option<string>[] {
  return sortedByName(options, ({ archived, label }) => [archived, label]).map(
    ({ value, label, archived }) => ({ value, label: inOneLine([label, archived && word]) }),
  );
}

export function DashboardFilters({ metadata: { t, rows, format } }: { metadata: Metadata }): ReactElement {
  const reach = useReach();
  const { program, school, period } = useDashboardFilters();
  const archived = t("common.archived");
  const programs = rows.programs.map((row) => ({
    value: row.id,
    label: format.label(row),
    archived: !row.active,
  }));
  // A center's students come from any school.
  const ofStudents = useRows(
    ["schoolsOfStudents"],
    async (source) => [...new Set((await source.read("students")).map(({ schoolId }) => schoolId))],
    { enabled: !reach.everything },
  ).data;
  const schools = useMemo(() => {
    const reached = new Set([...reach.schoolIds, ...(ofStudents ?? [])]);
    const offered = rows.schools.filter(({ id }) => reach.everything || reached.has(id));
    const labels = schoolLabels(offered);
    const options = offered.map((row) => ({
      value: row.id,
      label: labels.get(row.id) ?? row.name,
      archived: row.archived,
    }));
    return archivedLast(options, archived);
  }, [rows, reach, ofStudents, archived]);
  return (
    <View className="gap-2">
      <Select
        label={t("admin.fields.program")}
        options={[{ value: "", label: t("dashboard.allPrograms") }, ...archivedLast(programs, archived)]}
        value={program}
        onChange={(id) => useDashboardFilters.setState({ program: id })}
      />
      <Select
        label={t("common.school")}
        options={[{ value: "", label: t("dashboard.allSchools") }, ...schools]}
        value={school}
        onChange={(id) => useDashboardFilters.setState({ school: id })}
      />
      <PeriodChips value={period} onChange={(chosen) => useDashboardFilters.setState({ period: chosen })} />
    </View>
  );
}
