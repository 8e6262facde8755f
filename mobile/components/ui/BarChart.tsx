import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { useColors } from "@/contexts/theme";
import { useFormat } from "@/locales/format";
import { StatusDot } from "./Status";
import { Text } from "./Text";

interface Props {
  /** What is counted; spoken before the bars, and shown in the key beside earlier values. */
  label: string;
  bars: readonly { label: string; value: number }[];
  /** An earlier value for each bar, drawn thin and grey above it. */
  before?: { label: string; values: readonly number[] };
}

const THICKNESS = 12;

function Bar({ share, thickness, color }: { share: number; thickness: number; color: string }): ReactElement {
  const shape = { height: thickness, rx: thickness / 2 };
  return (
    <Svg width="100%" height={thickness}>
      <Rect {...shape} width="100%" fill={useColors().raised} />
      <Rect {...shape} width={`${100 * share}%`} fill={color} />
    </Svg>
  );
}

/** The bars lie flat, each under its name: at 320 dp, upright ones leave no room for a word like "Paragraph". */
export function BarChart({ label, bars, before }: Props): ReactElement {
  const colors = useColors();
  const { count } = useFormat();
  const values = bars.map((bar) => bar.value);
  const longest = Math.max(1, ...values, ...(before?.values ?? []));
  const speak = (name: string, counts: readonly number[]): string =>
    `${name}: ${bars.map((bar, index) => `${bar.label} ${counts[index]}`).join(", ")}`;
  const spoken = (before ? `${speak(before.label, before.values)}. ` : "") + speak(label, values);
  return (
    <View accessible role="img" aria-label={spoken} className="gap-3">
      {before && (
        <View className="flex-row flex-wrap gap-x-4">
          <StatusDot label={before.label} tone="muted" />
          <StatusDot label={label} />
        </View>
      )}
      {bars.map((bar, index) => {
        const earlier = before?.values[index];
        return (
          <View key={index} className="gap-1">
            <View className="flex-row gap-1">
              <Text variant="label" className="flex-1 pr-2">
                {bar.label}
              </Text>
              {earlier !== undefined && (
                <Text variant="label" tone="muted">
                  {`${count(earlier)} →`}
                </Text>
              )}
              <Text variant="label" weight="bold">
                {count(bar.value)}
              </Text>
            </View>
            {earlier !== undefined && (
              <Bar share={earlier / longest} thickness={THICKNESS / 2} color={colors.outline} />
            )}
            <Bar share={bar.value / longest} thickness={THICKNESS} color={colors.accent} />
          </View>
        );
      })}
    </View>
  );
}
