import {
  endingAt,
  fields,
  fitsRegister,
  inOrder,
  lastDays,
  laterDay,
  MOST_REGISTER_DAYS,
  type Batch,
  type Day,
  type DayRange,
} from "@field/core";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import type { ScreenProps } from "@/navigation/params";
import { LogRow } from "@/components/roll/LogRow";
import {
  Button,
  DateField,
  ListScreen,
  Notice,
  SectionTitle,
  Text,
  useZodForm,
  WithRecord,
} from "@/components/ui";
import { useEngine } from "@/contexts/services";
import { inOneLine, useFormat } from "@/locales/format";
import { useToday } from "@/queries/clock";
import { usePlace, type NamedPlace } from "@/queries/places";
import { useSessionLogs, useShareServerCsv } from "@/queries/reports";

const rangeSchema = z
  .object({ from: fields.day, to: fields.day })
  .refine(({ from, to }) => inOrder(from, to), endingAt("to"))
  .refine(fitsRegister, { error: "reports.register.tooLong", path: ["to"] });

/** A batch's days so far; for a group, the last 30. */
function firstRange(batch: Batch | null, today: Day): DayRange {
  if (!batch) return lastDays(today, 30);
  const to = batch.endDate < today ? batch.endDate : laterDay(today, batch.startDate);
  return { from: laterDay(batch.startDate, lastDays(to, MOST_REGISTER_DAYS).from), to };
}

export function RegisterScreen({ route }: ScreenProps<"Register">): ReactElement {
  const { t } = useTranslation();
  return (
    <WithRecord title={t("reports.register.title")} query={usePlace(route.params)}>
      {(named) => <RegisterForm {...named} />}
    </WithRecord>
  );
}

function RegisterForm({ place, name, site, batch }: NamedPlace): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const engine = useEngine();
  const shareCsv = useShareServerCsv();
  const { control, handleSubmit } = useZodForm(rangeSchema, firstRange(batch, useToday()));
  const range = rangeSchema.safeParse(useWatch({ control })).data;
  const share = handleSubmit(async ({ from, to }) => {
    // The server writes the file, so this phone's marks go first.
    await engine.sync();
    await shareCsv(`register-${from}-to-${to}.csv`, "/reports/register", { ...place, from, to });
  });
  const logs = useSessionLogs(place, range);
  return (
    <ListScreen
      title={t("reports.register.title")}
      subtitle={inOneLine([name, site])}
      footer={<Button icon="share-social" label={t("reports.register.share")} onPress={share} />}
      header={
        <>
          <Notice tone="watch" icon="lock-closed" message={t("reports.register.holdsNames")} />
          <DateField control={control} name="from" label={t("common.from")} />
          <DateField control={control} name="to" label={t("common.to")} />
          <Text variant="label" tone="muted">
            {t("reports.register.help")}
          </Text>
          {range && <SectionTitle title={t("reports.register.logs")} detail={format.range(range)} />}
        </>
      }
      items={logs.data}
      query={range && logs}
      keyOf={({ id }) => id}
      renderItem={(log) => <LogRow standalone log={log} />}
      empty={range && <Text tone="muted">{t("reports.register.noLogs")}</Text>}
    />
  );
}
