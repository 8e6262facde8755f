import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { useFormState, type FieldValues, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { errorText } from "@/locales/errors";
import { Button } from "../Button";
import { Screen } from "../Screen";
import type { FrameProps } from "../ScreenFrame";
import { Notice } from "../Status";
import { Text } from "../Text";
import { useLeaveGuard } from "./useLeaveGuard";

interface Props<Input extends FieldValues, Output> extends FrameProps {
  form: UseFormReturn<Input, unknown, Output>;
  /** Saves, then navigates. What it throws is shown; it returns false when the user backed out of saving. */
  onSave: (values: Output) => Promise<unknown>;
  saveLabel?: string;
  /** Unsaved work that the form's fields do not hold, such as a photo. */
  unsaved?: boolean;
  children: ReactNode;
}

/** A form with Save at its foot. It saves once, shows a failure, and asks before typed text is lost. */
export function FormScreen<Input extends FieldValues, Output>(props: Props<Input, Output>): ReactElement {
  const { form, onSave, saveLabel, unsaved = false, footer, children, ...frame } = props;
  const { t } = useTranslation();
  const { isDirty, errors } = useFormState({ control: form.control });
  const [failure, setFailure] = useState<unknown>(null);
  const withoutAsking = useLeaveGuard(isDirty || unsaved);
  // The screen can still be tapped while it slides away, after a save that took a few milliseconds.
  const lastSaved = useRef<string>(null);

  const save = async (values: Output): Promise<void> => {
    const snapshot = JSON.stringify(values);
    if (snapshot === lastSaved.current) return;
    setFailure(null);
    try {
      if ((await withoutAsking(() => onSave(values))) === false) return;
      lastSaved.current = snapshot;
      form.reset(undefined, { keepValues: true });
    } catch (error) {
      setFailure(error);
    }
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
    </Screen>
  );
}
