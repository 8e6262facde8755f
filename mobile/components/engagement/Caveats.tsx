import { rangeOfPeriod, type CenterEngagement, type Day, type DayRange, type Instant } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Notice, Text } from "@/components/ui";
import { useSyncStatus } from "@/contexts/services";
import { useToday, useWhen } from "@/queries/clock";
import type { Engagement } from "@/queries/engagement";
import { useEngagementFilter } from "@/stores/engagementFilter";
import { useWords } from "./words";

/** Why the figures on screen may be behind: a failed refresh, or this phone's own unsent changes. */
export function Caveats({ query: { error, updatedAt } }: { query: Engagement<unknown> }): ReactElement {
  const { t } = useTranslation();
  const { pendingEngagement: count } = useSyncStatus();
  return (
    <>
      {Boolean(error) && updatedAt && (
        <Notice tone="watch" icon="time" message={t("engagement.notRefreshed")} />
      )}
      {count > 0 && <Notice tone="watch" icon="cloud-upload" message={t("engagement.pending", { count })} />}
    </>
  );
}

/** When a period cannot be loaded, offers the last one that was, under its own dates. */
export function LastLoadedPeriod({
  query: { data, error, choice },
}: {
  query: Engagement<unknown>;
}): ReactElement | null {
  const { t } = useTranslation();
  const words = useWords();
  const today = useToday();
  const last = useEngagementFilter((filter) => filter.lastLoaded);
  if (data !== undefined || !error || !last) return null;
  const period = words.period(rangeOfPeriod(last.period, today));
  if (period === words.period(choice.range) && last.classId === (choice.skillClass?.id ?? null)) return null;
  return (
    <Button
      variant="secondary"
      label={t("engagement.period.showLastLoaded", { period })}
      onPress={() => useEngagementFilter.setState(last)}
    />
  );
}

/** Whether a range will read the same next month. */
export function SettlingNotice(props: {
  range: DayRange;
  asOf: Day;
  centers: CenterEngagement[];
}): ReactElement {
  const { message, causes, isSettled } = useWords().settling(props.range, props.asOf, props.centers);
  return (
    <Notice tone={isSettled ? "good" : "accent"} icon={isSettled ? "lock-closed" : "time"} message={message}>
      {causes.map((cause) => (
        <Text key={cause} variant="label" weight="medium">
          {cause}
        </Text>
      ))}
    </Notice>
  );
}

export function LastUpdated({ at }: { at: Instant | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const when = useWhen();
  if (!at) return null;
  return (
    <Text variant="caption" tone="muted" className="text-center">
      {t("common.lastUpdated", { when: when.ago(at) })}
    </Text>
  );
}
