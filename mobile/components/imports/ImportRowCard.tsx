import { STUDENT_COLUMNS, type ImportRow, type StudentColumn } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Row, Text } from "@/components/ui";
import { inOneLine, useFormat } from "@/locales/format";
import { columnName, problemText, spelledCell } from "./words";

const UNSHOWN: StudentColumn[] = ["id", "name", "consent", "exportedAt"];
/** Their values speak for themselves. */
const UNLABELLED: StudentColumn[] = ["gender", "dob", "school"];

export function ImportRowCard({ row }: { row: ImportRow }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { line, fields, problems, changed, outdated } = row;
  const values = STUDENT_COLUMNS.filter((column) => column in fields && !UNSHOWN.includes(column)).map(
    (column) => {
      const value = spelledCell(fields, column, format);
      return UNLABELLED.includes(column) ? value : `${columnName(column, format)}: ${value}`;
    },
  );
  const named = (columns: StudentColumn[]): { columns: string } => ({
    columns: columns.map((column) => columnName(column, format)).join(", "),
  });
  return (
    <Row
      standalone
      title={inOneLine([t("imports.row", { line }), fields.name ?? fields.id])}
      detail={inOneLine(values)}
    >
      {changed && (
        <Text variant="label" tone="accent">
          {t("imports.changes", named(changed))}
        </Text>
      )}
      {outdated && (
        <Text variant="label" tone="watch">
          {t("imports.outdated", named(outdated))}
        </Text>
      )}
      {problems.map((problem, at) => (
        <Text key={at} variant="label" tone="low">
          {problemText(problem, format)}
        </Text>
      ))}
    </Row>
  );
}
