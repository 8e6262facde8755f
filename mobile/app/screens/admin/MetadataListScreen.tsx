import { foldName, sortedByName } from "@field/core";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/navigation/params";
import { isArchived, kindOf, type MetadataRow } from "@/components/admin/metadataKinds";
import { EmptyState, ListScreen, Row, SearchBox, Segmented } from "@/components/ui";
import { useEngine } from "@/contexts/services";
import { inOneLine } from "@/locales/format";
import { useMetadata, type Metadata, type MetadataTable } from "@/queries/metadata";

interface Entry {
  row: MetadataRow;
  title: string;
  detail: string;
  searched: string;
}

function entriesOf(table: MetadataTable, metadata: Metadata): Entry[] {
  const kind = kindOf(table);
  const entries = metadata.rows[table].map((row) => {
    const title = kind.title(row, metadata);
    const detail = inOneLine(kind.details(row, metadata));
    return { row, title, detail, searched: foldName(`${title} ${detail}`) };
  });
  return sortedByName(entries, ({ title }) => title).sort((a, b) => kind.compare?.(a.row, b.row) ?? 0);
}

export function MetadataListScreen({ navigation, route }: ScreenProps<"AdminMetadataList">): ReactElement {
  const { table } = route.params;
  const { t } = useTranslation();
  const engine = useEngine();
  const query = useMetadata();
  const [search, setSearch] = useState("");
  const [shown, setShown] = useState<"inUse" | "archived">("inUse");
  const entries = useMemo(() => (query.data ? entriesOf(table, query.data) : []), [table, query.data]);
  const anyArchived = entries.some(({ row }) => isArchived(row));
  const showsArchived = anyArchived && shown === "archived";
  const wanted = foldName(search);
  const add = {
    label: t(`admin.kinds.${table}.add`),
    icon: "add" as const,
    onPress: () => navigation.navigate("AdminMetadataForm", { table }),
  };
  return (
    <ListScreen
      title={t(`admin.kinds.${table}.title`)}
      action={add}
      onRefresh={() => engine.sync()}
      query={query}
      items={entries.filter(
        ({ row, searched }) => isArchived(row) === showsArchived && searched.includes(wanted),
      )}
      keyOf={({ row }) => row.id}
      header={
        <>
          {entries.length > 0 && <SearchBox label={t("common.search")} value={search} onChange={setSearch} />}
          {anyArchived && (
            <Segmented
              label={t("admin.show")}
              value={shown}
              onChange={setShown}
              options={[
                { value: "inUse", label: t("admin.metadata.inUse") },
                { value: "archived", label: t("common.archived") },
              ]}
            />
          )}
        </>
      }
      empty={
        wanted ? (
          <EmptyState icon="search" title={t("common.noMatches")} message={t("admin.searchHelp")} />
        ) : (
          <EmptyState icon={kindOf(table).icon} title={t(`admin.kinds.${table}.empty`)} action={add} />
        )
      }
      renderItem={({ row, title, detail }) => (
        <Row
          standalone
          title={title}
          detail={detail}
          onPress={() => navigation.navigate("AdminMetadataForm", { table, id: row.id })}
        />
      )}
    />
  );
}
