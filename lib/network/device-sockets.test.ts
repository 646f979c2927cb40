import { beforeEach, expect, test, vi } from "vitest";
import { expo } from "@/dev/libraries/expo";
import { expoNetwork, tcpSocket, tcpSockets, udpSocket, udpSockets } from "@/dev/libraries/network";

vi.mock("expo", () => expo);
vi.mock("expo-network", () => expoNetwork);
vi.mock("react-native-udp", () => ({ default: udpSockets }));
vi.mock("../device/linked-library", () => ({ requireLinkedLibrary: () => library }));

const ADDRESS = { host: "127.0.0.1", port: 1 };
let library;

const loadSockets = async () => (await import("./device-sockets")).deviceSockets;

beforeEach(() => {
  vi.restoreAllMocks().resetModules();
  tcpSocket.removeAllListeners();
  udpSocket.removeAllListeners();
  library = tcpSockets;
});

test("a TCP connection delivers its bytes", async () => {
  const onData = vi.fn();
  const connection = (await loadSockets()).connectTcp(ADDRESS, { onData });
  tcpSocket.emit("connect");
  await connection;
  tcpSocket.emit("data", Buffer.of(1, 2));
  expect(onData).toHaveBeenCalledWith(Uint8Array.of(1, 2));
});

test("a refused TCP connection rejects", async () => {
  const connection = (await loadSockets()).connectTcp(ADDRESS, {});
  tcpSocket.emit("error", new Error("ECONNREFUSED"));
  await expect(connection).rejects.toThrow("ECONNREFUSED");
});

test("a UDP socket reports the port that the system chose", async () => {
  const socket = (await loadSockets()).openUdp(0, vi.fn());
  udpSocket.emit("listening");
  expect((await socket).port).toBe(udpSocket.address().port);
});

test("a UDP port that is in use rejects", async () => {
  const socket = (await loadSockets()).openUdp(ADDRESS.port, vi.fn());
  udpSocket.emit("error", new Error("EADDRINUSE"));
  await expect(socket).rejects.toThrow("EADDRINUSE");
});

test.each([
  ["127.0.0.1", "127.0.0.1"],
  ["0.0.0.0", null],
])("the address %s gives the local host %s", async (address, expected) => {
  vi.spyOn(expoNetwork, "getIpAddressAsync").mockResolvedValue(address);
  expect(await (await loadSockets()).getLocalHost()).toBe(expected);
});

test("a refused address query gives no local host", async () => {
  vi.spyOn(expoNetwork, "getIpAddressAsync").mockRejectedValue(
    new Error("Wi-Fi information could not be acquired"),
  );
  expect(await (await loadSockets()).getLocalHost()).toBeNull();
});

test("a build without the library has no sockets", async () => {
  library = null;
  expect(await loadSockets()).toBeNull();
});
