import type { ReactElement } from "react";
import { Pressable, type PressableProps } from "react-native";
import { tapFeedback } from "@/utils/haptics";

/** Anything that can be tapped: thumb-sized, dimmed while pressed, with a light haptic. */
export function Touch({ onPress, className = "", ...rest }: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={`min-h-12 min-w-12 active:opacity-60 ${className}`}
      onPress={(event) => {
        tapFeedback();
        onPress?.(event);
      }}
      {...rest}
    />
  );
}
