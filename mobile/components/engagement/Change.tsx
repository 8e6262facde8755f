import { attendancePct, changeInPoints, type Comparison } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, Text } from "@/components/ui";
import { useFormat } from "@/locales/format";
import { useWords } from "./words";

interface Props {
  counts: Comparison;
  /** For all time, the later side is not the figure in the ring, so it is given too. */
  isAllTime: boolean;
  large?: boolean;
  /** Lines up with the rows above and below. */
  inColumn?: boolean;
  className?: string;
}

export const hasChangeToShow = ({ counts, isAllTime }: Props): boolean =>
  (isAllTime ? attendancePct(counts.latest) : changeInPoints(counts)) !== null;

/** Attendance against the period before: "62.8% ▼ 15.1". */
export function Change({ counts, isAllTime, large, inColumn, className = "" }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useWords();
  const change = changeInPoints(counts);
  const variant = large ? "heading" : "caption";
  const [direction, tone] = (change ?? 0) > 0 ? (["up", "good"] as const) : (["down", "low"] as const);
  return (
    <View className={`flex-row flex-wrap items-center gap-x-1.5 ${className}`}>
      {isAllTime && (
        <Text variant={variant} weight={inColumn ? "normal" : "bold"}>
          {format.percent(attendancePct(counts.latest))}
        </Text>
      )}
      {change ? (
        <View
          accessible
          role="img"
          aria-label={t(`engagement.change.${direction}`, { points: words.points(change) })}
          className={`flex-row items-center ${inColumn ? "min-w-11 justify-end" : ""}`}
        >
          <Icon name={`caret-${direction}`} size={large ? 18 : 14} tone={tone} />
          <Text variant={variant} tone={tone} weight={inColumn ? "normal" : "bold"}>
            {Math.abs(change).toFixed(1)}
          </Text>
        </View>
      ) : (
        !isAllTime && (
          <Text variant={variant} tone="muted">
            {change === 0 ? t("engagement.change.same") : "—"}
          </Text>
        )
      )}
    </View>
  );
}
