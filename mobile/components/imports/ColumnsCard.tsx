import type { ImportColumn } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Notice, Text } from "@/components/ui";
import { inOneLine, useFormat } from "@/locales/format";
import { columnName } from "./words";

/** Which column was read as what. */
export function ColumnsCard({ columns }: { columns: ImportColumn[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const read = columns.map(({ heading, readAs }) => {
    const name = readAs && columnName(readAs, format);
    return name && (name === heading ? name : `${heading} → ${name}`);
  });
  const ignored = columns.flatMap(({ heading, readAs }) => (readAs ? [] : heading));
  return (
    <>
      <Card compact className="gap-1">
        <Text weight="semibold">{t("imports.columns")}</Text>
        <Text variant="label">{inOneLine(read)}</Text>
        {ignored.length > 0 && (
          <Text variant="label" tone="muted">
            {t("imports.ignored", { headings: ignored.join(", ") })}
          </Text>
        )}
      </Card>
      {columns.map(
        ({ heading, dates }, at) =>
          dates && <Notice key={at} tone="watch" message={t(`imports.${dates}`, { heading })} />,
      )}
    </>
  );
}
