const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

/** A layer may import only the layers after it. */
const LAYERS = [
  "dev",
  "release",
  "app",
  "src/features",
  "src/components",
  "lib",
  "packages/core",
  "packages/tokens",
];
const APP_SOURCE = ["{release,app,src,lib,packages,modules,content}/**/*.{ts,tsx}"];
const TEST_FILES = ["**/*.test.{ts,tsx}", "e2e/**"];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./${upperLayer}`),
  message: `${layer} may import only lower layers; see docs/architecture.md.`,
}));

const HERMES_MESSAGE = "Hermes does not implement this API.";
const MISSING_HERMES_PROPERTIES = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  ...["Segmenter", "ListFormat", "DisplayNames", "RelativeTimeFormat", "Locale"].map(
    (property) => ({ object: "Intl", property }),
  ),
];

const restrictedSyntax = [
  {
    selector:
      "CallExpression[callee.property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/] > MemberExpression > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/]:not([callee.object.name=/^Object$|Modules$/])",
    message: "Hermes has no iterator helpers. Spread the iterator into an array first.",
  },
  {
    selector:
      "Identifier[name=/^(openDatabase|deserializeDatabase|exec|run|getAll|getFirst|prepare|withTransaction)Sync$/]",
    message: "Synchronous expo-sqlite calls fail on the web. Use the Async variant.",
  },
];

const restrictedUiImports = [
  { name: "@shopify/flash-list", importNames: ["FlashList"], message: "Use VirtualList." },
  {
    name: "react-native",
    importNames: ["Alert", "Text", "Modal", "Animated"],
    message: "Use Dialog, Text or Sheet from src/components, or Reanimated.",
  },
];

module.exports = defineConfig([
  globalIgnores([
    "**/dist",
    "**/.expo",
    ".cache",
    "ios",
    "android",
    "assets/generated",
    "test-results",
    "**/public/recognition",
  ]),
  expoConfig,
  {
    rules: {
      eqeqeq: ["error", "always"],
      "prefer-const": "error",
      // tsc checks these, and the import plugin would parse every dependency to repeat it.
      "import/no-unresolved": "off",
      "import/namespace": "off",
      "import/default": "off",
      "import/export": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "max-lines": ["error", 300],
      "max-depth": ["error", 4],
    },
  },
  {
    files: APP_SOURCE,
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": ["error", { zones: layerZones }],
      "import/no-nodejs-modules": "error",
      "no-restricted-syntax": ["error", ...restrictedSyntax],
      "no-restricted-properties": [
        "error",
        ...MISSING_HERMES_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      "react/jsx-no-literals": "error",
    },
  },
  {
    files: APP_SOURCE,
    ignores: [...TEST_FILES, "**/*.web.{ts,tsx}"],
    rules: {
      "no-restricted-globals": [
        "error",
        ...[
          "WebAssembly",
          "window",
          "document",
          "navigator",
          "localStorage",
          "crypto",
          "Buffer",
        ].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ["src/features/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          paths: restrictedUiImports,
          patterns: [
            {
              regex: "^@/src/features/[^/]+/",
              message: "Import another feature through its index.ts.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["packages/**", "content/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(react|expo|@expo|@lingui|@react-native|zustand)",
              message: "This layer is free of React and Expo.",
            },
          ],
        },
      ],
    },
  },
]);
