export { readImage } from "./read-image";
export { readPdf } from "./read-pdf";
export { recognitionEngine } from "./recognition-engine";
