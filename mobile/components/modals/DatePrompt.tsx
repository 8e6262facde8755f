import { dayAt, daysBetween, MARKING_WINDOW_DAYS, type Day } from "@field/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, DateInput, Field, Notice, Text } from "@/components/ui";
import { useEngine, useSyncStatus } from "@/contexts/services";
import { errorText } from "@/locales/errors";
import { useFormat } from "@/locales/format";
import { useToday } from "@/queries/clock";
import { confirm } from "./confirm";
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
  const { lastSyncAt } = useSyncStatus();
  const syncedOn = lastSyncAt ? dayAt(Date.parse(lastSyncAt), engine.utcOffsetMinutes) : today;
  const synced = format.fullDate(syncedOn);
  const daysSinceSync = answer && lastSyncAt ? daysBetween(syncedOn, answer) : 0;

  async function submit(): Promise<void> {
    if (!answer) return;
    // A browser's date field may put the month first, and turn 6 January into 1 June.
    const question = {
      title: t("home.clock.farTitle", { date: format.fullDate(answer) }),
      message: t("home.clock.farMessage", { days: daysSinceSync, synced }),
      confirmLabel: t("home.clock.farConfirm"),
      cancelLabel: t("home.clock.change"),
    };
    if (daysSinceSync > MARKING_WINDOW_DAYS && !(await confirm(question))) return;
    await engine.confirmToday(answer).then(onClose, setFailure);
  }

  return (
    <Sheet
      visible
      title={t("home.clock.title")}
      onClose={onClose}
      footer={
        <Button label={t("home.clock.confirm")} disabled={!answer || daysSinceSync < 0} onPress={submit} />
      }
    >
      <Text>{t("home.clock.message", { date: format.fullDate(today) })}</Text>
      <Field
        label={t("home.clock.label")}
        error={daysSinceSync < 0 ? t("home.clock.beforeSync", { synced }) : undefined}
        hint={answer ? format.weekdayDate(answer) : undefined}
      >
        <DateInput label={t("home.clock.label")} value={answer} onChange={setAnswer} />
      </Field>
      {failure !== null && <Notice tone="low" message={errorText(failure)} />}
    </Sheet>
  );
}
