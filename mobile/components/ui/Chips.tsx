import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touch } from "./Touch";

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  role?: "radio" | "checkbox";
}

/** A 40 dp pill inside a 48 dp target. */
export function Chip({ label, selected, onPress, role = "radio" }: ChipProps): ReactElement {
  const tone = selected ? "onAccent" : "ink";
  return (
    <Touch
      role={role}
      aria-checked={selected}
      aria-label={label}
      onPress={onPress}
      className="max-w-full py-1"
    >
      <View
        className={`min-h-10 flex-row items-center justify-center gap-1 rounded-xl px-3.5 py-1 ${selected ? "bg-accent" : "bg-raised"}`}
      >
        {role === "checkbox" && selected && <Icon name="checkmark" size={16} tone={tone} />}
        <Text variant="label" tone={tone} weight={selected ? "bold" : "medium"} className="shrink">
          {label}
        </Text>
      </View>
    </Touch>
  );
}

export interface ChoiceProps<Value> {
  /** Spoken as the name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** One choice among chips. They wrap, or with `scroll` stay on one line that runs to the screen's edges. */
export function Chips<Value extends string | number>(
  props: ChoiceProps<Value> & { scroll?: boolean },
): ReactElement {
  const { label, options, value, onChange, scroll } = props;
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-x-2 ${scroll ? "px-5" : "flex-wrap"}`}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!scroll) return group;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-5 grow-0">
      {group}
    </ScrollView>
  );
}
