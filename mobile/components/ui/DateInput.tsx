import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/locales/format";
import type { DateInputProps } from "./dateInputProps";
import { Icon } from "./Icon";
import { inputBox } from "./Input";
import { Text } from "./Text";
import { Touch } from "./Touch";

// The picker speaks in the phone's own zone, so a date goes in and comes out in that zone, never through UTC.
const toPicker = (date: string | null | undefined): Date | undefined =>
  date ? dayjs(date).toDate() : undefined;

export function DateInput({
  label,
  value,
  onChange,
  min,
  max,
  yearFirst,
  invalid,
}: DateInputProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const shown = value ? format.fullDate(value) : t("common.chooseDate");
  const open = (): void =>
    DateTimePickerAndroid.open({
      mode: "date",
      value: toPicker(value) ?? new Date(),
      minimumDate: toPicker(min),
      maximumDate: toPicker(max),
      startOnYearSelection: yearFirst,
      positiveButton: { label: t("common.done") },
      negativeButton: { label: t("common.cancel") },
      onValueChange: (_event, picked) => onChange(dayjs(picked).format("YYYY-MM-DD")),
    });
  return (
    <Touch
      aria-label={`${label}: ${shown}`}
      onPress={open}
      className={`flex-row items-center gap-2 px-4 py-2 ${inputBox(invalid)}`}
    >
      <Text tone={value ? "ink" : "muted"} className="flex-1">
        {shown}
      </Text>
      <Icon name="calendar-outline" size={20} tone="muted" />
    </Touch>
  );
}
