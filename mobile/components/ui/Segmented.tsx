import type { ReactElement } from "react";
import { View } from "react-native";
import type { ChoiceProps } from "./Chips";
import { Text } from "./Text";
import { Touch } from "./Touch";

/** A switch between two or three views. */
export function Segmented<Value extends string>(props: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={props.label} className="flex-row rounded-xl bg-card">
      {props.options.map(({ value, label }) => {
        const selected = value === props.value;
        return (
          <Touch
            key={value}
            role="radio"
            aria-checked={selected}
            onPress={() => props.onChange(value)}
            className="flex-1 p-1"
          >
            <View
              className={`grow justify-center rounded-lg px-2 py-1 ${selected ? "bg-accent" : "bg-card"}`}
            >
              <Text
                variant="label"
                tone={selected ? "onAccent" : "ink"}
                weight={selected ? "bold" : "medium"}
                className="text-center"
              >
                {label}
              </Text>
            </View>
          </Touch>
        );
      })}
    </View>
  );
}
