import { PermissionsAndroid, Platform } from "react-native";
import { beforeEach, expect, test, vi } from "vitest";
import { startBluetooth } from "./start-bluetooth";

const BleState = {
  Unknown: "unknown",
  Unauthorized: "unauthorized",
  Unsupported: "unsupported",
  On: "on",
};
const checkState = vi.fn(async () => "on");
let library;

vi.mock("../device/linked-library", () => ({ requireLinkedLibrary: () => library }));
vi.mock("react-native", () => ({
  Platform: { OS: "android" },
  PermissionsAndroid: {
    PERMISSIONS: {
      ACCESS_FINE_LOCATION: "location",
      BLUETOOTH_SCAN: "scan",
      BLUETOOTH_CONNECT: "connect",
      BLUETOOTH_ADVERTISE: "advertise",
    },
    RESULTS: { GRANTED: "granted" },
    requestMultiple: vi.fn(async () => ({ scan: "granted" })),
  },
}));

beforeEach(() => {
  vi.resetAllMocks();
  library = { BleState, default: { isStarted: async () => true, checkState } };
});

test.each([
  [30, ["location"]],
  [31, ["scan", "connect", "advertise"]],
])("a host on API level %i requests %j", async (apiLevel, expected) => {
  Platform.Version = apiLevel;
  await startBluetooth({ needsAdvertising: true });
  expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(expected);
});

test("a refused permission rejects as denied", async () => {
  PermissionsAndroid.requestMultiple.mockResolvedValue({ scan: "never_ask_again" });
  await expect(startBluetooth()).rejects.toMatchObject({ kind: "denied" });
});

test.each([
  ["unauthorized", "denied"],
  ["unsupported", "unsupported"],
  ["off", "poweredOff"],
])("the state %s rejects as %s", async (state, kind) => {
  checkState.mockResolvedValue(state);
  await expect(startBluetooth()).rejects.toMatchObject({ kind });
});

test("an unknown state is polled until the radio is on", async () => {
  checkState.mockResolvedValueOnce("unknown");
  await expect(startBluetooth()).resolves.toBeUndefined();
});

test("a build without the library rejects as unsupported", async () => {
  library = null;
  await expect(startBluetooth()).rejects.toMatchObject({ kind: "unsupported" });
});
