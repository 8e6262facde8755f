const { palettes } = require("./contexts/tokens");

const variables = (palette) =>
  Object.fromEntries(Object.entries(palette).map(([name, colour]) => [`--${name}`, colour]));

module.exports = {
  content: { relative: true, files: ["./{app,components}/**/*.{ts,tsx}", "!./**/*.test.tsx"] },
  presets: [require("nativewind/preset")],
  darkMode: "class",
  // On a phone these need Reanimated, which metro.config.js leaves out of the bundle.
  corePlugins: {
    animation: false,
    transitionProperty: false,
    transitionDuration: false,
    transitionDelay: false,
    transitionTimingFunction: false,
  },
  theme: {
    // Only the tokens exist, so no class can name a colour that ignores the theme.
    colors: {
      transparent: "transparent",
      ...Object.fromEntries(Object.keys(palettes.light).map((name) => [name, `var(--${name})`])),
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ":root": variables(palettes.light),
        "input::placeholder, textarea::placeholder": { color: "var(--muted)" },
        "@media (prefers-color-scheme: dark)": { ":root": variables(palettes.dark) },
      }),
  ],
};
