import type { Tone } from "@/contexts/theme";

export const FILLS: Record<Tone, string> = {
  accent: "bg-accent",
  good: "bg-good",
  watch: "bg-watch",
  low: "bg-low",
  muted: "bg-outline",
};

export const TINTS: Record<Tone, string> = {
  accent: "bg-accentTint",
  good: "bg-goodTint",
  watch: "bg-watchTint",
  low: "bg-lowTint",
  muted: "bg-raised",
};
