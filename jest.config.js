const { transformIgnorePatterns } = require("jest-expo/jest-preset");

/** Directories whose tests need no React Native runtime. */
const NODE_DIRECTORIES = "braille|recognition|storage|scripts|dev/runtime|dev/fakes";

/** Packages published as ES modules or untranspiled source, beyond those jest-expo lists. */
const UNTRANSPILED_PACKAGES = "@litertjs|@shopify/react-native-skia|@gorhom|d3-array|internmap";

const sharedOptions = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${UNTRANSPILED_PACKAGES}|`),
  ),
};

module.exports = {
  testTimeout: 300_000,
  projects: [
    {
      ...sharedOptions,
      displayName: "node",
      testEnvironment: "node",
      transform: { "\\.(mjs|[jt]sx?)$": "babel-jest" },
      testMatch: [`<rootDir>/@(${NODE_DIRECTORIES})/**/*.test.ts`],
    },
    {
      ...sharedOptions,
      displayName: "app",
      preset: "jest-expo",
      testEnvironment: "<rootDir>/dev/testing/appEnvironment.js",
      resolver: "react-native-worklets/jest/resolver",
      transform: {
        "\\.mjs$": "babel-jest",
        "\\.tflite$": "jest-expo/src/preset/assetFileTransformer.js",
      },
      setupFiles: [
        "react-native-gesture-handler/jestSetup",
        "@shopify/react-native-skia/jestSetup.js",
      ],
      setupFilesAfterEnv: ["<rootDir>/dev/testing/setupAppTests.ts"],
      testMatch: ["<rootDir>/**/*.test.ts?(x)"],
      testPathIgnorePatterns: ["/node_modules/", `<rootDir>/(${NODE_DIRECTORIES}|e2e)/`],
    },
  ],
};
