import "./pdf-polyfills";
import { MAX_PAGE_SIDE, type RasterImage } from "@worship/core/import/ocr/recognition-engine";
import { renderPageAsImage } from "unpdf";

/** The part of a 2D context that a browser's canvas and Node's have in common. */
interface DrawingContext<Image> {
  fillStyle: unknown;
  imageSmoothingQuality: string;
  fillRect(x: number, y: number, width: number, height: number): void;
  drawImage(image: Image, x: number, y: number, width: number, height: number): void;
  getImageData(x: number, y: number, width: number, height: number): { data: Uint8ClampedArray };
}

/** Returns the RGBA pixels of `image` on white, scaled down to MAX_PAGE_SIDE. */
export function rasterizeImage<Image extends { width: number; height: number }>(
  image: Image,
  createContext: (width: number, height: number) => DrawingContext<NoInfer<Image>>,
): RasterImage {
  const scale = Math.min(1, MAX_PAGE_SIDE / Math.max(image.width, image.height));
  const [width, height] = [Math.ceil(image.width * scale), Math.ceil(image.height * scale)];
  const context = createContext(width, height);
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = "high";
  context.drawImage(image, 0, 0, width, height);
  return { width, height, pixels: new Uint8Array(context.getImageData(0, 0, width, height).data) };
}

/** `options` supplies `canvasImport` under Node. */
export function renderPdfPageAsPng(
  bytes: Uint8Array,
  pageNumber: number,
  options?: Parameters<typeof renderPageAsImage>[2],
): Promise<Uint8Array> {
  const source = { data: new Uint8Array(bytes), verbosity: 0 };
  return renderPageAsImage(source, pageNumber, {
    ...options,
    height: MAX_PAGE_SIDE,
    toDataURL: false,
  });
}
