import { beforeEach, expect, test, vi } from "vitest";
import { expo, linkedModules } from "@/dev/libraries/expo";
import { reactNativeZeroconf, zeroconf } from "@/dev/libraries/network";
import { reactNative } from "@/dev/libraries/react-native";

vi.mock("expo", () => expo);
vi.mock("react-native", () => reactNative);
vi.mock("react-native-zeroconf", () => reactNativeZeroconf);

const ANNOUNCEMENT = { name: "Saturday", codePrefix: "K7", port: 28_770 };

const loadBonjour = () => import("./bonjour");

async function browseToCompletion() {
  const { browseRooms } = await loadBonjour();
  const [rooms] = await Promise.all([browseRooms(), vi.runAllTimersAsync()]);
  return rooms;
}

beforeEach(() => {
  vi.restoreAllMocks().useFakeTimers().resetModules();
  linkedModules.set("RNZeroconf", {});
});

test("browsing returns only resolved rooms", async () => {
  expect(await browseToCompletion()).toEqual([{ ...ANNOUNCEMENT, host: "127.0.0.1" }]);
});

test("a room is withdrawn under the name that the system gave it", async () => {
  const unpublishService = vi.spyOn(zeroconf, "unpublishService");
  const withdrawRoom = await (await loadBonjour()).publishRoom(ANNOUNCEMENT);
  withdrawRoom();
  expect(unpublishService).toHaveBeenCalledWith("Worship Music Bible K7 (2)");
});

test("a refused local-network permission is reported", async () => {
  vi.spyOn(zeroconf, "checkLocalNetworkAccess").mockResolvedValue("denied");
  expect(await (await loadBonjour()).isLocalNetworkDenied()).toBe(true);
});

test("a permission check that fails is not a denial", async () => {
  vi.spyOn(zeroconf, "checkLocalNetworkAccess").mockRejectedValue(new Error("Timed out"));
  expect(await (await loadBonjour()).isLocalNetworkDenied()).toBe(false);
});

test("a build without the library finds no rooms", async () => {
  linkedModules.clear();
  expect(await browseToCompletion()).toEqual([]);
});
