/* global jest */
// Only UI and storage libraries are mocked. Every third-party device library is left without its
// native module, so a launch that depends on one fails.
require("react-native-gesture-handler/jestSetup");

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// A native build embeds app.json, which gives expo-linking its scheme.
jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { executionEnvironment: "bare", expoConfig: require("../../../app.json").expo },
}));

// jest-expo's generated mocks return undefined from these.
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  randomUUID: require("node:crypto").randomUUID,
}));
jest.mock("expo-secure-store", () => ({
  ...jest.requireActual("expo-secure-store"),
  getItemAsync: async () => null,
}));

// Hermes has no Buffer, and libraries take its presence to mean Node.
globalThis.Buffer = undefined;
globalThis.fetch = () => Promise.reject(new TypeError("Network request failed"));

// React captures a stack for every element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;
