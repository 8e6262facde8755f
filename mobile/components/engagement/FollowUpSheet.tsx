import { FOLLOW_UP_OUTCOMES, followUpSchema, type FollowUp, type SlippingStudent } from "@field/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { confirm } from "@/stores/confirm";
import { Sheet } from "@/components/modals/Sheet";
import {
  Button,
  ChoiceField,
  confirmLeaving,
  Field,
  Text,
  TextField,
  useZodForm,
  type IconName,
} from "@/components/ui";
import { touchedFields } from "@/components/ui/form/useZodForm";
import { useEngine } from "@/contexts/services";
import { useSave } from "@/queries/save";

export const OUTCOME_ICONS: Record<FollowUp["outcome"], IconName> = {
  called: "call-outline",
  visited: "home-outline",
  not_reached: "close-circle-outline",
};

const formSchema = followUpSchema.pick({ outcome: true, note: true });

interface Props {
  student: SlippingStudent;
  /** The one to correct. Without it, a tap on an outcome records a new one. */
  stored?: FollowUp;
  onClose: () => void;
}

export function FollowUpSheet({
  student: { studentId, batchId, name },
  stored,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const engine = useEngine();
  const save = useSave();
  // Taps on two outcomes then make one follow-up.
  const [id] = useState(() => stored?.id ?? engine.newId());
  const form = useZodForm(formSchema, { outcome: stored?.outcome, note: stored?.note ?? "" });
  const touched = (): string[] => touchedFields(form.loaded, form.getValues());
  const options = FOLLOW_UP_OUTCOMES.map((value) => ({
    value,
    label: t(`engagement.followUp.outcomes.${value}`),
  }));

  const submit = form.handleSubmit(async (values) => {
    const changes = Object.fromEntries(Object.entries(values).filter(([field]) => touched().includes(field)));
    await save([
      stored
        ? { table: "followUps", edit: { id, ...changes } }
        : { table: "followUps", row: { id, studentId, batchId, date: engine.today(), ...values } },
    ]);
    onClose();
  });

  async function takeBack(): Promise<void> {
    const question = {
      title: t("engagement.followUp.takeBackTitle"),
      confirmLabel: t("engagement.followUp.takeBack"),
    };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await save([{ table: "followUps", remove: { id } }], t("engagement.followUp.takenBack"));
    onClose();
  }

  async function leave(): Promise<void> {
    if (touched().length === 0 || (await confirmLeaving())) onClose();
  }

  return (
    <Sheet visible title={t("engagement.followUp.add")} onClose={() => void leave()}>
      <Text variant="heading" tone="accent">
        {name}
      </Text>
      <TextField control={form.control} name="note" label={t("engagement.followUp.note")} multiline />
      {stored ? (
        <>
          <ChoiceField
            control={form.control}
            name="outcome"
            label={t("engagement.followUp.outcome")}
            options={options}
          />
          <Button label={t("common.save")} onPress={() => submit()} />
          <Button variant="quiet" label={t("engagement.followUp.takeBack")} onPress={takeBack} />
        </>
      ) : (
        <Field label={t("engagement.followUp.outcome")}>
          {options.map(({ value, label }) => (
            <Button
              key={value}
              variant="tinted"
              icon={OUTCOME_ICONS[value]}
              label={label}
              onPress={() => {
                form.setValue("outcome", value);
                return submit();
              }}
              className="mt-1"
            />
          ))}
        </Field>
      )}
    </Sheet>
  );
}
