import type { School } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Text } from "@/components/ui";
import { useEngine } from "@/contexts/services";
import { useToday } from "@/queries/clock";
import { useShareServerCsv } from "@/queries/reports";

/** Exports one school, or with none every child in reach. */
export function ExportCard({ school }: { school?: School }): ReactElement {
  const { t } = useTranslation();
  const shareCsv = useShareServerCsv();
  const engine = useEngine();
  const today = useToday();
  async function share(): Promise<void> {
    if (engine.status.pending > 0) await engine.sync();
    await shareCsv(`students-${today}.csv`, "/reports/students", { schoolId: school?.id });
  }
  return (
    <Card className="gap-3">
      <Text variant="heading">{t("imports.exportTitle")}</Text>
      <Text tone="muted">{t("imports.exportHelp")}</Text>
      <Button
        variant="secondary"
        icon="download-outline"
        label={school ? t("imports.exportSchool", { school: school.name }) : t("imports.exportAll")}
        onPress={share}
      />
    </Card>
  );
}
