import type { RowSets } from "@field/core";
import type { TFunction } from "i18next";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useFormat, type Format } from "@/locales/format";
import { useRows, type RowsQuery } from "./rows";

export const METADATA_TABLES = ["schools", "centers", "programs", "levels", "activities", "cohorts"] as const;
export type MetadataTable = (typeof METADATA_TABLES)[number];

/** Every row of metadata, with what it takes to put one into words. */
export interface Metadata {
  t: TFunction;
  format: Format;
  rows: Pick<RowSets, MetadataTable>;
}

export function useMetadata(): RowsQuery<Metadata> {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useRows(["metadata"], async (source) => {
    const sets = await Promise.all(METADATA_TABLES.map(async (table) => [table, await source.read(table)]));
    return Object.fromEntries(sets) as Metadata["rows"];
  });
  const rows = query.data;
  const data = useMemo(() => rows && { t, format, rows }, [t, format, rows]);
  return { ...query, data };
}
