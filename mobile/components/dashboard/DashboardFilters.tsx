import { sortedByName } from "@field/core";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { offered, placeChoices, type Wording } from "@/components/admin/metadataKinds";
import { PeriodChips } from "@/components/engagement/PeriodChips";
import { Select } from "@/components/ui";
import { useReach } from "@/queries/reach";
import { useDashboardFilters } from "@/stores/dashboardFilters";

export function DashboardFilters({ metadata: { rows, format } }: { metadata: Wording }): ReactElement {
  const { t } = useTranslation();
  const reach = useReach();
  const { program, school, period } = useDashboardFilters();
  const programs = rows.programs.map((row) => ({
    value: row.id,
    label: format.label(row),
    archived: !row.active,
  }));
  const schools = useMemo(() => {
    const hosts = rows.centers
      .filter(({ id }) => reach.centerIds.includes(id))
      .map(({ schoolId }) => schoolId);
    const reached = new Set([...reach.schoolIds, ...hosts]);
    return placeChoices(rows.schools.filter(({ id }) => reach.everything || reached.has(id)));
  }, [rows, reach]);
  return (
    <View className="gap-2">
      <Select
        label={t("admin.fields.program")}
        options={[
          { value: "", label: t("dashboard.allPrograms") },
          ...sortedByName(offered(programs, program), ({ label }) => label),
        ]}
        value={program}
        onChange={(id) => useDashboardFilters.setState({ program: id })}
      />
      <Select
        label={t("common.school")}
        options={[{ value: "", label: t("dashboard.allSchools") }, ...offered(schools, school)]}
        value={school}
        onChange={(id) => useDashboardFilters.setState({ school: id })}
      />
      <PeriodChips value={period} onChange={(chosen) => useDashboardFilters.setState({ period: chosen })} />
    </View>
  );
}
