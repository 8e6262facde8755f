import type { BatchEngagement, CenterEngagement, Day, Standing } from "@field/core";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useNav } from "@/app/navigation/params";
import { Card, Ring, StatusDot, Tag, Text } from "@/components/ui";
import { useIsNarrow } from "@/contexts/theme";
import { useFormat } from "@/locales/format";
import { Change } from "./Change";
import { toneOfAttendance, useWords } from "./words";

/** Past the first length a name is set smaller; past the second it takes the card's whole width, and is never cut. */
const NAME_LENGTHS = { large: 13, besideRing: 28 };

interface Props {
  standing: Standing;
  name: string;
  subline: string;
  /** What the status dot says when nothing is wrong. */
  state: "upToDate" | "noBatches" | "ended" | "upcoming";
  archived?: boolean;
  onPress: () => void;
  testID: string;
  children?: ReactNode;
}

function StandingCard({ standing, name, subline, state, archived, children, ...card }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useWords();
  const [worst] = words.remarks(standing);
  const { enrolled, avgAttendancePct, completionPct } = standing;
  const fitsBesideRing = name.length <= NAME_LENGTHS.besideRing;
  const title = (
    <Text variant={name.length > NAME_LENGTHS.large ? "heading" : "name"} weight="bold">
      {name}
    </Text>
  );
  return (
    <Card compact className="gap-2" {...card}>
      <StatusDot
        label={worst?.text ?? t(`engagement.states.${state}`)}
        tone={worst?.tone ?? (state === "upToDate" ? "good" : "muted")}
      />
      {!fitsBesideRing && title}
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          {fitsBesideRing && title}
          <Text variant="label" tone="accent">
            {subline}
          </Text>
          <Text variant="caption" tone="muted">
            {words.marks(standing)}
          </Text>
          <Change counts={standing} />
        </View>
        <Ring
          size={useIsNarrow() ? "small" : "medium"}
          percent={avgAttendancePct}
          tone={toneOfAttendance(avgAttendancePct)}
          label={t("engagement.attendance")}
        />
      </View>
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Tag label={t("engagement.enrolledCount", { total: format.count(enrolled) })} />
        <Tag label={t("engagement.completionPct", { percent: format.percent(completionPct) })} />
        {archived && <Tag label={t("common.archived")} />}
      </View>
      {children}
    </Card>
  );
}

export function CenterCard({ center }: { center: CenterEngagement }): ReactElement {
  const navigation = useNav();
  return (
    <StandingCard
      testID="center-card"
      standing={center}
      name={center.name}
      subline={center.district}
      archived={center.archived}
      state={center.batchCount > 0 ? "upToDate" : "noBatches"}
      onPress={() => navigation.navigate("EngagementCenter", { centerId: center.centerId })}
    />
  );
}

export function BatchCard(props: { batch: BatchEngagement; centerId: string; asOf: Day }): ReactElement {
  const { batch, centerId, asOf } = props;
  const { batchId, startDate, endDate } = batch;
  const format = useFormat();
  const navigation = useNav();
  return (
    <StandingCard
      testID="batch-card"
      standing={batch}
      name={batch.title}
      subline={format.range({ from: startDate, to: endDate })}
      state={endDate < asOf ? "ended" : startDate > asOf ? "upcoming" : "upToDate"}
      onPress={() => navigation.navigate("EngagementBatch", { centerId, batchId })}
    >
      <Marking batch={batch} />
    </StandingCard>
  );
}

/** When a batch was last marked, and when each tutor's phone last synced. */
export function Marking({ batch: { lastMarkedOn, tutors } }: { batch: BatchEngagement }): ReactElement {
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
