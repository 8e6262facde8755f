import type { ReactElement } from "react";
import type { Control, FieldValues } from "react-hook-form";
import { DateField, NumberField, SelectField, TextField } from "@/components/ui";
import type { Metadata } from "@/queries/metadata";
import { offered, type MetadataField } from "./metadataKinds";

interface Props {
  field: MetadataField;
  control: Control<FieldValues>;
  metadata: Metadata;
  /** The value that the row was saved with. */
  saved: unknown;
  /** It can never change once the row exists. */
  locked: boolean;
}

export function MetadataInput({ field, control, metadata, saved, locked }: Props): ReactElement {
  const { t } = metadata;
  const bound = { control, name: field.name, label: t(field.label), hint: field.hint && t(field.hint) };
  switch (field.input) {
    case "text":
      return <TextField {...bound} />;
    case "digits":
      return <TextField {...bound} inputMode="numeric" />;
    case "number":
      return <NumberField {...bound} />;
    case "date":
      return <DateField {...bound} />;
    case "select":
      return (
        <SelectField
          {...bound}
          options={offered(field.choices(metadata), saved)}
          noneLabel={field.optional && t("common.none")}
          disabled={locked}
        />
      );
  }
}
