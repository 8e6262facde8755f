import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Row, RowGroup } from "@/components/ui";
import { MethodSheet } from "./MethodSheet";
import { ShareSheet, type Report } from "./ShareSheet";

export function ReportActions(report: Report): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<"share" | "method" | null>(null);
  const close = (): void => setSheet(null);
  return (
    <>
      <RowGroup>
        <Row icon="share-social" title={t("engagement.share.title")} onPress={() => setSheet("share")} />
        <Row icon="calculator" title={t("engagement.method.title")} onPress={() => setSheet("method")} />
      </RowGroup>
      {sheet === "share" && <ShareSheet report={report} onClose={close} />}
      {sheet === "method" && <MethodSheet onClose={close} />}
    </>
  );
}
