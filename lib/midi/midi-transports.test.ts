import { expect, test, vi } from "vitest";
import { bluetoothMidiTransport } from "./bluetooth-midi-transport";
import { getMidiErrorKind } from "./midi-transport";
import { usbMidiTransport } from "./usb-midi-transport";

vi.mock("expo", () => ({ requireOptionalNativeModule: () => null }));
vi.mock("react-native", () => ({
  Platform: { OS: "android", Version: 31 },
  PermissionsAndroid: {
    PERMISSIONS: {},
    RESULTS: { GRANTED: "granted" },
    requestMultiple: async () => ({ scan: "denied" }),
  },
}));

test("USB is unsupported in a build without the module", async () => {
  expect(await usbMidiTransport.watchPorts(vi.fn()).catch(getMidiErrorKind)).toBe("unsupported");
});

test("Bluetooth is denied when its permission is refused", async () => {
  expect(await bluetoothMidiTransport.watchPorts(vi.fn()).catch(getMidiErrorKind)).toBe("denied");
});
