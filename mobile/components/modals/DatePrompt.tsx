import type { Day } from "@field/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, DateInput, Field, Notice, Text } from "@/components/ui";
import { useEngine, useSyncStatus } from "@/contexts/services";
import { errorText } from "@/locales/errors";
import { useFormat } from "@/locales/format";
import { useToday } from "@/queries/clock";
import { Sheet } from "./Sheet";

/** Asks for today's date when the phone's clock cannot be trusted and no sync has corrected it. */
export function DatePrompt(): ReactElement | null {
  return useSyncStatus().clockDoubtful ? <DateQuestion /> : null;
}

function DateQuestion(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const engine = useEngine();
  const today = useToday();
  // It starts empty: a prefilled wrong date would be confirmed by habit.
  const [answer, setAnswer] = useState<Day | null>(null);
  const [failure, setFailure] = useState<unknown>(null);
  const submit = async (): Promise<void> => {
    if (answer) await engine.confirmToday(answer).catch(setFailure);
  };
  return (
    <Sheet
      visible
      title={t("home.clock.title")}
      footer={<Button label={t("home.clock.confirm")} disabled={!answer} onPress={submit} />}
    >
      <Text>{t("home.clock.message", { date: format.fullDate(today) })}</Text>
      <Field label={t("home.clock.label")} hint={answer ? format.weekdayDate(answer) : undefined}>
        <DateInput label={t("home.clock.label")} value={answer} onChange={setAnswer} />
      </Field>
      {failure !== null && <Notice tone="low" message={errorText(failure)} />}
    </Sheet>
  );
}
