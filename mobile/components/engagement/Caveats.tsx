import { settlingOf, rangeOfPeriod, type CenterEngagement, type Day, type DayRange } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Notice, Text } from "@/components/ui";
import { useSyncStatus } from "@/contexts/services";
import { useFormat } from "@/locales/format";
import { useToday, useWhen } from "@/queries/clock";
import type { Engagement } from "@/queries/engagement";
import { useEngagementFilter } from "@/stores/engagementFilter";
import { useWords } from "./words";

/** Why the figures on screen may be behind: a failed refresh, or this phone's own unsent changes. */
export function Caveats({ query: { error, updatedAt } }: { query: Engagement<unknown> }): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const { pendingEngagement: count } = useSyncStatus();
  return (
    <>
      {Boolean(error) && updatedAt && (
        <Notice
          tone="watch"
          icon="time"
          message={t("engagement.notRefreshed", { when: when.ago(updatedAt) })}
        />
      )}
      {count > 0 && <Notice tone="watch" icon="cloud-upload" message={t("engagement.pending", { count })} />}
    </>
  );
}

/** When a period cannot be loaded, offers the last one that was, under its own dates. */
export function HeldPeriod({
  query: { data, error, choice },
}: {
  query: Engagement<unknown>;
}): ReactElement | null {
  const { t } = useTranslation();
  const words = useWords();
  const today = useToday();
  const held = useEngagementFilter((filter) => filter.lastLoaded);
  if (data !== undefined || !error || !held) return null;
  const period = words.period(rangeOfPeriod(held.period, today));
  if (period === words.period(choice.range) && held.classId === (choice.skillClass?.id ?? null)) return null;
  return (
    <Button
      variant="secondary"
      label={t("engagement.period.showHeld", { period })}
      onPress={() => useEngagementFilter.setState(held)}
    />
  );
}

/** Whether a range will read the same next month. */
export function SettlingNotice(props: {
  range: DayRange;
  asOf: Day;
  centers: CenterEngagement[];
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const settling = settlingOf(props.range, props.asOf, props.centers);
  if (!settling) return <Notice icon="time" message={t("engagement.settling.running")} />;
  const { markableUntil, batches, statuses } = settling;
  const causes = [
    markableUntil && t("engagement.settling.markable", { date: format.date(markableUntil) }),
    batches > 0 && t("engagement.settling.batches", { count: batches }),
    statuses > 0 && t("engagement.settling.statuses", { count: statuses }),
  ].filter(Boolean);
  if (causes.length === 0)
    return <Notice tone="good" icon="lock-closed" message={t("engagement.settling.settled")} />;
  return (
    <Notice icon="time" message={t("engagement.settling.open")}>
      {causes.map((cause, at) => (
        <Text key={at} variant="label" weight="medium">
          {cause}
        </Text>
      ))}
    </Notice>
  );
}

export function LastUpdated({ query: { updatedAt } }: { query: Engagement<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const when = useWhen();
  if (!updatedAt) return null;
  return (
    <Text variant="caption" tone="muted" className="-my-1 text-center">
      {t("common.lastUpdated", { when: when.ago(updatedAt) })}
    </Text>
  );
}
