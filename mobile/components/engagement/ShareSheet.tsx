import { engagementCsv, MINUTE_MS, toInstant, type CenterEngagement, type Instant } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Sheet } from "@/components/modals/Sheet";
import { Button, Card, Notice, Text } from "@/components/ui";
import { useEngine, useUser } from "@/contexts/services";
import { inOneLine } from "@/locales/format";
import { ENGAGEMENT_PATH, type EngagementChoice } from "@/queries/engagement";
import { shareTextFile } from "@/utils/shareFile";
import { SettlingNotice } from "./Caveats";
import { useWords } from "./words";

export interface Report {
  /** Those on screen, in their order. */
  centers: CenterEngagement[];
  choice: EngagementChoice;
  updatedAt: Instant;
  /** What narrows the centers further, in words. */
  narrowedTo?: string;
}

export function ShareSheet({ report, onClose }: { report: Report; onClose: () => void }): ReactElement {
  const { centers, choice, updatedAt, narrowedTo } = report;
  const { range, params, skillClass } = choice;
  const { t } = useTranslation();
  const words = useWords();
  const engine = useEngine();
  const covers = inOneLine([words.reach(useUser().role), skillClass?.title, narrowedTo]);
  const lacksBatches = centers.some(({ batches }) => !batches);

  async function share(by: "center" | "batch", rows: CenterEngagement[], countedAt: number): Promise<void> {
    const localTime = toInstant(countedAt + engine.utcOffsetMinutes * MINUTE_MS);
    const csv = engagementCsv(rows, by, {
      heading: (column) => t(`engagement.share.columns.${column}`),
      total: t("engagement.share.total"),
      archived: t("common.archived"),
      remarks: (standing) => words.remarks(standing).map(({ text }) => text),
      period: words.period(range),
      covers,
      countedAt: localTime.slice(0, 16).replace("T", " "),
    });
    const dates = range ? `${range.from}-to-${range.to}` : `all-time-${localTime.slice(0, 10)}`;
    await shareTextFile(`engagement-by-${by}-${dates}.csv`, csv, "text/csv");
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
      <Button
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
