import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { useColors } from "@/contexts/theme";
import { Text } from "./Text";

interface Props {
  /** What is counted; spoken before the bars. */
  label: string;
  bars: readonly { label: string; value: number }[];
}

const THICKNESS = 12;

/** The bars lie flat, each under its name: at 320 dp, upright ones leave no room for a word like "Paragraph". */
export function BarChart({ label, bars }: Props): ReactElement {
  const colors = useColors();
  const longest = Math.max(1, ...bars.map((bar) => bar.value));
  const spoken = `${label}: ${bars.map((bar) => `${bar.label} ${bar.value}`).join(", ")}`;
  return (
    <View accessible role="img" aria-label={spoken} className="gap-3">
      {bars.map((bar, index) => (
        <View key={index} className="gap-1">
          <View className="flex-row justify-between gap-3">
            <Text variant="label" className="shrink">
              {bar.label}
            </Text>
            <Text variant="label" weight="bold">
              {bar.value}
            </Text>
          </View>
          <Svg width="100%" height={THICKNESS}>
            <Rect width="100%" height={THICKNESS} rx={THICKNESS / 2} fill={colors.raised} />
            <Rect
              width={`${(100 * bar.value) / longest}%`}
              height={THICKNESS}
              rx={THICKNESS / 2}
              fill={colors.accent}
            />
          </Svg>
        </View>
      ))}
    </View>
  );
}
