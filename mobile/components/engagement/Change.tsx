import { changeInPoints, type EngagementCounts } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, Text } from "@/components/ui";
import { useWords } from "./words";

/** Attendance against the previous period. It draws nothing unless both have marks. */
export function Change({
  counts,
  large,
}: {
  counts: EngagementCounts;
  large?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const words = useWords();
  const change = changeInPoints(counts);
  if (change === null) return null;
  const variant = large ? "heading" : "caption";
  if (change === 0) {
    return (
      <Text variant={variant} tone="muted" weight="semibold">
        {t("engagement.change.same")}
      </Text>
    );
  }
  const [direction, tone] = change > 0 ? (["up", "good"] as const) : (["down", "low"] as const);
  const points = words.points(change);
  return (
    <View
      accessible
      role="img"
      aria-label={t(`engagement.change.${direction}`, { points })}
      className="flex-row items-center gap-1"
    >
      <Icon name={`caret-${direction}`} size={large ? 18 : 14} tone={tone} />
      <Text variant={variant} tone={tone} weight="bold" className="shrink">
        {points}
      </Text>
    </View>
  );
}
