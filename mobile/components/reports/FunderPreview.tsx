import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card, Text } from "@/components/ui";
import { inOneLine, useFormat } from "@/locales/format";
import type { FunderTotals } from "./funderTotals";

/** The figures that head the printed page. */
export function FunderPreview({ total, centerCount, districts }: FunderTotals): ReactElement {
  const { t } = useTranslation();
  const { count, percent } = useFormat();
  const { enrolled, avgAttendancePct, completionPct } = total.figures;
  const lines = [
    [t("reports.page.columns.girls"), count(total.girls)],
    [t("reports.page.columns.boys"), count(total.boys)],
    [t("reports.page.columns.enrolled"), count(enrolled)],
    [t("engagement.attendance"), percent(avgAttendancePct)],
    [t("engagement.completion"), percent(completionPct)],
  ];
  return (
    <Card className="gap-2">
      <View>
        <Text variant="name">
          {t("reports.funder.reached", { count: total.children, children: count(total.children) })}
        </Text>
        <Text variant="label" tone="accent">
          {inOneLine([
            t("reports.page.centers", { count: centerCount }),
            t("reports.page.districts", { count: districts.length }),
          ])}
        </Text>
      </View>
      {lines.map(([label, figure]) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${figure}`}
          className="flex-row gap-3"
        >
          <Text tone="muted" className="flex-1">
            {label}
          </Text>
          <Text weight="bold">{figure}</Text>
        </View>
      ))}
    </Card>
  );
}
