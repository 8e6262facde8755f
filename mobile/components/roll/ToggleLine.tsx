import { shortId, type Student } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Icon, Tag, Text, Touch } from "@/components/ui";
import { inOneLine, useFormat } from "@/locales/format";

const CHOSEN = {
  good: { fill: "bg-good", ink: "onAccent", icon: "checkmark" },
  low: { fill: "bg-low", ink: "onLow", icon: "close" },
  watch: { fill: "bg-watch", ink: "onAccent", icon: "remove" },
} as const;

/** Under this width, at the usual text size, a name has no room beside its toggles. */
const SIDE_BY_SIDE_FROM = 340;
/** Beside the toggles, such a name would break inside a word or run past two lines. */
const TOO_LONG_TO_FIT = /\S{13}|.{25}/;

interface Props<Value> {
  student: Student;
  /** Adds the guardian and the ID. */
  hasNamesake: boolean;
  detail?: string;
  options: readonly { value: Value; label: string; tone: keyof typeof CHOSEN }[];
  value: Value | null;
  /** A second tap gives null. Left out, the line is read-only. */
  onChange?: (value: Value | null) => void;
}

/** A student with two or three toggles, of which at most one is on. */
export function ToggleLine<Value extends string>(props: Props<Value>): ReactElement {
  const { student, hasNamesake, detail, options, value, onChange } = props;
  const { t } = useTranslation();
  const name = useFormat().studentName(student);
  const { width, fontScale } = useWindowDimensions();
  const cramped = width / fontScale < SIDE_BY_SIDE_FROM || hasNamesake || TOO_LONG_TO_FIT.test(name);
  const below = Boolean(onChange) && cramped;
  const telling =
    hasNamesake && inOneLine([student.guardianName, t("skills.batch.id", { id: shortId(student.id) })]);
  const caption = inOneLine([telling, detail]);
  const current = options.find((option) => option.value === value);
  const size = below ? "flex-1" : options.length > 2 ? "w-[60px]" : "w-[88px]";
  return (
    <View className={`min-h-14 gap-1 rounded-xl bg-card p-1 ${below ? "" : "flex-row items-center"}`}>
      <View className={`py-0.5 pl-2 ${below ? "" : "flex-1"}`}>
        <Text weight="semibold">{name}</Text>
        {caption ? (
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        ) : null}
      </View>
      {onChange ? (
        <View
          role="radiogroup"
          aria-label={telling ? `${name}, ${telling}` : name}
          className="flex-row gap-1"
        >
          {options.map((option) => {
            const chosen = option === current ? CHOSEN[option.tone] : null;
            return (
              <Touch
                key={option.value}
                role="radio"
                aria-checked={option === current}
                onPress={() => onChange(chosen ? null : option.value)}
                className={`items-center justify-center rounded-lg ${chosen?.fill ?? "bg-raised"} ${size}`}
              >
                {chosen && <Icon name={chosen.icon} size={16} tone={chosen.ink} />}
                <Text
                  variant="caption"
                  tone={chosen?.ink ?? "ink"}
                  weight={chosen ? "semibold" : "normal"}
                  className="text-center"
                >
                  {option.label}
                </Text>
              </Touch>
            );
          })}
        </View>
      ) : (
        <View className="pr-2">
          <Tag label={current?.label ?? t("roll.states.unmarked")} tone={current?.tone ?? "muted"} />
        </View>
      )}
    </View>
  );
}
