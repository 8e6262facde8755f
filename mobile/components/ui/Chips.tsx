import { useCallback, useEffect, useRef, type ReactElement, type RefObject } from "react";
import { ScrollView, View, type LayoutChangeEvent, type LayoutRectangle } from "react-native";
import { useIsWide } from "@/contexts/theme";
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
  const { label, options, value, onChange } = props;
  // A mouse cannot swipe.
  const scroll = !useIsWide() && props.scroll;
  const { scroller, measure } = useInView(value);
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-x-2 ${scroll ? "px-5" : "flex-wrap"}`}
    >
      {options.map((option) => (
        <View key={option.value} onLayout={measure(option.value)} className="max-w-full">
          <Chip
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </View>
  );
  if (!scroll) return group;
  return (
    <ScrollView
      ref={scroller}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onLayout={measure(FRAME)}
      className="-mx-5 grow-0"
    >
      {group}
    </ScrollView>
  );
}

const FRAME = Symbol();

/** Centres the chosen chip in its line, so that a remembered choice is never off the screen. */
function useInView(chosen: unknown): {
  scroller: RefObject<ScrollView | null>;
  measure: (part: unknown) => (event: LayoutChangeEvent) => void;
} {
  const scroller = useRef<ScrollView>(null);
  const boxes = useRef(new Map<unknown, LayoutRectangle>());
  const reveal = useCallback(() => {
    const [frame, chip] = [FRAME, chosen].map((part) => boxes.current.get(part));
    if (!frame || !chip) return;
    const x = Math.max(0, chip.x + (chip.width - frame.width) / 2);
    scroller.current?.scrollTo({ x, animated: false });
  }, [chosen]);
  useEffect(reveal, [reveal]);
  return {
    scroller,
    measure: (part) => (event) => {
      boxes.current.set(part, event.nativeEvent.layout);
      reveal();
    },
  };
}
