import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./Text";
import { Touch } from "./Touch";

interface Props {
  children: ReactNode;
  onPress?: () => void;
  /** Spoken in place of the card's contents. */
  label?: string;
  /** 16 of padding in place of 24, for long lists. */
  compact?: boolean;
  className?: string;
  testID?: string;
}

export function Card({ children, onPress, label, compact, className = "", testID }: Props): ReactElement {
  const shared = {
    className: `rounded-xl bg-card ${compact ? "p-4" : "p-6"} ${className}`,
    testID,
    children,
  };
  return onPress ? <Touch onPress={onPress} aria-label={label} {...shared} /> : <View {...shared} />;
}

/** The heading over a run of cards or rows. */
export function SectionTitle(props: { title: string; detail?: string; right?: ReactNode }): ReactElement {
  return (
    <View className="flex-row items-center gap-3 pt-2">
      <View className="flex-1">
        <Text variant="heading" role="heading" aria-level={2}>
          {props.title}
        </Text>
        {props.detail ? (
          <Text variant="label" tone="muted">
            {props.detail}
          </Text>
        ) : null}
      </View>
      {props.right}
    </View>
  );
}
