import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui";

type Fact = readonly [label: string, value: string | null | undefined];

/** Labels beside their values. One with no value is left out. */
export function Facts({ facts }: { facts: readonly Fact[] }): ReactElement {
  return (
    <View className="gap-1">
      {facts
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <View key={label} className="flex-row gap-3">
            <Text variant="label" tone="muted" className="w-2/5">
              {label}
            </Text>
            <Text variant="label" weight="medium" className="flex-1">
              {value}
            </Text>
          </View>
        ))}
    </View>
  );
}
