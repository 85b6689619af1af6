const path = require("node:path");

const { light, dark } = require("./src/shared/theme/colors.json");

const toKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const toVariables = (colors) =>
  Object.fromEntries(
    Object.entries(colors).map(([name, value]) => [`--${toKebabCase(name)}`, value]),
  );
const colorNames = Object.keys(light).map(toKebabCase);

/** @type {import("tailwindcss").Config} */
module.exports = {
  // Absolute, because dev/ loads this file from another directory.
  content: [path.join(__dirname, "{src,dev/fakes}/**/*.{ts,tsx}")],
  presets: [require("nativewind/preset")],
  theme: {
    colors: {
      transparent: "transparent",
      ...Object.fromEntries(colorNames.map((name) => [name, `var(--${name})`])),
    },
    extend: {
      borderRadius: { input: "14px", card: "18px", sheet: "28px" },
      spacing: { gutter: "20px", control: "52px" },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ":root": toVariables(light),
        "@media (prefers-color-scheme: dark)": { ":root": toVariables(dark) },
      }),
  ],
};
