import { beforeEach, expect, test, vi } from "vitest";
import { expo, linkedModules } from "@/dev/libraries/expo";
import { usbMidi } from "@/dev/libraries/local-modules";

vi.mock("expo", () => expo);

const loadTransport = async () => (await import("./usb-midi-transport")).usbMidiTransport;

beforeEach(() => {
  vi.restoreAllMocks().resetModules();
  usbMidi.removeAllListeners();
  linkedModules.set("UsbMidi", usbMidi);
});

test("the port list follows an unplug", async () => {
  const onChange = vi.fn();
  await (await loadTransport()).watchPorts(onChange);
  vi.spyOn(usbMidi, "listPorts").mockReturnValue([]);
  usbMidi.emit("onPortsChange");
  expect(onChange.mock.calls).toMatchObject([[[{ name: "Stage piano" }]], [[]]]);
});

test("a port delivers whole messages from a byte stream", async () => {
  const onMessage = vi.fn();
  await (await loadTransport()).connect("keys", { onMessage });
  usbMidi.emit("onBytes", { portId: "keys", bytes: [0x90, 60, 100, 64, 100] });
  expect(onMessage.mock.calls).toEqual([[[0x90, 60, 100]], [[0x90, 64, 100]]]);
});

test("a port that another app holds rejects", async () => {
  vi.spyOn(usbMidi, "openPort").mockRejectedValue(new Error("in use"));
  await expect((await loadTransport()).connect("keys", {})).rejects.toThrow("in use");
});

test("a build without the module rejects as unsupported", async () => {
  linkedModules.clear();
  await expect((await loadTransport()).watchPorts(vi.fn())).rejects.toMatchObject({
    kind: "unsupported",
  });
});
