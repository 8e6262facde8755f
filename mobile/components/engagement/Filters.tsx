import type { Period } from "@field/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Sheet } from "@/components/modals/Sheet";
import { Chips, Field, Icon, Text, Touch } from "@/components/ui";
import { useFormat } from "@/locales/format";
import type { EngagementChoice } from "@/queries/engagement";
import { useEngagementFilter } from "@/stores/engagementFilter";
import { nameOfPeriod, RangeSheet, usePeriodOptions } from "./PeriodChips";

const choose = useEngagementFilter.setState;

/** The period and the class, each named on a button that opens its choices. */
export function Filters({
  choice,
  withoutClass,
}: {
  choice: EngagementChoice;
  withoutClass?: boolean;
}): ReactElement {
  return (
    <View className="shrink flex-row flex-wrap gap-x-2">
      <PeriodFilter />
      {!withoutClass && <ClassFilter {...choice} />}
    </View>
  );
}

function FilterButton(props: {
  text: string;
  spoken: string;
  isSet: boolean;
  onPress: () => void;
}): ReactElement {
  const tone = props.isSet ? "onAccent" : "ink";
  return (
    <Touch aria-label={props.spoken} onPress={props.onPress} className="max-w-full py-1">
      <View
        className={`min-h-10 flex-row items-center gap-1.5 rounded-xl py-1 pl-3.5 pr-2.5 ${props.isSet ? "bg-accent" : "bg-card"}`}
      >
        <Text variant="label" tone={tone} weight="semibold" className="shrink">
          {props.text}
        </Text>
        <Icon name="chevron-down" size={16} tone={tone} />
      </View>
    </Touch>
  );
}

function PeriodFilter(): ReactElement {
  const { t } = useTranslation();
  const period = useEngagementFilter((filter) => filter.period);
  const options = usePeriodOptions();
  const [sheet, setSheet] = useState<"periods" | "dates" | null>(null);
  const label = t("engagement.period.label");
  const text = options.find(({ value }) => value === nameOfPeriod(period))?.label ?? "";
  const close = (): void => setSheet(null);
  function onChange(chosen: Period): void {
    close();
    choose({ period: chosen });
  }
  return (
    <>
      <FilterButton
        text={text}
        spoken={`${label}: ${text}`}
        isSet={period !== "all_time"}
        onPress={() => setSheet("periods")}
      />
      <Sheet visible={sheet === "periods"} title={label} onClose={close}>
        <Chips
          label={label}
          options={options}
          value={nameOfPeriod(period)}
          onChange={(chosen) => (chosen === "custom" ? setSheet("dates") : onChange(chosen))}
        />
      </Sheet>
      {sheet === "dates" && <RangeSheet value={period} onChange={onChange} onClose={close} />}
    </>
  );
}

function ClassFilter({ programs, program, classes, skillClass }: EngagementChoice): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const [label, all] = [t("engagement.filter.class"), t("engagement.filter.allClasses")];
  const spoken = t("engagement.filter.chosenClass", { title: skillClass?.title ?? all });
  return (
    <>
      <FilterButton
        text={skillClass ? spoken : all}
        spoken={spoken}
        isSet={Boolean(skillClass)}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={label} onClose={() => setOpen(false)}>
        <Chips
          label={label}
          options={[
            { value: "", label: all },
            ...classes.map(({ id, title }) => ({ value: id, label: title })),
          ]}
          value={skillClass?.id ?? ""}
          onChange={(classId) => {
            setOpen(false);
            choose({ classId: classId || null });
          }}
        />
        {programs.length > 1 && (
          <Field label={t("engagement.filter.program")}>
            <Chips
              label={t("engagement.filter.program")}
              options={programs.map((row) => ({ value: row.id, label: format.label(row) }))}
              value={program?.id}
              onChange={(programId) => choose({ programId, classId: null })}
            />
          </Field>
        )}
      </Sheet>
    </>
  );
}
