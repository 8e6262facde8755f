import {
  needsItsCounts,
  THRESHOLDS,
  type CenterEngagement,
  type EngagementFigures,
  type EngagementOverview,
} from "@field/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, Notice, Ring, Text, Touch } from "@/components/ui";
import { useIsNarrow } from "@/contexts/theme";
import { useFormat } from "@/locales/format";
import { CallSheet } from "./CallList";
import { Change, hasChangeToShow } from "./Change";
import { Pager } from "./Pager";
import { isPast, type CountedPeriod } from "./ThreeFigures";
import { Trend } from "./Trend";
import { toneOfAttendance, useWords } from "./words";

/** The program's figures, with its weekly trend a swipe away. `entries` are the whole reply. */
export function SummaryCard(
  props: CountedPeriod & { entries: CenterEngagement[]; overview: EngagementOverview },
): ReactElement {
  const { entries, overview, ...period } = props;
  const { t } = useTranslation();
  const trend = (
    <View className="gap-1 px-4 pt-3">
      <Text weight="semibold">{t("engagement.trend.title")}</Text>
      <Trend label={t("engagement.trend.title")} height={120} centers={entries} {...period} />
    </View>
  );
  return (
    <View testID="engagement-summary" className="overflow-hidden rounded-xl bg-card">
      <Pager
        pages={[
          { label: t("engagement.trend.hide"), content: <Totals total={overview.total} {...period} /> },
          { label: t("engagement.trend.show"), content: trend },
        ]}
        footer={<UpToDate {...overview} />}
      />
    </View>
  );
}

export function Totals({ total, ...period }: CountedPeriod & { total: EngagementFigures }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useWords();
  const isNarrow = useIsNarrow();
  const tone = toneOfAttendance(total.avgAttendancePct);
  const change = { counts: total, isAllTime: !period.range };
  return (
    <View className="gap-3 p-4">
      <View className="flex-row items-center gap-4">
        <Ring
          size={isNarrow ? "medium" : "large"}
          percent={total.avgAttendancePct}
          // Green would vouch for every center in it.
          tone={tone === "good" ? "accent" : tone}
          label={t("engagement.attendance")}
        />
        <View className="flex-1 gap-1">
          <Text variant="heading">{t("engagement.figures.attendance")}</Text>
          {hasChangeToShow(change) && (
            <View>
              <Text variant="caption" tone="muted">
                {t(change.isAllTime ? "engagement.change.recent" : "engagement.change.range")}
              </Text>
              <Change large {...change} />
            </View>
          )}
          {needsItsCounts(total) && (
            <Text variant="caption" tone="muted">
              {words.presence(total)}
            </Text>
          )}
        </View>
      </View>
      <View className="-mr-3 flex-row flex-wrap gap-x-4">
        <View className={isNarrow ? "min-w-[90px]" : "min-w-[125px]"}>
          <Stat value={format.count(total.enrolled)} label={t("engagement.figures.enrolled")} />
        </View>
        <Stat
          value={format.percent(total.completionPct)}
          label={t("engagement.figures.completion")}
          note={words.finished(total, isPast(period))}
        />
      </View>
    </View>
  );
}

function Stat({ value, label, note }: { value: string; label: string; note?: string }): ReactElement {
  return (
    <View accessible className="max-w-full">
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        <Text variant="heading" weight="bold">
          {value}
        </Text>
        <Text variant="label">{label}</Text>
      </View>
      {note ? (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

/** How many of the centers that should have recent attendance do. */
function UpToDate({ checked, behind }: EngagementOverview): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const [open, setOpen] = useState(false);
  if (checked.length === 0) {
    return (
      <Text variant="label" tone="muted">
        {t("engagement.states.nothingRunning")}
      </Text>
    );
  }
  const tone = behind.length > 0 ? "watch" : "good";
  return (
    <>
      <Touch onPress={() => setOpen(true)} className="flex-row items-center gap-1">
        <Text variant="label" weight="semibold" tone={tone} className="shrink">
          {t("engagement.upToDate", { total: checked.length, fresh: checked.length - behind.length })}
        </Text>
        <Icon name="chevron-forward" size={14} tone={tone} />
      </Touch>
      {open && (
        <CallSheet
          title={t("engagement.missing.title")}
          centers={behind}
          reasonOf={(center) => words.concerns({ ...center, flags: [] })[0]}
          onClose={() => setOpen(false)}
        >
          <Text tone="muted">{t("engagement.missing.checked", THRESHOLDS)}</Text>
          {behind.length === 0 && <Notice tone="good" message={t("engagement.missing.none")} />}
        </CallSheet>
      )}
    </>
  );
}
