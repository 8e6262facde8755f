import { ladderOf, SUBJECTS, type Dashboard, type Level, type Subject } from "@field/core";
import type { QueryParams } from "@field/sync";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BarChart, Button, Card, Segmented, Text } from "@/components/ui";
import { useFormat } from "@/locales/format";
import { useToday } from "@/queries/clock";
import { useShareServerCsv } from "@/queries/reports";

interface Props {
  figures: Dashboard;
  levels: Level[];
  filters: QueryParams;
}

export function LevelsCard({ figures, levels, filters }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const shareCsv = useShareServerCsv();
  const today = useToday();
  const [subject, setSubject] = useState<Subject>("literacy");
  const counts = new Map(figures.levels.map((count) => [count.levelId, count]));
  const ofProgram = levels.filter(({ programId }) => !filters.program || programId === filters.program);
  const ladder = ladderOf(ofProgram, subject, [...counts.keys()]);
  const bars = ladder.map((level) => ({ label: format.label(level), value: counts.get(level.id)?.now ?? 0 }));
  const assessed = bars.reduce((sum, { value }) => sum + value, 0);
  const { to } = figures;

  const share = (): Promise<void> => shareCsv(`levels-by-school-${today}.csv`, "/dashboards/levels", filters);

  return (
    <Card compact className="gap-3">
      <Text variant="heading" role="heading" aria-level={2}>
        {t("dashboard.levels.title")}
      </Text>
      <Segmented
        label={t("admin.fields.subject")}
        options={SUBJECTS.map((value) => ({ value, label: t(`common.subjects.${value}`) }))}
        value={subject}
        onChange={setSubject}
      />
      <Text variant="label" tone="muted">
        {assessed > 0
          ? t("dashboard.levels.assessed", { count: assessed, students: format.count(assessed) })
          : t("dashboard.levels.none")}
      </Text>
      {assessed > 0 && (
        <BarChart
          label={
            to && to < today
              ? t("dashboard.levels.atEnd", { date: format.date(to) })
              : t("dashboard.levels.now")
          }
          bars={bars}
          before={{
            label: t("dashboard.levels.baseline"),
            values: ladder.map(({ id }) => counts.get(id)?.baseline ?? 0),
          }}
        />
      )}
      {counts.size > 0 && (
        <Button variant="secondary" icon="share-social" label={t("dashboard.levels.share")} onPress={share} />
      )}
    </Card>
  );
}
