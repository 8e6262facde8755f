import type { ReactElement } from "react";
import { View } from "react-native";
import { BarChart as Bars } from "react-native-gifted-charts/dist/BarChart";
import { useColors } from "@/contexts/theme";
import { AXIS_WIDTH, axisLook, axisTop, ChartFrame } from "./ChartFrame";
import { Text } from "./Text";

interface Props {
  /** What is counted; spoken before the bars. */
  label: string;
  bars: readonly { label: string; value: number }[];
  height?: number;
}

/** Counts side by side, each with its figure and name beneath. Meant for up to six or so bars. */
export function BarChart({ label, bars, height = 140 }: Props): ReactElement {
  const colors = useColors();
  const spoken = `${label}: ${bars.map((bar) => `${bar.label} ${bar.value}`).join(", ")}`;
  return (
    <View>
      <ChartFrame spoken={spoken} height={height}>
        {(width) => {
          const slot = width / Math.max(1, bars.length);
          const barWidth = Math.min(40, slot * 0.6);
          return (
            <Bars
              {...axisLook(colors)}
              data={bars.map(({ value }) => ({ value }))}
              width={width}
              height={height}
              maxValue={axisTop(bars.map((bar) => bar.value))}
              barWidth={barWidth}
              spacing={slot - barWidth}
              initialSpacing={(slot - barWidth) / 2}
              endSpacing={0}
              frontColor={colors.accent}
              barBorderTopLeftRadius={6}
              barBorderTopRightRadius={6}
              disablePress
            />
          );
        }}
      </ChartFrame>
      <View aria-hidden className="flex-row" style={{ marginLeft: AXIS_WIDTH }}>
        {bars.map((bar, index) => (
          <View key={index} className="flex-1">
            <Text variant="label" weight="bold" className="text-center">
              {bar.value}
            </Text>
            <Text
              variant="caption"
              tone="muted"
              className="text-center"
              style={{ fontSize: 11, lineHeight: 16 }}
            >
              {bar.label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
