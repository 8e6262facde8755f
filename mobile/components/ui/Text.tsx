import type { ReactElement, ReactNode } from "react";
import { PixelRatio, Platform, Text as NativeText, type TextProps } from "react-native";
import type { Tone } from "@/contexts/theme";

const SIZES = {
  title: "text-[36px]",
  name: "text-[24px]",
  heading: "text-[18px]",
  body: "text-[16px]",
  label: "text-[14px]",
  caption: "text-[13px]",
};
// These leave room for Devanagari's matras.
const LINE_HEIGHTS = {
  title: "leading-[50px]",
  name: "leading-[34px]",
  heading: "leading-[27px]",
  body: "leading-[24px]",
  label: "leading-[21px]",
  caption: "leading-[20px]",
};
const WEIGHTS = {
  normal: "font-normal",
  medium: "font-medium",
  semibold: "font-semibold",
  bold: "font-bold",
};
const USUAL_WEIGHT = {
  title: "semibold",
  name: "bold",
  heading: "semibold",
  body: "normal",
  label: "normal",
  caption: "normal",
} as const;

export type TextTone = Tone | "ink" | "onAccent" | "onLow";
const TONES: Record<TextTone, string> = {
  ink: "text-ink",
  muted: "text-muted",
  accent: "text-accentText",
  good: "text-goodText",
  watch: "text-watchText",
  low: "text-lowText",
  onAccent: "text-onAccent",
  onLow: "text-onLow",
};

const ANDROID_9 = 28;
const ANDROID_14 = 34;

/** Before Android 9, any weight under bold is drawn as regular. */
function weightClass(weight: keyof typeof WEIGHTS): string {
  const onlyBold = Platform.OS === "android" && Platform.Version < ANDROID_9;
  return WEIGHTS[onlyBold && weight === "semibold" ? "bold" : weight];
}

/** Android 14 enlarges a big size less than a small one, and so a line less than its text. The font's own line fits. */
function lineHeightClass(variant: keyof typeof SIZES): string {
  const uneven = Platform.OS === "android" && Platform.Version >= ANDROID_14 && PixelRatio.getFontScale() > 1;
  return uneven ? "" : LINE_HEIGHTS[variant];
}

interface Props extends TextProps {
  variant?: keyof typeof SIZES;
  tone?: TextTone;
  weight?: keyof typeof WEIGHTS;
}

/** All text. Size, colour and weight come from the props; `className` is for layout. */
export function Text({
  variant = "body",
  tone = "ink",
  weight,
  className = "",
  ...rest
}: Props): ReactElement {
  const look = `${SIZES[variant]} ${lineHeightClass(variant)} ${weightClass(weight ?? USUAL_WEIGHT[variant])} ${TONES[tone]}`;
  return <NativeText className={`${look} ${className}`} {...rest} />;
}

/** A coloured word inside a Text. */
export function Span({ tone = "accent", children }: { tone?: TextTone; children?: ReactNode }): ReactElement {
  return <NativeText className={`${weightClass("semibold")} ${TONES[tone]}`}>{children}</NativeText>;
}
