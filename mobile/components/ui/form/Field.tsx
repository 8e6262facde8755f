import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../Text";

interface Props {
  label?: string;
  hint?: string;
  /** Already translated. */
  error?: string;
  onView?: (view: View | null) => void;
  children: ReactNode;
}

/** An input with its label above, and its hint or error below. */
export function Field({ label, hint, error, onView, children }: Props): ReactElement {
  return (
    <View ref={onView} collapsable={false} className="gap-1">
      {label ? (
        <Text variant="label" weight="semibold">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text variant="label" tone="low" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
