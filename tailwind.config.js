const { colors, fontFamilies, radii, sizes, typeScale } = require("./src/theme/tokens");

function mapValues(record, convertValue) {
  return Object.fromEntries(
    Object.entries(record).map(([name, value]) => [name, convertValue(value)]),
  );
}

function formatPixels(value) {
  return `${value}px`;
}

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: { relative: true, files: ["./app/**/*.tsx", "./src/**/*.{ts,tsx}"] },
  presets: [require("nativewind/preset")],
  darkMode: "class",
  // Each weight is its own font family, so `font-bold` selects a family instead of a weight.
  corePlugins: { fontWeight: false },
  theme: {
    extend: {
      // Tailwind's base styles colour an empty input with gray.400, whose default lacks contrast.
      colors: { ...colors, gray: { 400: colors.muted } },
      fontFamily: mapValues(fontFamilies, (family) => [family, "sans-serif"]),
      fontSize: mapValues(typeScale, ({ fontSize, lineHeight }) =>
        [fontSize, lineHeight].map(formatPixels),
      ),
      borderRadius: mapValues(radii, formatPixels),
      spacing: mapValues(sizes, formatPixels),
    },
  },
};
