module.exports = {
  rootDir: "..",
  roots: ["<rootDir>/e2e"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  globalSetup: "<rootDir>/e2e/support/globalSetup.ts",
  globalTeardown: "<rootDir>/e2e/support/globalTeardown.ts",
  // The accessibility audit takes as long as the other files together.
  maxWorkers: 2,
  testTimeout: 300_000,
};
