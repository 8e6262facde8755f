import type { ReactElement, ReactNode } from "react";
import { Text as NativeText, type TextProps } from "react-native";
import type { Tone } from "@/contexts/theme";

// Line heights leave room for Devanagari's matras.
const VARIANTS = {
  title: "text-[36px] leading-[50px]",
  name: "text-[24px] leading-[34px]",
  heading: "text-[18px] leading-[27px]",
  body: "text-[16px] leading-[24px]",
  label: "text-[14px] leading-[21px]",
  caption: "text-[13px] leading-[20px]",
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

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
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
  const look = `${VARIANTS[variant]} ${WEIGHTS[weight ?? USUAL_WEIGHT[variant]]} ${TONES[tone]}`;
  return <NativeText className={`${look} ${className}`} {...rest} />;
}

/** A coloured word inside a Text. */
export function Span({ tone = "accent", children }: { tone?: TextTone; children?: ReactNode }): ReactElement {
  return <NativeText className={`font-semibold ${TONES[tone]}`}>{children}</NativeText>;
}
