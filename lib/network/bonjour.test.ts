import { beforeEach, expect, test, vi } from "vitest";

let zeroconf;
vi.mock("react-native-zeroconf", () => ({}));
vi.mock("../device/linked-library", () => ({ requireLinkedLibrary: () => zeroconf }));

async function browseToCompletion() {
  const { browseRooms } = await import("./bonjour");
  const [rooms] = await Promise.all([browseRooms(), vi.runAllTimersAsync()]);
  return rooms;
}

beforeEach(() => {
  vi.useFakeTimers().resetModules();
  zeroconf = { on() {}, scan() {}, stop() {} };
});

test("browsing returns only resolved rooms", async () => {
  zeroconf.getServices = () => ({
    resolved: { ipv4: ["127.0.0.1"], port: 28770, txt: { name: "Saturday", prefix: "K7" } },
    unresolved: { name: "unresolved" },
  });
  expect(await browseToCompletion()).toEqual([
    { host: "127.0.0.1", port: 28770, name: "Saturday", codePrefix: "K7" },
  ]);
});

test("a refused local-network permission is reported", async () => {
  zeroconf.checkLocalNetworkAccess = async () => "denied";
  expect(await (await import("./bonjour")).isLocalNetworkDenied()).toBe(true);
});

test("a build without the library finds no rooms", async () => {
  zeroconf = null;
  expect(await browseToCompletion()).toEqual([]);
});
