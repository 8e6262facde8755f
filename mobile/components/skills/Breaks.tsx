import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button, Field, Row, RowGroup } from "@/components/ui";
import { reasonText } from "@/locales/errors";
import { useFormat } from "@/locales/format";
import type { EnrolmentInput, EnrolmentValues } from "./enrolmentForm";

/** The times that a student dropped and came back. One entered by mistake can be removed. */
export function Breaks({
  control,
}: {
  control: Control<EnrolmentInput, unknown, EnrolmentValues>;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { field, fieldState } = useController({ control, name: "breaks" });
  const breaks = field.value ?? [];
  if (breaks.length === 0) return null;
  return (
    <Field
      label={t("skills.enrolment.breaks")}
      error={fieldState.error && reasonText(fieldState.error.message)}
    >
      <RowGroup>
        {breaks.map(({ droppedOn, returnedOn }, at) => (
          <Row
            key={at}
            title={format.range({ from: droppedOn, to: returnedOn })}
            right={
              <Button
                iconOnly
                variant="secondary"
                icon="trash-outline"
                label={t("skills.enrolment.removeBreak")}
                onPress={() => field.onChange(breaks.filter((_, other) => other !== at))}
              />
            }
          />
        ))}
      </RowGroup>
    </Field>
  );
}
