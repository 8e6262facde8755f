/** Every colour of the app. Tailwind reads this table too: `bg-card`, `text-muted`, `border-line`. */
const light = {
  page: "#fbfbfb",
  card: "#eeeeef",
  raised: "#dddde0",
  line: "#d5d7db",
  outline: "#7c7e87",
  ink: "#2f3035",
  muted: "#5f6068",
  scrim: "#00000099",
  accent: "#27b1fa",
  accentText: "#0567a0",
  accentTint: "#dcf0fc",
  onAccent: "#111113",
  good: "#2faf7f",
  goodText: "#146c4b",
  goodTint: "#daf1e7",
  watch: "#fcc245",
  watchText: "#7a5600",
  watchTint: "#fdf0cf",
  low: "#d6363f",
  lowText: "#b3222b",
  lowTint: "#fbe3e4",
  onLow: "#ffffff",
};

export type Palette = typeof light;

const dark: Palette = {
  ...light,
  page: "#111113",
  card: "#191a1d",
  raised: "#232427",
  line: "#2e3136",
  outline: "#6b6d75",
  ink: "#fafafa",
  muted: "#aaaab1",
  scrim: "#000000bb",
  accent: "#48c1ff",
  accentText: "#48c1ff",
  accentTint: "#142c39",
  goodText: "#2faf7f",
  goodTint: "#132820",
  watchText: "#fcc245",
  watchTint: "#322a15",
  lowText: "#ff7b82",
  lowTint: "#361a1d",
};

export const palettes = { light, dark };
