import {
  THRESHOLDS,
  trendMondays,
  weeklyPct,
  type CenterEngagement,
  type Day,
  type DayRange,
} from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, TrendChart } from "@/components/ui";
import { useFormat } from "@/locales/format";

interface Props {
  label: string;
  /** Pooled into one line. */
  centers: CenterEngagement[];
  beside?: { label: string; centers: CenterEngagement[] };
  range: DayRange | null;
  asOf: Day;
  height?: number;
}

export function Trend({ label, centers, beside, range, asOf, height }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const values = weeklyPct(centers);
  if (values.every((value) => value === null)) {
    return <Text tone="muted">{t("engagement.trend.none", { weeks: THRESHOLDS.trendWeeks })}</Text>;
  }
  return (
    <TrendChart
      label={label}
      height={height}
      points={trendMondays(range, asOf).map((monday, at) => ({
        label: format.date(monday),
        value: values[at] ?? null,
      }))}
      second={beside && { label: beside.label, values: weeklyPct(beside.centers) }}
    />
  );
}
