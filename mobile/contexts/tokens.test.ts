import { palettes } from "./tokens";

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [dim, bright] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (bright + 0.05) / (dim + 0.05);
}

const TONES = ["accent", "good", "watch", "low"];
const TEXTS = ["ink", "muted", ...TONES.map((tone) => `${tone}Text`)];
const TEXT_ON_GROUND = [
  ...TEXTS.flatMap((text) => ["page", "card"].map((ground) => [text, ground])),
  ...TONES.flatMap((tone) => [`${tone}Text`, "ink"].map((text) => [text, `${tone}Tint`])),
  ["ink", "raised"],
  ["muted", "raised"],
  ["onAccent", "accent"],
  ["onLow", "low"],
];

test.each(Object.entries(palettes))("%s text has a contrast of 4.5 on its grounds", (_name, colours) => {
  expect(TEXT_ON_GROUND.filter(([text, ground]) => contrast(colours[text], colours[ground]) < 4.5)).toEqual(
    [],
  );
});
