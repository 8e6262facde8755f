import { attendancePct, type RecentAttendance } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card, Ring, Text } from "@/components/ui";
import { useFormat } from "@/locales/format";

/** The percentage never stands without the marks that it rests on. */
export function AttendanceCard(props: { title: string; attendance: RecentAttendance }): ReactElement {
  const { counts, range } = props.attendance;
  const { t } = useTranslation();
  const format = useFormat();
  const counted = counts.present + counts.absent;
  return (
    <Card compact className="gap-2">
      <View className="flex-row items-center gap-4">
        <Ring percent={attendancePct(counts)} label={props.title} />
        <View className="flex-1">
          <Text weight="semibold">{props.title}</Text>
          <Text variant="label" tone="accent">
            {counted > 0
              ? t("literacy.report.presentOf", { present: counts.present, count: counted })
              : t("literacy.report.noMarks")}
          </Text>
          {counts.excused > 0 && (
            <Text variant="caption" tone="muted">
              {t("literacy.report.excused", { count: counts.excused })}
            </Text>
          )}
        </View>
      </View>
      <Text variant="caption" tone="muted">
        {t("literacy.report.last30", { range: format.range(range) })}
      </Text>
    </Card>
  );
}
