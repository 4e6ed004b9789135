const ESM_PACKAGE_PREFIXES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "@shopify/flash-list",
  "toggle-switch-react-native",
  "standard-navigation",
  "nanoid",
]

/** Returns the Jest project that runs the tests on the preset of `platform`. */
function createProject(platform) {
  const otherPlatform = platform === "ios" ? "android" : "ios"
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/__tests__/**/*.test.ts?(x)"],
    testPathIgnorePatterns: ["/node_modules/", `\\.${otherPlatform}\\.test\\.`],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        {
          presets: ["babel-preset-expo"],
          plugins: ["dynamic-import-node"],
          caller: {
            name: "metro",
            bundler: "metro",
            platform,
            supportsReactCompiler: true,
          },
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${ESM_PACKAGE_PREFIXES.join("|")})`,
    ],
  }
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  // The first test of a file includes the Babel transform of the lazily imported screens.
  testTimeout: 120_000,
}
