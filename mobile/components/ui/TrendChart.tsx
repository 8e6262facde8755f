import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { LineChart } from "react-native-gifted-charts/dist/LineChart";
import { useColors } from "@/contexts/theme";
import { useFormat } from "@/locales/format";
import { StatusDot } from "./Status";
import { Text } from "./Text";

type Values = readonly (number | null)[];

interface Props {
  /** What the line is; spoken, and shown in the key beside a second line. */
  label: string;
  /** A null value is a gap in the line, never a zero. */
  points: readonly { label: string; value: number | null }[];
  second?: { label: string; values: Values };
  unit?: "percent" | "count";
  height?: number;
}

const EDGE = 8;
const AXIS_WIDTH = 44;
const SECTIONS = 4;

/** The least top of an axis that holds the values and has whole numbers on its lines. */
const axisTop = (values: number[]): number => Math.ceil(Math.max(1, ...values) / SECTIONS) * SECTIONS;

/** Each unbroken run of values, as the chart's index ranges. */
function runsOf(values: Values): { data: { value: number }[]; startIndex: number; endIndex: number }[] {
  const data = values.map((value) => ({ value: value ?? 0 }));
  return values.flatMap((value, startIndex) => {
    if (value === null || (startIndex > 0 && values[startIndex - 1] !== null)) return [];
    const gap = values.indexOf(null, startIndex);
    return [{ data, startIndex, endIndex: (gap < 0 ? values.length : gap) - 1 }];
  });
}

export function TrendChart({ label, points, second, unit = "percent", height = 140 }: Props): ReactElement {
  const colors = useColors();
  const format = useFormat();
  const [frameWidth, setFrameWidth] = useState(0);
  const width = frameWidth - AXIS_WIDTH;
  const values = points.map((point) => point.value);
  const top = unit === "percent" ? 100 : axisTop([...values, ...(second?.values ?? [])].map(Number));
  const write = unit === "percent" ? format.percent : format.count;
  const say = unit === "percent" ? format.spokenPercent : format.spokenCount;
  const speak = (name: string, line: Values): string =>
    `${name}: ${points.map((point, index) => `${point.label} ${say(line[index] ?? null)}`).join(", ")}`;
  const spoken = speak(label, values) + (second ? `. ${speak(second.label, second.values)}` : "");
  const lines = [
    ...runsOf(second?.values ?? []).map((run) => ({
      ...run,
      color: colors.outline,
      thickness: 2,
      strokeDashArray: [4, 4],
      dataPointsColor: colors.outline,
      dataPointsRadius: 2,
      startOpacity: 0,
      endOpacity: 0,
    })),
    ...runsOf(values).map((run) => ({
      ...run,
      color: colors.accent,
      thickness: 3,
      dataPointsColor: colors.accent,
      dataPointsRadius: 4,
      startFillColor: colors.accent,
      endFillColor: colors.accent,
      startOpacity: 0.25,
      endOpacity: 0,
    })),
  ];
  // First, last and, where one lies exactly between them, the middle: more would collide at 320 dp.
  const ticks = points.filter((_, index) => [0, (points.length - 1) / 2, points.length - 1].includes(index));
  return (
    <View className="gap-1">
      <View
        accessible
        role="img"
        aria-label={spoken}
        pointerEvents="box-only"
        style={{ minHeight: height }}
        // A screen that another covers measures 0 on the web.
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setFrameWidth(layout.width)}
      >
        {width > 0 && (
          <LineChart
            noOfSections={SECTIONS}
            yAxisLabelWidth={AXIS_WIDTH}
            yAxisThickness={0}
            yAxisTextStyle={{ color: colors.muted, fontSize: 12 }}
            xAxisColor={colors.line}
            xAxisLabelsHeight={0}
            rulesType="solid"
            rulesColor={colors.line}
            disableScroll
            overflowBottom={EDGE}
            dataSet={lines}
            areaChart
            curved
            curveType={1}
            width={width}
            height={height}
            initialSpacing={EDGE}
            endSpacing={0}
            spacing={(width - 2 * EDGE) / Math.max(1, points.length - 1)}
            maxValue={top}
            // Left to itself, the chart writes a short axis as "1.0, 2.0".
            yAxisLabelTexts={Array.from({ length: SECTIONS + 1 }, (_, line) =>
              write((top * line) / SECTIONS),
            )}
          />
        )}
      </View>
      <View aria-hidden className="flex-row justify-between gap-2" style={{ marginLeft: AXIS_WIDTH }}>
        {ticks.map((tick, index) => (
          <Text key={index} variant="caption" tone="muted" className="shrink">
            {tick.label}
          </Text>
        ))}
      </View>
      {second && (
        <View className="flex-row flex-wrap gap-x-4">
          <StatusDot label={label} />
          <StatusDot label={second.label} tone="muted" />
        </View>
      )}
    </View>
  );
}
