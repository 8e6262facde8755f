import {
  engagementCsv,
  MINUTE_MS,
  overviewOf,
  toInstant,
  type CenterEngagement,
  type Instant,
} from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useNav } from "@/navigation/params";
import { Sheet } from "@/components/modals/Sheet";
import { Button, Card, Notice, Text } from "@/components/ui";
import { useEngine, useUser } from "@/contexts/services";
import { inOneLine } from "@/locales/format";
import { ENGAGEMENT_PATH, type EngagementChoice } from "@/queries/engagement";
import { useEngagementFilter } from "@/stores/engagementFilter";
import { shareFile } from "@/utils/shareFile";
import { SettlingNotice } from "./Caveats";
import { useNameOfBatch, useWords } from "./words";

export interface Report {
  /** Every entry that the report covers, listed or not. */
  centers: CenterEngagement[];
  choice: EngagementChoice;
  updatedAt: Instant;
  /** What narrows the centers further, in words. */
  narrowedTo?: string;
  /** Whether to offer the funder's page, which covers the whole program. */
  withFunderPage?: boolean;
}

export function ShareSheet({ report, onClose }: { report: Report; onClose: () => void }): ReactElement {
  const { centers, choice, updatedAt, narrowedTo } = report;
  const { range, params, skillClass } = choice;
  const { t } = useTranslation();
  const words = useWords();
  const navigation = useNav();
  const nameOfBatch = useNameOfBatch();
  const { sort, reversed } = useEngagementFilter();
  const engine = useEngine();
  const covers = inOneLine([words.reach(useUser().role), skillClass?.title, narrowedTo]);
  const lacksBatches = centers.some(({ batches }) => !batches);

  async function share(by: "center" | "batch", rows: CenterEngagement[], countedAt: number): Promise<void> {
    const localTime = toInstant(countedAt + engine.utcOffsetMinutes * MINUTE_MS);
    const csv = engagementCsv(overviewOf(rows, { hideIdle: Boolean(skillClass), sort, reversed }), by, {
      isAllTime: !range,
      heading: (column) => t(`engagement.share.columns.${column}`),
      total: t("engagement.share.total"),
      archived: t("common.archived"),
      batchName: nameOfBatch,
      concerns: (summary) =>
        words
          .concerns(summary)
          .map(({ text, tutors }) => inOneLine([text, tutors.map(({ name }) => name).join(", ")])),
      period: words.period(range),
      covers,
      countedAt: localTime.slice(0, 16).replace("T", " "),
    });
    const dates = range ? `${range.from}-to-${range.to}` : `all-time-${localTime.slice(0, 10)}`;
    await shareFile(`engagement-by-${by}-${dates}.csv`, csv, "text/csv");
    onClose();
  }

  async function shareByBatch(): Promise<void> {
    if (!lacksBatches) return share("batch", centers, Date.parse(updatedAt));
    const all = await engine.api.get<CenterEngagement[]>(ENGAGEMENT_PATH, { ...params, batches: true });
    const byId = new Map(all.map((center) => [center.centerId, center]));
    return share(
      "batch",
      centers.flatMap(({ centerId }) => byId.get(centerId) ?? []),
      engine.now(),
    );
  }

  return (
    <Sheet visible title={t("engagement.share.title")} onClose={onClose}>
      <Card compact>
        <Text weight="semibold">{words.period(range)}</Text>
        <Text variant="label" tone="accent">
          {covers}
        </Text>
        <Text variant="label" tone="muted">
          {t("engagement.share.help")}
        </Text>
      </Card>
      {range && centers[0] && <SettlingNotice range={range} asOf={centers[0].asOf} centers={centers} />}
      {lacksBatches && <Notice icon="wifi" message={t("engagement.share.needsConnection")} />}
      {report.withFunderPage && (
        <Button
          icon="document-text-outline"
          label={t("reports.funder.title")}
          onPress={() => {
            onClose();
            navigation.navigate("FunderReport");
          }}
        />
      )}
      <Button
        variant="secondary"
        icon="business-outline"
        label={t("engagement.share.byCenter")}
        onPress={() => share("center", centers, Date.parse(updatedAt))}
      />
      <Button
        icon="people-outline"
        variant="secondary"
        label={t("engagement.share.byBatch")}
        onPress={shareByBatch}
      />
    </Sheet>
  );
}
