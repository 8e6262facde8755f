import { isHeadOffice, sortedByName, type School } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Select, type Option } from "@/components/ui";
import { useUser } from "@/contexts/services";
import { useOwnSchools } from "@/queries/groups";
import { useTable } from "@/queries/rows";
import type { StudentFilter } from "@/queries/studentSearch";
import { useLiteracyFilter } from "@/stores/literacyFilter";

const ALL = "";
const ROOM_FOR_TWO = 350;

export const namedOption = ({ id, name }: { id: string; name: string }): Option<string> => ({
  value: id,
  label: name,
});

/** Schools often share a name, so the district follows where they do. */
export function schoolOptions(schools: readonly School[]): Option<string>[] {
  const uses = new Map<string, number>();
  for (const { name } of schools) uses.set(name, (uses.get(name) ?? 0) + 1);
  return schools.map(({ id, name, district }) => ({
    value: id,
    label: uses.get(name) === 1 ? name : `${name}, ${district}`,
  }));
}

interface Filters extends StudentFilter {
  schools: Option<string>[];
  groups: Option<string>[];
}

/** The chosen school and group, for as long as they are still among the choices. */
export function useFilters(): Filters {
  const chosen = useLiteracyFilter();
  const headOffice = isHeadOffice(useUser().role);
  const schools = (useOwnSchools() ?? []).filter(({ archived }) => !archived);
  const schoolId = schools.find(({ id }) => id === chosen.schoolId)?.id;
  const held = useTable("groups", { schoolId: schoolId ?? (headOffice ? [] : undefined) }).data ?? [];
  const groups = held.filter(({ archived }) => !archived);
  return {
    schoolId,
    groupId: groups.find(({ id }) => id === chosen.groupId)?.id,
    schools: schoolOptions(schools),
    groups: sortedByName(groups, ({ name }) => name).map(namedOption),
  };
}

export function FilterBar({
  filters,
  byGroup,
}: {
  filters: Filters;
  byGroup?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const showSchools = filters.schools.length > 0;
  const showGroups = byGroup && filters.groups.length > 0;
  if (!showSchools && !showGroups) return null;
  // A chosen name needs the whole width.
  const stacked = Boolean(filters.schoolId ?? filters.groupId) || width / fontScale < ROOM_FOR_TWO;
  const cell = stacked ? "" : "flex-1";
  return (
    <View className={stacked ? "gap-2" : "flex-row gap-2"}>
      {showSchools && (
        <View className={cell}>
          <Select
            label={t("common.school")}
            options={[{ value: ALL, label: t("literacy.allSchools") }, ...filters.schools]}
            value={filters.schoolId ?? ALL}
            onChange={(id) => useLiteracyFilter.setState({ schoolId: id || undefined, groupId: undefined })}
          />
        </View>
      )}
      {showGroups && (
        <View className={cell}>
          <Select
            label={t("literacy.group.one")}
            options={[{ value: ALL, label: t("literacy.allGroups") }, ...filters.groups]}
            value={filters.groupId ?? ALL}
            onChange={(id) => useLiteracyFilter.setState({ groupId: id || undefined })}
          />
        </View>
      )}
    </View>
  );
}
