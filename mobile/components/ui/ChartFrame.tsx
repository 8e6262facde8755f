import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import type { Palette } from "@/contexts/tokens";

export const AXIS_WIDTH = 40;
export const SECTIONS = 4;

/** The least top of an axis that holds the values and has whole numbers on its lines. */
export const axisTop = (values: number[]): number => Math.ceil(Math.max(1, ...values) / SECTIONS) * SECTIONS;

export const axisLook = (colors: Palette): object => ({
  noOfSections: SECTIONS,
  yAxisLabelWidth: AXIS_WIDTH,
  yAxisThickness: 0,
  yAxisTextStyle: { color: colors.muted, fontSize: 12 },
  xAxisColor: colors.line,
  xAxisLabelsHeight: 0,
  rulesType: "solid",
  rulesColor: colors.line,
  disableScroll: true,
});

/** Gives a chart the width left of its axis, and speaks for it as one picture. */
export function ChartFrame(props: {
  spoken: string;
  height: number;
  children: (plotWidth: number) => ReactNode;
}): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={props.spoken}
      style={{ minHeight: props.height }}
      onLayout={({ nativeEvent }) => setWidth((known) => nativeEvent.layout.width || known)}
    >
      <View pointerEvents="none">{width > 0 && props.children(width - AXIS_WIDTH)}</View>
    </View>
  );
}
