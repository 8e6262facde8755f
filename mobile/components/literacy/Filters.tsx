import { isHeadOffice, schoolLabels, type School } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Select, type Option } from "@/components/ui";
import { useUser } from "@/contexts/services";
import { inOneLine } from "@/locales/format";
import { useGroupChoices, useOwnSchools } from "@/queries/groups";
import { useLiteracyFilter, type StudentFilter } from "@/stores/literacyFilter";

const ALL = "";
const ROOM_FOR_TWO = 350;

export const namedOption = ({ id, name }: { id: string; name: string }): Option<string> => ({
  value: id,
  label: name,
});

/** Schools often share a name, so what tells them apart follows where they do. */
export function schoolOptions(schools: readonly School[]): Option<string>[] {
  const labels = schoolLabels(schools);
  return schools.map(({ id, name }) => ({ value: id, label: labels.get(id) ?? name }));
}

interface Filters extends StudentFilter {
  /** The chosen school, for something new: not if it is archived. */
  openSchoolId?: string;
  schools: Option<string>[];
  groups: Option<string>[];
}

/** The chosen school and group, for as long as they are still among the choices. */
export function useFilters(): Filters {
  const { t } = useTranslation();
  const chosen = useLiteracyFilter();
  const headOffice = isHeadOffice(useUser().role);
  const own = useOwnSchools() ?? [];
  const school = own.find(({ id }) => id === chosen.schoolId);
  const groups = useGroupChoices(school?.id ?? (headOffice ? [] : undefined));
  const options = schoolOptions(own);
  // These lists are the way to an archived school's reports, so it stays, at the end.
  const archived = options
    .filter((_, at) => own[at]?.archived)
    .map(({ value, label }) => ({ value, label: inOneLine([label, t("common.archived")]) }));
  return {
    schoolId: school?.id,
    openSchoolId: school?.archived ? undefined : school?.id,
    groupId: groups.find(({ id }) => id === chosen.groupId)?.id,
    schools: [...options.filter((_, at) => !own[at]?.archived), ...archived],
    groups: groups.map(namedOption),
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
