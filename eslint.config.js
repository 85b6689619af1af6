const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const HERMES_MESSAGE = "Hermes, the JavaScript engine on phones, does not implement this.";
const TRIP_TAB_FEATURES = ["itinerary", "packing", "budget"];

module.exports = defineConfig([
  globalIgnores([
    "**/build/",
    "**/.expo/",
    "server/",
    "**/*.generated.ts",
    "src/shared/db/migrations/",
  ]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: true }, "import/internal-regex": "^@/" },
    rules: {
      curly: ["error", "multi-line"],
      "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling"]],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: ["src", "index.ts"], from: ["dev", "e2e", "__tests__"] },
            { target: "src/shared", from: ["src/features", "src/navigation", "src/providers"] },
            { target: "src/features", from: ["src/navigation", "src/providers"] },
            {
              target: TRIP_TAB_FEATURES.map((name) => `src/features/${name}`),
              from: ["src/features/dashboard", "src/features/trips"],
            },
          ],
        },
      ],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["{src,dev}/**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    // Each of these works in the browser preview and fails on a phone.
    files: ["src/**/*.{ts,tsx}"],
    rules: {
      "no-restricted-globals": ["error", "document", "localStorage", "navigator", "window"],
      "no-restricted-properties": [
        "error",
        ...["formatToParts", "formatRange", "toSorted"].map((property) => ({
          property,
          message: HERMES_MESSAGE,
        })),
        ...[
          "DisplayNames",
          "ListFormat",
          "PluralRules",
          "RelativeTimeFormat",
          "Segmenter",
          "supportedValuesOf",
        ].map((property) => ({ object: "Intl", property, message: HERMES_MESSAGE })),
      ],
      "no-restricted-syntax": [
        "error",
        { selector: "Property[key.name='signDisplay']", message: HERMES_MESSAGE },
        {
          selector: "JSXAttribute[name.name='style'] > JSXExpressionContainer > :function",
          message: "NativeWind ignores a style function on phones. Use active: classes.",
        },
      ],
    },
  },
]);
