const expoConfig = require("eslint-config-expo/flat")
const i18next = require("eslint-plugin-i18next")
const { defineConfig, globalIgnores } = require("eslint/config")
const typescriptEslint = require("typescript-eslint")

const PRODUCTION_FILES = [
  "index.ts",
  "{app,components,stores,domain,services,utils}/**/*.{ts,tsx}",
]
const TEST_FILES = ["**/__tests__/**"]

const DEV_MODULES = ["@/dev/*", "@/test/*"]
const DEVICE_MODULES = [
  "@/services/device/*",
  "react-native-mmkv",
  "nanoid",
  "expo",
  "expo-*",
  "!expo-font",
  "!expo-image",
  "!expo-status-bar",
]
const NAVIGATION_MODULES = ["@/app/*", "@react-navigation/*"]
const UI_MODULES = [...NAVIGATION_MODULES, "@/components/*"]
const FRAMEWORK_MODULES = ["react", "react-*", "i18next", "zustand"]

/** Returns a config that bans the modules matching `patterns` in the production files of `directory`. */
function restrictImports(directory, patterns) {
  const message = `${directory}/ may not import this module; see docs/architecture.md.`
  return {
    files: [`${directory}/**`],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [{ group: [...DEV_MODULES, "../*", ...patterns], message }],
        },
      ],
    },
  }
}

const missingInHermes = "Hermes does not implement this."

module.exports = defineConfig([
  globalIgnores([
    "**/dist",
    "**/.expo",
    "android",
    "ios",
    "coverage",
    "test-results",
    "playwright-report",
  ]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      // tsc reports the same errors without parsing every dependency.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "no-nested-ternary": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: [...TEST_FILES, "test/**", "e2e/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { i18next },
    rules: {
      "@typescript-eslint/no-floating-promises": "error",
      "no-console": "error",
      "no-restricted-globals": [
        "error",
        ...["fetch", "XMLHttpRequest", "WebSocket"].map((name) => ({
          name,
          message: "The app makes no network calls.",
        })),
        ...["crypto", "FinalizationRegistry"].map((name) => ({
          name,
          message: missingInHermes,
        })),
      ],
      "no-restricted-properties": [
        "error",
        ...[
          "toSorted",
          "groupBy",
          "fromAsync",
          "Segmenter",
          "ListFormat",
          "RelativeTimeFormat",
          "DisplayNames",
        ].map((property) => ({ property, message: missingInHermes })),
      ],
      "i18next/no-literal-string": [
        "error",
        {
          mode: "jsx-only",
          "jsx-attributes": {
            include: [
              "aria-label",
              "accessibilityHint",
              "placeholder",
              "title",
              "description",
              "message",
              "label",
              ".*Label",
            ],
          },
        },
      ],
    },
  },
  restrictImports("domain", [
    "nanoid",
    "expo",
    ...UI_MODULES,
    ...FRAMEWORK_MODULES,
    "expo-*",
    "@/services/*",
    "@/stores/*",
    "@/utils/*",
  ]),
  restrictImports("services", [...UI_MODULES, "@/stores/*", "@/utils/*"]),
  restrictImports("stores", [...DEVICE_MODULES, ...UI_MODULES, "@/utils/*"]),
  restrictImports("utils", [...DEVICE_MODULES, ...UI_MODULES, "@/stores/*"]),
  restrictImports("components", [...DEVICE_MODULES, ...NAVIGATION_MODULES]),
  restrictImports("app", DEVICE_MODULES),
])
