const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const TEST_FILES = ["**/*.test.ts", "**/*.test.tsx"];

/** From the lowest layer to the highest. A directory never imports from a later layer. */
const LAYERS = [
  ["braille"],
  ["recognition"],
  ["storage"],
  ["services", "theme", "locales", "i18n"],
  ["stores", "context", "hooks"],
  ["components", "app"],
  ["index.ts"],
  ["dev", "e2e", "plugins", "scripts"],
];

const layerZones = LAYERS.slice(0, -1).map((target, layerIndex) => ({
  target,
  from: LAYERS.slice(layerIndex + 1).flat(),
  message: "Imports point to lower layers only. See docs/architecture.md.",
}));

/** Node and Chromium have these, so tests pass, but Hermes and React Native's polyfills do not. */
const PROPERTIES_MISSING_ON_PHONES = [
  ...["DisplayNames", "ListFormat", "Locale", "RelativeTimeFormat", "Segmenter"].map(
    (property) => ({ object: "Intl", property }),
  ),
  { object: "signal", property: "reason" },
  { property: "throwIfAborted" },
  { property: "toSorted" },
];

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "android/", "ios/", "dev/public/", "**/expo-env.d.ts"]),
  expoConfig,
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "import/no-restricted-paths": ["error", { zones: layerZones }],
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    // tsc reports the same faults without parsing every dependency a second time.
    rules: {
      "import/default": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: [...TEST_FILES, "dev/**", "e2e/**", "scripts/**"],
    rules: {
      "no-restricted-properties": ["error", ...PROPERTIES_MISSING_ON_PHONES],
      "no-restricted-globals": [
        "error",
        ...["Buffer", "crypto", "document", "navigator", "window"],
        ...["fetch", "WebSocket", "XMLHttpRequest"],
      ],
    },
  },
  {
    files: ["braille/**", "recognition/**", "storage/**"],
    rules: { "no-restricted-imports": ["error", "react", "react-native"] },
  },
  {
    files: ["**/*.js"],
    languageOptions: { sourceType: "commonjs", globals: { __dirname: "readonly" } },
  },
]);
