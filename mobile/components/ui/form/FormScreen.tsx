import { pickFields } from "@field/core";
import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { useFormState, useWatch, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { confirm, type Question } from "@/stores/confirm";
import { errorText } from "@/locales/errors";
import { Button } from "../Button";
import { Screen } from "../Screen";
import type { FrameProps } from "../ScreenFrame";
import { Notice } from "../Status";
import { Text } from "../Text";
import { useKept } from "./useDraft";
import { useLeaveGuard } from "./useLeaveGuard";
import { FORM_DRAFT, touchedFields, type ZodForm } from "./useZodForm";

interface Removal extends Pick<Question, "title" | "message"> {
  label: string;
  /** Removes the record, then navigates. */
  onRemove: () => Promise<unknown>;
}

interface Props<Input extends FieldValues, Output> extends FrameProps {
  form: ZodForm<Input, Output>;
  /**
   * Saves, then navigates. An edit saves only `touched`, so that a colleague's change to the rest stands.
   * What it throws is shown; it returns false when the user backed out of saving.
   */
  onSave: (values: Output, touched: Partial<Output>) => Promise<unknown>;
  saveLabel?: string;
  /** Unsaved work that the form's fields do not hold, such as a photo. */
  unsaved?: boolean;
  /** A last button that takes the record back, after a question. */
  removal?: Removal | false;
  children: ReactNode;
}

/** A form with Save at its foot. It saves once, shows a failure, and never loses typed text without asking. */
export function FormScreen<Input extends FieldValues, Output extends FieldValues>(
  props: Props<Input, Output>,
): ReactElement {
  const { form, onSave, saveLabel, unsaved = false, removal, footer, children, ...frame } = props;
  const { control, loaded, editing } = form;
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const typed = useWatch({ control });
  const touched = touchedFields(loaded, typed);
  const [failure, setFailure] = useState<unknown>(null);
  const dirty = touched.length > 0;
  const withoutAsking = useLeaveGuard(dirty || unsaved);
  // An edit's draft is laid over the record as it then stands; a new record keeps its prefilled date too.
  useKept(FORM_DRAFT, dirty ? (editing ? pickFields(typed, touched) : typed) : undefined);
  // The screen can still be tapped while it slides away, after a save that took a few milliseconds.
  const lastSaved = useRef<string>(null);

  const save = async (values: Output): Promise<void> => {
    const snapshot = JSON.stringify(values);
    if (snapshot === lastSaved.current) return;
    setFailure(null);
    // Typing "5" over 5 changes nothing.
    const changed = pickFields(values, touchedFields(loaded, pickFields(values, touched)));
    try {
      if ((await withoutAsking(() => onSave(values, changed))) !== false) lastSaved.current = snapshot;
    } catch (error) {
      setFailure(error);
    }
  };

  const remove = async ({ title, message, onRemove }: Removal): Promise<void> => {
    const sure = await confirm({ title, message, confirmLabel: t("common.remove"), destructive: true });
    if (sure) await withoutAsking(onRemove);
  };

  return (
    <Screen
      {...frame}
      footer={
        <>
          {failure !== null && (
            <Notice tone="low" message={t("common.notSaved", { cause: errorText(failure) })} />
          )}
          {Object.keys(errors).length > 0 && (
            <Text variant="label" tone="low" className="text-center">
              {t("common.fixFields")}
            </Text>
          )}
          <Button label={saveLabel ?? t("common.save")} onPress={() => form.handleSubmit(save)()} />
          {footer}
        </>
      }
    >
      {children}
      {removal && (
        <Button
          variant="secondary"
          icon="trash-outline"
          className="mt-3"
          label={removal.label}
          onPress={() => remove(removal)}
        />
      )}
    </Screen>
  );
}
