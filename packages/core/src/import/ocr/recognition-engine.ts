/** Pixels row by row with no padding: four bytes each in an RGBA image, and one in a grey image. */
export interface RasterImage {
  readonly width: number;
  readonly height: number;
  readonly pixels: Uint8Array;
}

/** A page is scaled down to this many pixels on its longer side, about 200 dpi for A4. */
export const MAX_PAGE_SIDE = 2400;

/** Tesseract's codes for English, Nepali and Hindi. */
export const RECOGNITION_LANGUAGES = ["eng", "nep", "hin"] as const;
export type RecognitionLanguage = (typeof RECOGNITION_LANGUAGES)[number];

export interface RecognizedWord {
  readonly text: string;
  /** Pixel columns of the line image. */
  readonly left: number;
  readonly right: number;
  /** From 0 to 100. */
  readonly confidence: number;
}

export interface LineRecognizer {
  /**
   * Reads one line of dark text on white from a grey `image`. An empty `allowedCharacters` allows
   * all. Resolves with no words for a language that the platform lacks.
   */
  readonly recognizeLine: (
    image: RasterImage,
    language: RecognitionLanguage,
    allowedCharacters: string,
  ) => Promise<RecognizedWord[]>;
  readonly close: () => Promise<void>;
}

/** The platform's part of text recognition. Its images are RGBA, upright and opaque. */
export interface RecognitionEngine {
  readonly decodeImage: (bytes: Uint8Array) => Promise<RasterImage>;
  /** `pageNumber` starts at 1. */
  readonly renderPdfPage: (bytes: Uint8Array, pageNumber: number) => Promise<RasterImage>;
  readonly openRecognizer: () => LineRecognizer;
}
