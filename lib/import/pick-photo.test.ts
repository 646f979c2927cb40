import { afterEach, expect, test, vi } from "vitest";
import { expoFileSystem } from "@/dev/libraries/expo-file-system";
import { DENIED } from "@/dev/libraries/permissions";
import {
  CANCELLED_RESULT,
  expoImageManipulator,
  expoImagePicker,
  manipulatorContext,
  PICKED_URI,
} from "@/dev/libraries/pickers";
import { cropPhoto, pickPhoto } from "./pick-photo";

vi.mock("expo-file-system", () => expoFileSystem);
vi.mock("expo-image-manipulator", () => expoImageManipulator);
vi.mock("expo-image-picker", () => expoImagePicker);

afterEach(() => vi.restoreAllMocks());

test.each(["camera", "gallery"])("a photo from the %s has a URI and a size", async (source) => {
  expect(await pickPhoto(source)).toEqual({ uri: PICKED_URI, width: 6000, height: 8000 });
});

test("a refused permission is reported without opening the camera", async () => {
  vi.spyOn(expoImagePicker, "requestCameraPermissionsAsync").mockResolvedValue(DENIED);
  const launchCamera = vi.spyOn(expoImagePicker, "launchCameraAsync");
  expect(await pickPhoto("camera")).toBe("permission-denied");
  expect(launchCamera).not.toHaveBeenCalled();
});

test("a closed gallery is reported as cancelled", async () => {
  vi.spyOn(expoImagePicker, "launchImageLibraryAsync").mockResolvedValue(CANCELLED_RESULT);
  expect(await pickPhoto("gallery")).toBe("cancelled");
});

test("a device without a camera rejects", async () => {
  vi.spyOn(expoImagePicker, "launchCameraAsync").mockRejectedValue(
    new Error("Camera not available"),
  );
  await expect(pickPhoto("camera")).rejects.toThrow("Camera not available");
});

test("a crop area is converted to pixels", async () => {
  const crop = vi.spyOn(manipulatorContext, "crop");
  await cropPhoto(
    await pickPhoto("gallery"),
    { left: 0.5, right: 1, top: 0, bottom: 0.25 },
    "page.jpg",
  );
  expect(crop).toHaveBeenCalledWith({ originX: 3000, originY: 0, width: 3000, height: 2000 });
});
