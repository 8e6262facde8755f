import { useColorScheme, useWindowDimensions } from "react-native";
import { palettes, type Palette } from "./tokens";

/** What a colour means. It never speaks without a word beside it. */
export type Tone = "accent" | "good" | "watch" | "low" | "muted";

/** The current colours, for the parts that ignore Tailwind classes: icons, charts, pickers. */
export const useColors = (): Palette => palettes[useColorScheme() === "dark" ? "dark" : "light"];

/** Whether there is room for a summary beside its list. */
export const useIsWide = (): boolean => useWindowDimensions().width >= 900;

/** Whether a small phone, or large text, leaves too little room for a full-size ring beside words. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 350;
}
