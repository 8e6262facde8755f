import { compareText, sortedByName, type Dashboard } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card, Icon, Text } from "@/components/ui";
import { inOneLine, useFormat } from "@/locales/format";
import type { Metadata } from "@/queries/metadata";

const TILES = [
  ["schools", "school"],
  ["cohorts", "calendar"],
  ["students", "people"],
  ["activeTutors", "person"],
] as const;

export function CountTiles({ counts }: Pick<Dashboard, "counts">): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View className="flex-row flex-wrap gap-3">
      {TILES.map(([name, icon]) => {
        const label = t(`dashboard.counts.${name}`);
        const figure = format.count(counts[name]);
        return (
          <Card key={name} compact className="grow basis-2/5">
            <View accessible role="group" aria-label={`${label}: ${figure}`}>
              <Text variant="name">{figure}</Text>
              <View className="flex-row items-center gap-1.5">
                <Icon name={icon} size={16} tone="accent" />
                <Text variant="label" tone="muted" className="shrink">
                  {label}
                </Text>
              </View>
            </View>
          </Card>
        );
      })}
    </View>
  );
}

/** Each program has cohorts of its own, often under the same names. */
export function CohortNames({
  cohortIds,
  metadata,
}: Pick<Dashboard, "cohortIds"> & { metadata: Metadata }): ReactElement[] {
  const { t, format, rows } = metadata;
  const counted = rows.cohorts
    .filter(({ id }) => cohortIds.includes(id))
    .sort((a, b) => compareText(b.startDate, a.startDate));
  return sortedByName(rows.programs, format.label).flatMap((program) => {
    const names = counted.filter(({ programId }) => programId === program.id).map(({ name }) => name);
    if (names.length === 0) return [];
    return (
      <Text key={program.id} variant="caption" tone="muted">
        {t("dashboard.cohortsOf", { program: format.label(program), names: inOneLine(names) })}
      </Text>
    );
  });
}
