import { launchCameraAsync } from "expo-image-picker";
import { expect, test, vi } from "vitest";
import { pickPhoto } from "./pick-photo";

vi.mock("expo-file-system", () => ({}));
vi.mock("expo-image-manipulator", () => ({}));
vi.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchCameraAsync: vi.fn(),
  launchImageLibraryAsync: async () => ({ canceled: true, assets: null }),
}));

test("a refused permission is reported without opening the camera", async () => {
  expect(await pickPhoto("camera")).toBe("permission-denied");
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test("a closed gallery is reported as cancelled", async () => {
  expect(await pickPhoto("gallery")).toBe("cancelled");
});
