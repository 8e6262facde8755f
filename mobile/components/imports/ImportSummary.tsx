import type { ImportReply } from "@field/core";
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
  const rowsWith = (wanted: string): number =>
    rows.filter(({ problems }) => problems.some(({ reason }) => reason === wanted)).length;
  const duplicates = rowsWith("likely_duplicate");
  const hasWork = added + changed > 0;
  const counts = { added: format.count(added), changed: format.count(changed) };
  return (
    <>
      {sent.dryRun ? (
        <>
          <Notice message={t(hasWork ? "imports.notSavedYet" : "imports.nothingToSave")} />
          <ColumnsCard columns={reply.columns} />
        </>
      ) : (
        <Notice tone="good" message={t("imports.imported", counts)} />
      )}
      {sent.dryRun && (sent.consent || rowsWith("consent_unconfirmed") > 0) && (
        <Checkbox
          label={t("imports.consent")}
          checked={sent.consent}
          onChange={(consent) => onChoose({ consent })}
        />
      )}
      {sent.dryRun && (sent.addDuplicates || duplicates > 0) && (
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
