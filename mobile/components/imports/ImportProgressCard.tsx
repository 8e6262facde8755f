import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, LoadingState, Text } from "@/components/ui";
import { useFormat } from "@/locales/format";
import { useImportProgress } from "@/queries/imports";

export function ImportProgressCard({ dryRun }: { dryRun: boolean }): ReactElement {
  const { t } = useTranslation();
  const { count } = useFormat();
  const { done = 0, total = 0 } = useImportProgress() ?? {};
  return (
    <Card className="items-center">
      <Text variant="heading" className="text-center">
        {t(dryRun ? "imports.checking" : "imports.importing")}
      </Text>
      <LoadingState />
      {total > 0 && (
        <Text tone="muted">{t("imports.progress", { done: count(done), total: count(total) })}</Text>
      )}
    </Card>
  );
}
