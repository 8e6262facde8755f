import type { Level } from "@field/core";
import type { ReactElement } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChoiceField } from "@/components/ui";
import { useFormat } from "@/locales/format";

export function LevelField<Values extends FieldValues>(props: {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
  ladder: readonly Level[];
}): ReactElement {
  const { ladder, ...bound } = props;
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ChoiceField
      {...bound}
      label={t("literacy.level")}
      hint={ladder.length === 0 ? t("literacy.noLevels") : undefined}
      options={ladder.map((level) => ({ value: level.id, label: format.label(level) }))}
    />
  );
}
