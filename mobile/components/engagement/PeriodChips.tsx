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
import { useState, type ReactElement, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Sheet } from "@/components/modals/Sheet";
import { Button, Chips, DateField, Text, useZodForm } from "@/components/ui";
import { useFormat } from "@/locales/format";
import { useToday } from "@/queries/clock";

const rangeSchema = z
  .object({ from: fields.day, to: fields.day })
  .refine(({ from, to }) => inOrder(from, to), endingAt("to"));

interface Props {
  value: Period;
  onChange: (period: Period) => void;
  /** Scrolls with the chips, ahead of them. */
  before?: ReactNode;
}

export function PeriodChips({ value, onChange, before }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [choosing, setChoosing] = useState(false);
  function nameOf(period: (typeof NAMED_PERIODS)[number]): string {
    if (period !== "this_quarter" && period !== "last_quarter") return t(`engagement.period.${period}`);
    const { from, to } = rangeOfPeriod(period, today) as DayRange;
    return `${format.month(from)}–${format.month(to)}`;
  }
  return (
    <>
      <Chips
        scroll
        before={before}
        label={t("engagement.period.label")}
        options={[
          ...NAMED_PERIODS.map((period) => ({ value: period, label: nameOf(period) })),
          { value: "custom" as const, label: t("engagement.period.custom") },
        ]}
        value={typeof value === "string" ? value : "custom"}
        onChange={(chosen) => (chosen === "custom" ? setChoosing(true) : onChange(chosen))}
      />
      {choosing && (
        <RangeSheet
          initial={rangeOfPeriod(value, today) ?? lastDays(today, 30)}
          onChoose={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

function RangeSheet(props: {
  initial: DayRange;
  onChoose: (range: DayRange) => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useZodForm(rangeSchema, props.initial);
  const format = useFormat();
  // A browser's date field may put the month first.
  const typed = rangeSchema.safeParse(useWatch({ control })).data;
  const apply = handleSubmit((range) => {
    props.onClose();
    props.onChoose(range);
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
