const androidPreset = require("jest-expo/android/jest-preset");
const iosPreset = require("jest-expo/ios/jest-preset");

const SOURCE_PATTERN = "\\.[jt]sx?$";

/** Name prefixes of the packages that publish only ES modules, JSX or Flow. */
const UNCOMPILED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "standard-navigation",
  "@shopify/flash-list",
  "@bsky.app",
  "@?firebase",
  "@noble",
  "@exodus",
  "pbf",
];

/** @param {import("jest").Config} preset One of jest-expo's platform presets. */
function createProject({ watchPlugins, ...preset }) {
  const [, { caller }] = preset.transform[SOURCE_PATTERN];
  const transformer = [
    require.resolve("./dev/phone-tests/support/transformer"),
    {
      caller: { ...caller, engine: "hermes" },
      plugins: [require.resolve("./dev/phone-tests/support/metro-syntax-plugin")],
    },
  ];
  return {
    ...preset,
    roots: ["<rootDir>/dev/phone-tests"],
    testMatch: ["**/*.test.tsx"],
    testPathIgnorePatterns: [preset.haste.defaultPlatform === "ios" ? "/android-" : "/ios-"],
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: [...preset.setupFiles, "<rootDir>/dev/phone-tests/support/mock-libraries.js"],
    transform: { ...preset.transform, [SOURCE_PATTERN]: transformer, "\\.mjs$": transformer },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join("|")})`],
  };
}

module.exports = {
  projects: [iosPreset, androidPreset].map(createProject),
  // One a platform. Further workers would only compile React Native again.
  maxWorkers: 2,
  // The app keeps timers for the life of its process.
  forceExit: true,
  testTimeout: 180_000,
};
