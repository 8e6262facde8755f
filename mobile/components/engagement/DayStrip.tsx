import { daysOf, stripRange, THRESHOLDS, type BatchEngagement, type Day, type DayState } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card, Icon, Text, type IconName } from "@/components/ui";
import type { TextTone } from "@/components/ui/Text";
import { useFormat } from "@/locales/format";

/** Each state has its own sign, so that the strip reads without colour. */
const LOOKS: Record<DayState, { fill: string; icon: IconName; tone: TextTone }> = {
  marked: { fill: "bg-good", icon: "checkmark", tone: "onAccent" },
  not_marked: { fill: "bg-low", icon: "close", tone: "onLow" },
  waiting: { fill: "bg-watch", icon: "help", tone: "onAccent" },
  due: { fill: "bg-accent", icon: "ellipsis-horizontal", tone: "onAccent" },
  no_class: { fill: "bg-raised", icon: "remove", tone: "muted" },
};

function Sign({ state, className }: { state: DayState; className: string }): ReactElement {
  const { fill, icon, tone } = LOOKS[state];
  return (
    <View className={`items-center justify-center rounded ${fill} ${className}`}>
      <Icon name={icon} tone={tone} size={12} />
    </View>
  );
}

export function DayStrip({ batch, asOf }: { batch: BatchEngagement; asOf: Day }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const range = stripRange(asOf);
  const days = daysOf(range).map((day, at) => ({ day, state: batch.days[at] ?? "no_class" }));
  const nameOf = (state: DayState): string => t(`engagement.batch.days.${state}`);
  const title = t("engagement.batch.strip", { days: THRESHOLDS.stripDays });
  return (
    <Card compact className="gap-2">
      <Text weight="semibold">{title}</Text>
      <View
        accessible
        role="img"
        aria-label={`${title}: ${days.map(({ day, state }) => `${format.date(day)} ${nameOf(state)}`).join(", ")}`}
      >
        <View className="flex-row gap-0.5">
          {days.map(({ day, state }) => (
            <Sign key={day} state={state} className="h-8 flex-1" />
          ))}
        </View>
        <View className="flex-row justify-between">
          {[range.from, range.to].map((day) => (
            <Text key={day} variant="caption" tone="muted">
              {format.date(day)}
            </Text>
          ))}
        </View>
      </View>
      <View aria-hidden className="flex-row flex-wrap gap-x-3 gap-y-1">
        {(Object.keys(LOOKS) as DayState[])
          .filter((state) => days.some((day) => day.state === state))
          .map((state) => (
            <View key={state} className="flex-row items-center gap-1.5">
              <Sign state={state} className="size-4" />
              <Text variant="caption">{nameOf(state)}</Text>
            </View>
          ))}
      </View>
      <LastMarkedAndSynced batch={batch} />
    </Card>
  );
}

/** When a batch was last marked, and when each tutor's phone last synced. */
function LastMarkedAndSynced({ batch: { lastMarkedOn, tutors } }: { batch: BatchEngagement }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const lines = [
    lastMarkedOn
      ? t("engagement.center.lastMarked", { date: format.date(lastMarkedOn) })
      : t("engagement.center.neverMarked"),
    ...tutors.map(({ name, syncedOn }) =>
      syncedOn
        ? t("engagement.center.lastSynced", { name, date: format.date(syncedOn) })
        : t("engagement.center.neverSynced", { name }),
    ),
  ];
  return (
    <View className="border-t border-line pt-2">
      {lines.map((line, at) => (
        <Text key={at} variant="caption" tone="muted">
          {line}
        </Text>
      ))}
    </View>
  );
}
