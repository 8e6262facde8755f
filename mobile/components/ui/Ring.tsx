import type { ReactElement } from "react";
import { Text as NativeText, View } from "react-native";
import ProgressWheel from "react-native-progress-wheel";
import { useColors, type Tone } from "@/contexts/theme";
import { useFormat } from "@/locales/format";

const SIZES = {
  large: { size: 125, width: 13, fontSize: 24 },
  medium: { size: 90, width: 10, fontSize: 17 },
  card: { size: 76, width: 8, fontSize: 15 },
  small: { size: 64, width: 7, fontSize: 13 },
};

interface Props {
  /** 0 to 100, or null for "—". */
  percent: number | null;
  /** What the figure is; spoken before it. */
  label: string;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

export function Ring({ percent, label, tone = "accent", size: sizeName = "medium" }: Props): ReactElement {
  const colors = useColors();
  const format = useFormat();
  const { size, width, fontSize } = SIZES[sizeName];
  const color = tone === "muted" || percent === null ? colors.muted : colors[`${tone}Text`];
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${format.spokenPercent(percent)}`}
      style={{ width: size, height: size }}
    >
      {/* No animation: in a recycled list row it would sweep from another row's figure. */}
      <ProgressWheel
        size={size}
        width={width}
        progress={percent ?? 0}
        duration={0}
        rounded
        rotation="-90deg"
        // The arc lies under the track, and its edge would show through an empty ring.
        color={percent ? colors[tone === "muted" ? "outline" : tone] : colors.raised}
        backgroundColor={colors.raised}
      />
      <View className="absolute inset-0 items-center justify-center">
        <NativeText maxFontSizeMultiplier={1.15} style={{ color, fontSize, fontWeight: "700" }}>
          {format.percent(percent)}
        </NativeText>
      </View>
    </View>
  );
}

/** A count that stands among rings of the "card" size, as their equal. */
export function CountDisc({ count, label }: { count: number; label: string }): ReactElement {
  const colors = useColors();
  const text = useFormat().count(count);
  const { size, fontSize } = SIZES.card;
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${text}`}
      className="items-center justify-center rounded-full bg-raised px-1"
      style={{ minWidth: size, height: size }}
    >
      <NativeText
        maxFontSizeMultiplier={1.15}
        style={{ color: colors.ink, fontSize: count < 10_000 ? 20 : fontSize, fontWeight: "700" }}
      >
        {text}
      </NativeText>
    </View>
  );
}
