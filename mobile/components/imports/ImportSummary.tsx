import type { ImportReason, ImportReply } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Notice } from "@/components/ui";
import { Checkbox } from "@/components/ui/Checkbox";
import { useFormat } from "@/locales/format";
import type { ImportChoices, ImportSend } from "@/queries/imports";
import { shareFile } from "@/utils/shareFile";
import { ColumnsCard } from "./ColumnsCard";
import { refusedFile } from "./words";

interface Props {
  sent: ImportSend;
  reply: ImportReply;
  onChoose: (choices: Partial<ImportChoices>) => void;
}

/** What a file would do or has done, and the questions that it raises. */
export function ImportSummary({ sent, reply, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { added, changed, refused, rows } = reply;
  const anyRowHas = (wanted: ImportReason): boolean =>
    rows.some(({ problems }) => problems.some(({ reason }) => reason === wanted));
  const hasWork = added + changed > 0;
  const counts = {
    added: format.count(added),
    changed: format.count(changed),
    refused: format.count(refused),
  };
  return (
    <>
      {sent.dryRun ? (
        <>
          <Notice message={t("imports.notSavedYet", counts)} />
          <ColumnsCard columns={reply.columns} />
        </>
      ) : (
        <Notice tone="good" message={t("imports.imported", counts)} />
      )}
      {sent.dryRun && (sent.consent || anyRowHas("consent_unconfirmed")) && (
        <Checkbox
          label={t("imports.consent")}
          checked={sent.consent}
          onChange={(consent) => onChoose({ consent })}
        />
      )}
      {sent.dryRun && (sent.addDuplicates || anyRowHas("likely_duplicate")) && (
        <Checkbox
          label={t("imports.addDuplicates")}
          checked={sent.addDuplicates}
          onChange={(addDuplicates) => onChoose({ addDuplicates })}
        />
      )}
      {refused > 0 && !(sent.dryRun && hasWork) && (
        <Notice tone="watch" message={t("imports.refusedHelp")}>
          <Button
            icon="download-outline"
            label={t("imports.getRefused", { count: refused, rows: format.count(refused) })}
            onPress={() => shareFile("refused-rows.csv", refusedFile(reply, format), "text/csv")}
          />
        </Notice>
      )}
    </>
  );
}
