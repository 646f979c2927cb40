import { beforeEach, expect, test, vi } from "vitest";

const getIpAddressAsync = vi.fn();
let tcpLibrary;
vi.doMock("expo-network", () => ({ getIpAddressAsync }));
vi.doMock("react-native-udp", () => ({}));
vi.doMock("@/modules/local-network", () => ({ localNetworkModule: null }));
vi.doMock("../device/linked-library", () => ({ requireLinkedLibrary: () => tcpLibrary }));

const loadSockets = async () => (await import("./device-sockets")).deviceSockets;

beforeEach(() => {
  vi.resetModules();
  tcpLibrary = {};
});

test.each([
  ["127.0.0.1", "127.0.0.1"],
  ["0.0.0.0", null],
])("the address %s gives the local host %s", async (address, expected) => {
  getIpAddressAsync.mockResolvedValue(address);
  expect(await (await loadSockets()).getLocalHost()).toBe(expected);
});

test("a refused address query gives no local host", async () => {
  getIpAddressAsync.mockRejectedValue(new Error("Wi-Fi information could not be acquired"));
  expect(await (await loadSockets()).getLocalHost()).toBeNull();
});

test("a build without the library has no sockets", async () => {
  tcpLibrary = null;
  expect(await loadSockets()).toBeNull();
});
