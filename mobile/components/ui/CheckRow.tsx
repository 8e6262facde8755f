import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touch } from "./Touch";

interface Props {
  title: string;
  detail: string;
  checked: boolean;
  disabled?: boolean;
  onPress: () => void;
  /** More lines under the detail. */
  children?: ReactNode;
}

/** A card in a list from which several are picked. */
export function CheckRow({ title, detail, checked, disabled, onPress, children }: Props): ReactElement {
  return (
    <Touch
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-xl bg-card px-4 py-2"
    >
      <Icon
        name={checked ? "checkbox" : "square-outline"}
        size={28}
        tone={checked && !disabled ? "accent" : "muted"}
      />
      <View className="flex-1">
        <Text weight="semibold">{title}</Text>
        <Text variant="label" tone="muted">
          {detail}
        </Text>
        {children}
      </View>
    </Touch>
  );
}
