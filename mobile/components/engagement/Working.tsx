import {
  attendancePct,
  changeInPoints,
  comparedRanges,
  type Day,
  type DayRange,
  type Standing,
} from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card, Ring, Text } from "@/components/ui";
import { FILLS } from "@/components/ui/tones";
import { useFormat } from "@/locales/format";
import { Change } from "./Change";
import { toneOfAttendance, useWords } from "./words";

/** The three figures, each with its arithmetic. */
export function Working(props: { standing: Standing; range: DayRange | null; asOf: Day }): ReactElement {
  const { standing, range, asOf } = props;
  const { present, absent, excused, enrolled, completed, dropped, avgAttendancePct } = standing;
  const { t } = useTranslation();
  const { count, percent, range: dates } = useFormat();
  const words = useWords();
  const leaving = (what: "excused" | "dropped", left: number): string =>
    left > 0
      ? `; ${t(`engagement.working.${what}`, { total: count(left) }).replace(/(\d) /, "$1\u00a0")}`
      : "";
  const [latest, previous] = [standing.latest, standing.previous].map((side) => percent(attendancePct(side)));
  return (
    <Card compact testID="engagement-working" className="gap-2">
      <View className="flex-row items-center gap-4">
        <Ring
          percent={avgAttendancePct}
          tone={toneOfAttendance(avgAttendancePct)}
          label={t("engagement.attendance")}
        />
        <View className="flex-1">
          <Text weight="semibold">{t("engagement.attendance")}</Text>
          <Text variant="caption" tone="muted">
            {t("engagement.working.attendance", { present: count(present), total: count(present + absent) }) +
              leaving("excused", excused)}
          </Text>
          <Change large counts={standing} />
        </View>
      </View>
      {changeInPoints(standing) !== null && (
        <Text variant="caption" tone="muted">
          {range
            ? t("engagement.change.before", { previous, range: dates(comparedRanges(range, asOf).previous) })
            : t("engagement.change.recent", { latest, previous })}
        </Text>
      )}
      <View className="gap-2 border-t border-line pt-2">
        <Figure
          label={t("engagement.enrolled")}
          value={count(enrolled)}
          working={
            dropped > 0
              ? t("engagement.working.enrolled", { girls: words.girls(standing) })
              : words.girls(standing)
          }
        />
        <Figure
          label={t("engagement.completion")}
          value={percent(standing.completionPct)}
          working={
            t("engagement.working.completion", {
              completed: count(completed),
              total: count(enrolled - dropped),
            }) + leaving("dropped", dropped)
          }
        />
        {enrolled > 0 && <Split standing={standing} />}
      </View>
    </Card>
  );
}

function Figure({ label, value, working }: Record<"label" | "value" | "working", string>): ReactElement {
  return (
    <View accessible>
      <View className="flex-row items-baseline justify-between gap-3">
        <Text weight="semibold" className="shrink">
          {label}
        </Text>
        <Text variant="heading" weight="bold">
          {value}
        </Text>
      </View>
      <Text variant="caption" tone="muted">
        {working}
      </Text>
    </View>
  );
}

function Split({ standing: { enrolled, completed, dropped } }: { standing: Standing }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const parts = [
    { tone: "good", size: completed, label: t("common.completions.completed") },
    { tone: "accent", size: enrolled - completed - dropped, label: t("engagement.continuing") },
    { tone: "muted", size: dropped, label: t("common.completions.dropped") },
  ] as const;
  return (
    <View className="gap-1.5 pt-1">
      <View aria-hidden className="h-2.5 flex-row gap-0.5 overflow-hidden rounded-full">
        {parts.map(
          ({ tone, size }) => size > 0 && <View key={tone} className={FILLS[tone]} style={{ flex: size }} />,
        )}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        {parts.map(({ tone, size, label }) => (
          <View key={tone} className="flex-row items-center gap-1">
            <View className={`size-2 rounded-full ${FILLS[tone]}`} />
            <Text variant="caption">{`${label} ${format.count(size)}`}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
