import { attendancePct, type Dashboard, type TrendPoint } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { toneOfAttendance } from "@/components/engagement/words";
import { Card, Ring, StatusDot, Text, TrendChart } from "@/components/ui";
import { useFormat } from "@/locales/format";

interface Props {
  figures: Dashboard;
}

function Trend(
  props: Props & { of: "attendance" | "progression"; valueOf: (point: TrendPoint) => number | null },
): ReactElement {
  const { step, trend } = props.figures;
  const { t } = useTranslation();
  const format = useFormat();
  const label = t(`dashboard.${props.of}.by.${step}`);
  const points = trend.map((point) => {
    const year = point.start.slice(0, 4);
    const labels = {
      day: format.date(point.start),
      week: format.date(point.start),
      month: `${format.month(point.start)} ${year}`,
      year,
    };
    return { label: labels[step], value: props.valueOf(point) };
  });
  return (
    <View className="gap-2">
      <Text variant="label" weight="semibold">
        {label}
      </Text>
      <TrendChart label={label} points={points} unit={props.of === "attendance" ? "percent" : "count"} />
    </View>
  );
}

export function AttendanceTrendCard({ figures }: Props): ReactElement {
  const { t } = useTranslation();
  const { count } = useFormat();
  const { present, absent, excused, pct } = figures.attendance;
  const title = t("dashboard.attendance.title");
  return (
    <Card compact className="gap-4">
      <View className="flex-row items-center gap-4">
        <Ring label={title} percent={pct} tone={toneOfAttendance(pct)} />
        <View className="flex-1">
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text variant="label" tone="muted">
            {pct === null
              ? t("dashboard.attendance.none")
              : t("dashboard.attendance.basis", { present: count(present), marks: count(present + absent) })}
          </Text>
          {excused > 0 && (
            <Text variant="label" tone="muted">
              {t("dashboard.attendance.excused", { excused: count(excused) })}
            </Text>
          )}
        </View>
      </View>
      {pct !== null && <Trend figures={figures} of="attendance" valueOf={attendancePct} />}
    </Card>
  );
}

export function ProgressionCard({ figures }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { progressed, regressed } = figures.progression;
  const students = (count: number): { count: number; students: string } => ({
    count,
    students: format.count(count),
  });
  return (
    <Card compact className="gap-4">
      <View className="gap-1">
        <Text variant="heading" role="heading" aria-level={2}>
          {t("dashboard.progression.title")}
        </Text>
        <StatusDot
          tone={progressed > 0 ? "good" : "muted"}
          label={t("dashboard.progression.up", students(progressed))}
        />
        {regressed > 0 && (
          <StatusDot tone="low" label={t("dashboard.progression.down", students(regressed))} />
        )}
      </View>
      {progressed > 0 && <Trend figures={figures} of="progression" valueOf={(point) => point.progressed} />}
    </Card>
  );
}
