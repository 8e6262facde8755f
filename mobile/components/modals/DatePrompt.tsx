import { daysBetween, type Day } from "@field/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, DateInput, Field, Notice, Text } from "@/components/ui";
import { useEngine, useSyncStatus } from "@/contexts/services";
import { errorText } from "@/locales/errors";
import { useFormat } from "@/locales/format";
import { useToday } from "@/queries/clock";
import { confirm } from "@/stores/confirm";
import { Sheet } from "./Sheet";

/** Asks for today's date when the phone's clock cannot be trusted and no sync has corrected it. */
export function DatePrompt(): ReactElement | null {
  return useSyncStatus().clockDoubtful ? <DateQuestion /> : null;
}

/** With `onClose`, the user has opened it to correct an earlier answer. */
export function DateQuestion({ onClose }: { onClose?: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const engine = useEngine();
  const today = useToday();
  // It starts empty: a prefilled wrong date would be confirmed by habit.
  const [answer, setAnswer] = useState<Day | null>(null);
  const [failure, setFailure] = useState<unknown>(null);
  const doubt = answer ? engine.doubtAbout(answer) : null;

  // A browser's date field may put the month first, and turn 6 January into 1 June.
  const insistsOn = (day: Day, lastSyncOn: Day): Promise<boolean> =>
    confirm({
      title: t("home.clock.farTitle", { date: format.fullDate(day) }),
      message: t("home.clock.farMessage", {
        days: daysBetween(lastSyncOn, day),
        synced: format.fullDate(lastSyncOn),
      }),
      confirmLabel: t("home.clock.farConfirm"),
      cancelLabel: t("home.clock.change"),
    });

  async function submit(): Promise<void> {
    if (!answer || (doubt && !(await insistsOn(answer, doubt.lastSyncOn)))) return;
    await engine.confirmToday(answer).then(onClose, setFailure);
  }

  return (
    <Sheet
      visible
      title={t("home.clock.title")}
      onClose={onClose}
      footer={
        <Button
          label={t("home.clock.confirm")}
          disabled={!answer || doubt?.reason === "too_early"}
          onPress={submit}
        />
      }
    >
      <Text>{t("home.clock.message", { date: format.fullDate(today) })}</Text>
      <Field
        label={t("home.clock.label")}
        error={
          doubt?.reason === "too_early"
            ? t("home.clock.beforeSync", { synced: format.fullDate(doubt.lastSyncOn) })
            : undefined
        }
        hint={answer ? format.weekdayDate(answer) : undefined}
      >
        <DateInput label={t("home.clock.label")} value={answer} onChange={setAnswer} />
      </Field>
      {failure !== null && <Notice tone="low" message={errorText(failure)} />}
    </Sheet>
  );
}
