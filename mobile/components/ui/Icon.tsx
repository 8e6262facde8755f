import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useColors, type Tone } from "@/contexts/theme";
import type { Palette } from "@/contexts/tokens";
import type { TextTone } from "./Text";
import { TINTS } from "./tones";

export type IconName = keyof typeof Ionicons.glyphMap;

const COLOURS: Record<TextTone, keyof Palette> = {
  ink: "ink",
  muted: "muted",
  accent: "accentText",
  good: "goodText",
  watch: "watchText",
  low: "lowText",
  onAccent: "onAccent",
  onLow: "onLow",
};

/** Always decoration: the words beside it, or its button's label, do the speaking. */
export function Icon(props: { name: IconName; size?: number; tone?: TextTone }): ReactElement {
  const { name, size = 22, tone = "ink" } = props;
  return <Ionicons name={name} size={size} color={useColors()[COLOURS[tone]]} aria-hidden />;
}

/** An icon on a tinted square. */
export function IconTile(props: { name: IconName; tone?: Tone; large?: boolean }): ReactElement {
  const { name, tone = "accent", large } = props;
  return (
    <View
      className={`items-center justify-center rounded-xl ${large ? "size-16" : "size-10"} ${TINTS[tone]}`}
    >
      <Icon name={name} tone={tone} size={large ? 32 : 22} />
    </View>
  );
}
