import {
  changeInPoints,
  isUpToDate,
  THRESHOLDS,
  totalOf,
  type CenterEngagement,
  type Day,
  type DayRange,
  type Instant,
} from "@field/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, Notice, Ring, Text, Touch } from "@/components/ui";
import { useIsNarrow } from "@/contexts/theme";
import { useFormat } from "@/locales/format";
import { useWhen } from "@/queries/clock";
import { CentersSheet } from "./CentersSheet";
import { Change } from "./Change";

import { Pager } from "./Pager";
import { Trend } from "./Trend";
import { toneOfAttendance, useWords } from "./words";

interface Props {
  centers: CenterEngagement[];
  range: DayRange | null;
  asOf: Day;
}

/** The program's figures, with its weekly trend a swipe away. */
export function SummaryCard({ updatedAt, ...shown }: Props & { updatedAt: Instant }): ReactElement {
  const { t } = useTranslation();
  const trend = (
    <View className="gap-1 px-4 pt-3">
      <Text weight="semibold">{t("engagement.trend.title")}</Text>
      <Trend label={t("engagement.trend.title")} height={120} {...shown} />
    </View>
  );
  return (
    <View testID="engagement-summary" className="overflow-hidden rounded-xl bg-card">
      <Pager
        pages={[
          { label: t("engagement.trend.hide"), content: <Totals {...shown} /> },
          { label: t("engagement.trend.show"), content: trend },
        ]}
        footer={<Freshness centers={shown.centers} updatedAt={updatedAt} />}
      />
    </View>
  );
}

function Totals({ centers, range }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useWords();
  const narrow = useIsNarrow();
  const total = totalOf(centers);
  const comparison = t(range ? "engagement.change.range" : "engagement.change.allTime");
  return (
    <View className="gap-3 px-4 pb-2 pt-4">
      <View className="flex-row items-center gap-4">
        <Ring
          size={narrow ? "medium" : "large"}
          percent={total.avgAttendancePct}
          tone={toneOfAttendance(total.avgAttendancePct)}
          label={t("engagement.attendance")}
        />
        <View className="flex-1">
          <Text variant="label" weight="semibold">
            {t("engagement.attendance")}
          </Text>
          <Change large counts={total} />
          <Text variant="caption" tone="muted">
            {changeInPoints(total) === null ? t("engagement.change.unknown") : comparison}
          </Text>
          <Text variant="caption" tone="muted" className="pt-1.5">
            {words.marks(total)}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-1">
        <Stat
          value={format.count(total.enrolled)}
          label={t("engagement.enrolled")}
          detail={words.girls(total)}
        />
        <Stat
          value={format.percent(total.completionPct)}
          label={t("engagement.completion")}
          detail={t("engagement.completedOf", {
            completed: format.count(total.completed),
            total: format.count(total.enrolled - total.dropped),
          })}
        />
      </View>
    </View>
  );
}

function Stat({ value, label, detail }: Record<"value" | "label" | "detail", string>): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-2">
      <Text variant={useIsNarrow() ? "heading" : "name"} weight="bold">
        {value}
      </Text>
      <View>
        <Text variant="caption" weight="semibold">
          {label}
        </Text>
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      </View>
    </View>
  );
}

function Freshness({
  centers,
  updatedAt,
}: {
  centers: CenterEngagement[];
  updatedAt: Instant;
}): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const words = useWords();
  const [open, setOpen] = useState(false);
  const behind = centers.filter((center) => !isUpToDate(center));
  const tone = behind.length > 0 ? "watch" : "good";
  return (
    <>
      <Touch onPress={() => setOpen(true)} className="justify-center py-1.5">
        <View className="flex-row items-center gap-1">
          <Text variant="label" weight="semibold" tone={tone} className="shrink">
            {t("engagement.upToDate", { count: centers.length, fresh: centers.length - behind.length })}
          </Text>
          <Icon name="chevron-forward" size={14} tone={tone} />
        </View>
        <Text variant="caption" tone="muted">
          {t("common.lastUpdated", { when: when.ago(updatedAt) })}
        </Text>
      </Touch>
      {open && (
        <CentersSheet
          title={t("engagement.missing.title")}
          centers={behind}
          remarksOf={words.gaps}
          onClose={() => setOpen(false)}
        >
          <Text tone="muted">{t("engagement.missing.checked", { days: THRESHOLDS.freshnessDays })}</Text>
          {behind.length === 0 && <Notice tone="good" message={t("engagement.missing.none")} />}
        </CentersSheet>
      )}
    </>
  );
}
