import { attendancePct, comparedRanges, type EngagementSummary } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card, Text } from "@/components/ui";
import { FILLS } from "@/components/ui/tones";
import { inOneLine, useFormat } from "@/locales/format";
import { ThreeFigures, type CountedPeriod } from "./ThreeFigures";
import { useWords } from "./words";

/** The three figures, and under them the counts that they come from. */
export function FigureDetails({
  summary,
  range,
  asOf,
}: CountedPeriod & { summary: EngagementSummary }): ReactElement {
  const { excused, enrolled, completed, dropped } = summary;
  const { t } = useTranslation();
  const { count, percent, range: dates } = useFormat();
  const words = useWords();
  const before = attendancePct(summary.previous);
  return (
    <Card compact testID="engagement-details" className="gap-3">
      <ThreeFigures detailed summary={summary} range={range} asOf={asOf} />
      <Counts
        text={words.presence({ ...summary, excused: 0 })}
        note={inOneLine([
          excused > 0 && t("engagement.details.excused", { total: count(excused) }),
          range &&
            before !== null &&
            t("engagement.details.previous", {
              percent: percent(before),
              range: dates(comparedRanges(range, asOf).previous),
            }),
        ])}
      />
      {enrolled > 0 && (
        <>
          <Counts
            text={t("engagement.details.completion", {
              completed: count(completed),
              total: count(enrolled - dropped),
            })}
            note={dropped > 0 ? t("engagement.details.dropped", { total: count(dropped) }) : ""}
          />
          <StatusBar summary={summary} />
        </>
      )}
    </Card>
  );
}

function Counts({ text, note }: { text: string; note: string }): ReactElement {
  return (
    <View accessible className="border-t border-line pt-3">
      <Text variant="label" weight="semibold">
        {text}
      </Text>
      {note ? (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

function StatusBar({
  summary: { enrolled, completed, dropped },
}: {
  summary: EngagementSummary;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const parts = (
    [
      { tone: "accent", size: completed, label: t("common.completions.completed") },
      { tone: "muted", size: enrolled - completed - dropped, label: t("engagement.details.continuing") },
      { tone: "watch", size: dropped, label: t("common.completions.dropped") },
    ] as const
  ).filter(({ size }) => size > 0);
  return (
    <View className="gap-1.5">
      <View aria-hidden className="h-2 flex-row gap-0.5 overflow-hidden rounded-full">
        {parts.map(({ tone, size }) => (
          <View key={tone} className={FILLS[tone]} style={{ flex: size }} />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-3">
        {parts.map(({ tone, size, label }) => (
          <View key={tone} className="flex-row items-center gap-1">
            <View className={`size-2 rounded-full ${FILLS[tone]}`} />
            <Text variant="caption" tone="muted">{`${label} ${format.count(size)}`}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
