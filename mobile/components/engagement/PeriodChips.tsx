import {
  endingAt,
  fields,
  inOrder,
  lastDays,
  NAMED_PERIODS,
  rangeOfPeriod,
  type DayRange,
  type Period,
} from "@field/core";
import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Sheet } from "@/components/modals/Sheet";
import { Button, Chips, DateField, Text, useZodForm, type Option } from "@/components/ui";
import { useFormat } from "@/locales/format";
import { useToday } from "@/queries/clock";

const rangeSchema = z
  .object({ from: fields.day, to: fields.day })
  .refine(({ from, to }) => inOrder(from, to), endingAt("to"));

type PeriodName = (typeof NAMED_PERIODS)[number] | "custom";

export const nameOfPeriod = (period: Period): PeriodName => (typeof period === "string" ? period : "custom");

export function usePeriodOptions(): Option<PeriodName>[] {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  function labelOf(period: PeriodName): string {
    if (period !== "this_quarter" && period !== "last_quarter") return t(`engagement.period.${period}`);
    const { from, to } = rangeOfPeriod(period, today) as DayRange;
    return `${format.month(from)}–${format.month(to)}`;
  }
  return [...NAMED_PERIODS, "custom" as const].map((value) => ({ value, label: labelOf(value) }));
}

interface Props {
  value: Period;
  onChange: (period: Period) => void;
}

export function PeriodChips({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Chips
        scroll
        label={t("engagement.period.label")}
        options={usePeriodOptions()}
        value={nameOfPeriod(value)}
        onChange={(chosen) => (chosen === "custom" ? setChoosing(true) : onChange(chosen))}
      />
      {choosing && <RangeSheet value={value} onChange={onChange} onClose={() => setChoosing(false)} />}
    </>
  );
}

export function RangeSheet(props: Props & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { control, handleSubmit } = useZodForm(
    rangeSchema,
    rangeOfPeriod(props.value, today) ?? lastDays(today, 30),
  );
  const format = useFormat();
  // A browser's date field may put the month first.
  const typed = rangeSchema.safeParse(useWatch({ control })).data;
  const apply = handleSubmit((range) => {
    props.onClose();
    props.onChange(range);
  });
  return (
    <Sheet
      visible
      title={t("engagement.period.choose")}
      onClose={props.onClose}
      footer={<Button label={t("engagement.period.apply")} onPress={apply} />}
    >
      <DateField control={control} name="from" label={t("common.from")} />
      <DateField control={control} name="to" label={t("common.to")} />
      <Text tone="accent" weight="semibold">
        {typed ? format.range(typed) : " "}
      </Text>
    </Sheet>
  );
}
