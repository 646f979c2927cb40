import { afterEach, expect, test, vi } from "vitest";
import { expo } from "@/dev/libraries/expo";
import { usbMidi } from "@/dev/libraries/local-modules";
import { reactNative } from "@/dev/libraries/react-native";
import { connectMidiPort } from "./connect-midi-port";

vi.mock("expo", () => expo);
vi.mock("react-native", () => reactNative);
vi.mock("@/modules/usb-midi", () => ({ usbMidiModule: usbMidi }));

const PORT = { transport: "usb", id: "keys" };

function unplugPort() {
  vi.spyOn(usbMidi, "listPorts").mockReturnValue([]);
  usbMidi.emit("onPortsChange");
}

afterEach(() => {
  unplugPort();
  vi.restoreAllMocks();
});

test("unplugging notifies the listener", async () => {
  const onDisconnect = vi.fn();
  await connectMidiPort(PORT, { onDisconnect });
  unplugPort();
  expect(onDisconnect).toHaveBeenCalledOnce();
});

test("sending after an unplug rejects", async () => {
  const connection = await connectMidiPort(PORT);
  unplugPort();
  await expect(connection.send([0xc0, 1])).rejects.toMatchObject({ kind: "disconnected" });
});

test("a port stays open until its last user closes it", async () => {
  const closePort = vi.spyOn(usbMidi, "closePort");
  const [first, second] = await Promise.all([connectMidiPort(PORT), connectMidiPort(PORT)]);
  first.close();
  expect(closePort).not.toHaveBeenCalled();
  second.close();
  expect(closePort).toHaveBeenCalledOnce();
});

test("a failed connection can be retried", async () => {
  vi.spyOn(usbMidi, "openPort").mockRejectedValueOnce(new Error("in use"));
  await expect(connectMidiPort(PORT)).rejects.toThrow("in use");
  await expect(connectMidiPort(PORT)).resolves.toBeDefined();
});
