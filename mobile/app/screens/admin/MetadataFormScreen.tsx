import { declarationOf, TABLES, type Draft } from "@field/core";
import type { Edit, Write } from "@field/sync";
import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { useNav, type ScreenProps } from "@/navigation/params";
import { MetadataInput } from "@/components/admin/MetadataInput";
import {
  isArchived,
  kindOf,
  offered,
  archivedFields,
  type MetadataRow,
} from "@/components/admin/metadataKinds";
import { confirm } from "@/stores/confirm";
import { Button, FormScreen, Notice, useZodForm, WithRecord } from "@/components/ui";
import { touchedFields } from "@/components/ui/form/useZodForm";
import { useMetadata, type Metadata, type MetadataTable } from "@/queries/metadata";
import { useSave } from "@/queries/save";

export function MetadataFormScreen({ route }: ScreenProps<"AdminMetadataForm">): ReactElement {
  const { table, id } = route.params;
  const { t } = useTranslation();
  const query = useMetadata();
  const title = t(`admin.kinds.${table}.${id ? "edit" : "add"}`);
  return (
    <WithRecord title={title} query={query}>
      {(metadata) => (
        <MetadataForm
          {...{ title, table, metadata }}
          row={metadata.rows[table].find((row) => row.id === id)}
        />
      )}
    </WithRecord>
  );
}

/** A new row starts blank, but for a required choice that has only one answer. */
function blankOf(table: MetadataTable, metadata: Metadata): FieldValues {
  return Object.fromEntries(
    kindOf(table).fields.map((field) => {
      const choices = field.input === "select" && !field.optional ? offered(field.choices(metadata)) : [];
      return [field.name, choices.length === 1 ? choices[0]?.value : null];
    }),
  );
}

function MetadataForm(props: {
  title: string;
  table: MetadataTable;
  row?: MetadataRow;
  metadata: Metadata;
}): ReactElement {
  const { title, table, row, metadata } = props;
  const { t } = useTranslation();
  const navigation = useNav();
  const save = useSave();
  const kind = kindOf(table);
  const saved: FieldValues | undefined = row;
  const schema: z.ZodType<FieldValues, FieldValues> = TABLES[table].schema;
  const form = useZodForm(schema, saved ?? blankOf(table, metadata), { editing: Boolean(row) });
  const edit = (fields: FieldValues): Promise<unknown> =>
    save([{ table, edit: { id: row?.id, ...fields } } as Edit]);

  async function store(values: FieldValues, touched: FieldValues): Promise<boolean> {
    const others = metadata.rows[table].filter(({ id }) => id !== row?.id);
    const question =
      kind.caution?.fields.some((name) => name in touched) &&
      kind.caution.ask(values as Draft<MetadataTable>, others, metadata);
    if (question && !(await confirm(question))) return false;
    await (row ? edit(touched) : save([{ table, row: values } as Write]));
    navigation.goBack();
    return true;
  }

  async function setArchived(stored: MetadataRow, archived: boolean): Promise<void> {
    const question = {
      title: t("admin.metadata.archiveTitle", { name: kind.title(stored, metadata) }),
      message: t("admin.metadata.archiveMessage"),
      confirmLabel: t("admin.metadata.archiveConfirm"),
    };
    if (archived && !(await confirm(question))) return;
    await edit(archivedFields(stored, archived));
    if (touchedFields(form.loaded, form.getValues()).length === 0) navigation.goBack();
  }

  return (
    <FormScreen title={title} form={form} onSave={store}>
      {row && isArchived(row) && (
        <Notice icon="archive" tone="watch" message={t("admin.metadata.isArchived")} />
      )}
      {kind.fields.map((field) => (
        <MetadataInput
          key={field.name}
          {...{ field, metadata }}
          control={form.control}
          saved={saved?.[field.name]}
          locked={Boolean(row && declarationOf(table).fixed?.includes(field.name))}
        />
      ))}
      {row && (
        <Button
          variant="secondary"
          className="mt-3"
          icon={isArchived(row) ? "arrow-undo" : "archive"}
          label={t(isArchived(row) ? "admin.metadata.restore" : "admin.metadata.archive")}
          onPress={() => setArchived(row, !isArchived(row))}
        />
      )}
    </FormScreen>
  );
}
