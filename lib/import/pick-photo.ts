import { MAX_PAGE_SIDE } from "@worship/core/import/ocr/recognition-engine";
import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from "expo-image-manipulator";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import type { PickedFile } from "../device/pick-files";
import { readPickedUri } from "../device/read-picked-uri";

export interface Photo {
  readonly uri: string;
  readonly width: number;
  readonly height: number;
}

/** Each edge as a fraction of the photo's width or height. */
export type CropArea = Readonly<Record<"left" | "right" | "top" | "bottom", number>>;

const JPEG_QUALITY = 0.92;

async function renderPhoto(context: ImageManipulatorContext): Promise<Photo> {
  const image = await context.renderAsync();
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    image.release();
    context.release();
  }
}

export async function pickPhoto(
  source: "camera" | "gallery",
): Promise<Photo | "cancelled" | "permission-denied"> {
  if (source === "camera" && !(await requestCameraPermissionsAsync()).granted)
    return "permission-denied";
  const launchPicker = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
  const asset = (await launchPicker({ mediaTypes: ["images"] })).assets?.[0];
  // Rendering applies the EXIF rotation, so that the size matches the pixels that a crop addresses.
  return asset ? renderPhoto(ImageManipulator.manipulate(asset.uri)) : "cancelled";
}

export function rotatePhoto({ uri }: Photo): Promise<Photo> {
  return renderPhoto(ImageManipulator.manipulate(uri).rotate(90));
}

/** Crops `photo` to `area`, scales it down to MAX_PAGE_SIDE and returns it as the JPEG file `name`. */
export async function cropPhoto(photo: Photo, area: CropArea, name: string): Promise<PickedFile> {
  const originX = Math.floor(area.left * photo.width);
  const originY = Math.floor(area.top * photo.height);
  const width = Math.ceil(area.right * photo.width) - originX;
  const height = Math.ceil(area.bottom * photo.height) - originY;
  const scale = MAX_PAGE_SIDE / Math.max(width, height);
  const context = ImageManipulator.manipulate(photo.uri).crop({ originX, originY, width, height });
  const { uri } = await renderPhoto(
    scale < 1 ? context.resize({ width: Math.round(width * scale) }) : context,
  );
  return {
    name,
    byteCount: null,
    readBytes: () => readPickedUri(uri),
  };
}
