import type * as DocumentPicker from "expo-document-picker";
import type * as Manipulator from "expo-image-manipulator";
import type * as ImagePicker from "expo-image-picker";
import { GRANTED } from "./permissions";
import { createStandIn } from "./stand-in";

/** The URI of the cached copy that each picker returns. */
export const PICKED_URI = "file:///cache/picked";

export const CANCELLED_RESULT = {
  canceled: true,
  assets: null,
} satisfies DocumentPicker.DocumentPickerResult & ImagePicker.ImagePickerResult;

const PHOTO = { uri: PICKED_URI, width: 6000, height: 8000 };

export const expoDocumentPicker = createStandIn<typeof DocumentPicker>({
  getDocumentAsync: async () => ({
    canceled: false,
    assets: [{ name: "Welcome.mov", uri: PICKED_URI, lastModified: 0 }],
  }),
});

export const expoImagePicker = createStandIn<typeof ImagePicker>({
  requestCameraPermissionsAsync: async () => GRANTED,
  launchCameraAsync: async () => ({ canceled: false, assets: [PHOTO] }),
  launchImageLibraryAsync: async () => ({ canceled: false, assets: [PHOTO] }),
});

export const manipulatorContext: Manipulator.ImageManipulatorContext = createStandIn({
  crop: () => manipulatorContext,
  resize: () => manipulatorContext,
  renderAsync: async () =>
    createStandIn<Manipulator.ImageRef>({ saveAsync: async () => PHOTO, release() {} }),
  release() {},
});

export const expoImageManipulator = createStandIn<typeof Manipulator>({
  ImageManipulator: createStandIn<typeof Manipulator.ImageManipulator>({
    manipulate: () => manipulatorContext,
  }),
  SaveFormat: createStandIn<typeof Manipulator.SaveFormat>({ JPEG: "jpeg" }),
});
