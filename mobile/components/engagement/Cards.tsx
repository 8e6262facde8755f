import {
  needsItsCounts,
  type BatchEngagement,
  type CenterEngagement,
  type DayRange,
  type EngagementSummary,
} from "@field/core";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useNav } from "@/navigation/params";
import { Card, StatusDot, Tag, Text } from "@/components/ui";
import { inOneLine, useFormat } from "@/locales/format";
import { batchStatus, centerStatus } from "./status";
import { ThreeFigures, type CountedPeriod } from "./ThreeFigures";
import { useNameOfBatch, useWords } from "./words";

interface Props extends CountedPeriod {
  summary: EngagementSummary;
  name: string;
  subline: string;
  status: ComponentProps<typeof StatusDot>;
  onPress: () => void;
  testID: string;
}

function FiguresCard({ summary, name, subline, status, onPress, testID, ...period }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useWords();
  return (
    <Card compact onPress={onPress} testID={testID} className="gap-3">
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <StatusDot {...status} />
          {summary.slipping > 0 && (
            <Tag label={t("engagement.slipping.short", { total: format.count(summary.slipping) })} />
          )}
        </View>
        <Text variant="name">{name}</Text>
        <Text variant="label" tone="accent">
          {subline}
        </Text>
      </View>
      <ThreeFigures summary={summary} {...period} />
      {needsItsCounts(summary) && (
        <Text variant="caption" tone="muted" className="text-center">
          {words.presence(summary)}
        </Text>
      )}
    </Card>
  );
}

export function CenterCard(props: {
  center: CenterEngagement;
  range: DayRange | null;
  isInCallList: boolean;
}): ReactElement {
  const { center, range, isInCallList } = props;
  const { t } = useTranslation();
  const navigation = useNav();
  return (
    <FiguresCard
      testID="center-card"
      summary={center}
      name={center.name}
      subline={center.district}
      status={centerStatus(t, center, isInCallList)}
      range={range}
      asOf={center.asOf}
      onPress={() => navigation.navigate("EngagementCenter", { centerId: center.centerId })}
    />
  );
}

export function BatchCard(props: {
  batch: BatchEngagement;
  center: CenterEngagement;
  range: DayRange | null;
}): ReactElement {
  const { batch, center, range } = props;
  const { t } = useTranslation();
  const navigation = useNav();
  const name = useNameOfBatch()(batch);
  const dates = useFormat().range({ from: batch.startDate, to: batch.endDate });
  return (
    <FiguresCard
      testID="batch-card"
      summary={batch}
      name={name}
      // A twin's name may hold its dates already.
      subline={inOneLine([!name.endsWith(dates) && dates, ...batch.tutors.map((tutor) => tutor.name)])}
      status={batchStatus(t, batch, center)}
      range={range}
      asOf={center.asOf}
      onPress={() =>
        navigation.navigate("EngagementBatch", { centerId: center.centerId, batchId: batch.batchId })
      }
    />
  );
}
