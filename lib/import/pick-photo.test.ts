import { launchCameraAsync } from "expo-image-picker";
import { expect, test, vi } from "vitest";
import { pickPhoto } from "./pick-photo";

vi.mock("expo-file-system", () => ({}));
vi.mock("expo-image-manipulator", () => ({}));
vi.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchCameraAsync: vi.fn(),
}));

test("a refused permission is reported without opening the camera", async () => {
  expect(await pickPhoto("camera")).toBe("permission-denied");
  expect(launchCameraAsync).not.toHaveBeenCalled();
});
