import type { Batch } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StatusDot, Tag, Text } from "@/components/ui";
import { useFormat } from "@/locales/format";
import { useToday } from "@/queries/clock";

/** What a batch's card says: whether it is running, its dates, its class days and its tutors. */
export function BatchFacts(props: { batch: Batch; heading?: string; tutorNames: string[] }): ReactElement {
  const { batch, heading, tutorNames } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  return (
    <View className="flex-1 gap-0.5">
      {batch.endDate < today ? (
        <StatusDot tone="muted" label={t("skills.batch.ended", { date: format.date(batch.endDate) })} />
      ) : batch.startDate > today ? (
        <StatusDot label={t("skills.batch.starts", { date: format.date(batch.startDate) })} />
      ) : (
        <StatusDot tone="good" label={t("skills.batch.running")} />
      )}
      {heading ? (
        <Text variant="heading" weight="bold">
          {heading}
        </Text>
      ) : null}
      <Text variant="label" tone="accent">
        {format.range({ from: batch.startDate, to: batch.endDate })}
      </Text>
      <View className="flex-row flex-wrap gap-1.5 pt-1">
        <Tag label={format.weekdays(batch.weekdays)} />
        {tutorNames.map((name, at) => (
          <Tag key={at} label={name} />
        ))}
        {tutorNames.length === 0 && <Tag tone="watch" label={t("skills.batch.noTutor")} />}
      </View>
    </View>
  );
}
