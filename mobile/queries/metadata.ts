import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { METADATA_TABLES, type Wording } from "@/components/admin/metadataKinds";
import type { Loadable } from "@/components/ui";
import { useFormat } from "@/locales/format";
import { useRows } from "./rows";

/** Every row of metadata, with what it takes to put one into words. */
export function useMetadata(): Loadable<Wording> {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useRows(["metadata"], async (source) => {
    const sets = await Promise.all(METADATA_TABLES.map(async (table) => [table, await source.read(table)]));
    return Object.fromEntries(sets) as Wording["rows"];
  });
  const rows = query.data;
  const data = useMemo(() => rows && { t, format, rows }, [t, format, rows]);
  return { ...query, data };
}
