import "./pdf-polyfills";
import { yieldToEventLoop } from "@worship/core/async/timers";
import { ImportError } from "@worship/core/import/import-errors";
import type { ExtractedText } from "@worship/core/import/import-readers";
import { convertPagesToText, type PageWords } from "@worship/core/import/layout/page-text";
import { type PositionedWord, splitIntoWords } from "@worship/core/import/layout/positioned-word";
import { groupIntoRows } from "@worship/core/import/layout/text-rows";
import type { RecognitionEngine } from "@worship/core/import/ocr/recognition-engine";
import { recognizePage } from "@worship/core/import/ocr/recognize-page";
import { hasBrokenText } from "@worship/core/import/pdf/broken-text";
import {
  assertPageCount,
  MAX_PDF_PAGE_COUNT,
  MAX_SCANNED_PAGE_COUNT,
} from "@worship/core/import/pdf/page-limits";
import { getDocumentProxy } from "unpdf";
import type { PDFDocumentProxy, PDFPageProxy } from "unpdf/pdfjs";

/** A scanned page may carry a few real words, such as its scanner's name. */
const MIN_TEXT_WORD_COUNT = 6;

async function openPdf(bytes: Uint8Array): Promise<PDFDocumentProxy> {
  try {
    // PDF.js detaches the buffer that it is given, and logs warnings unless verbosity is 0.
    return await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  } catch (error) {
    const isLocked = (error as Error).name === "PasswordException";
    throw new ImportError(isLocked ? "password-protected" : "damaged-file", String(error), "PDF");
  }
}

/** Returns a page's horizontal text. Slanted or vertical text is a watermark or a margin note. */
async function extractWords(page: PDFPageProxy): Promise<PositionedWord[]> {
  const viewport = page.getViewport({ scale: 1 });
  const { items, styles } = await page.getTextContent();
  return items.flatMap((item) => {
    if (!("str" in item)) return [];
    const [directionX, directionY, , , x, y] = item.transform;
    const [left, baseline] = viewport.convertToViewportPoint(x, y);
    const [nextX, nextY] = viewport.convertToViewportPoint(x + directionX, y + directionY);
    if (item.height <= 0 || Math.abs(nextY - baseline) > 0.1 * (nextX - left)) return [];
    const run = {
      text: item.str,
      left,
      right: left + item.width,
      baseline,
      fontSize: item.height,
      endsWithSpace: false,
    };
    return splitIntoWords(run, styles[item.fontName]?.fontFamily === "monospace");
  });
}

async function extractPages(bytes: Uint8Array, signal?: AbortSignal): Promise<PageWords[]> {
  const pdf = await openPdf(bytes);
  try {
    assertPageCount(pdf.numPages, MAX_PDF_PAGE_COUNT);
    const pages: PageWords[] = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages && !signal?.aborted; pageNumber++) {
      pages.push({ words: await extractWords(await pdf.getPage(pageNumber)), isRecognized: false });
      await yieldToEventLoop();
    }
    return pages;
  } finally {
    await pdf.loadingTask.destroy();
  }
}

function isBrokenPage({ words }: PageWords): boolean {
  return hasBrokenText(groupIntoRows(words).flatMap(({ text }) => text.split(" ")));
}

/** Reads a PDF's text. Scanned pages, and pages whose text is broken, go through recognition. */
export async function readPdf(
  engine: RecognitionEngine,
  bytes: Uint8Array,
  signal?: AbortSignal,
): Promise<ExtractedText> {
  const pages = await extractPages(bytes, signal);
  const unreadPages = [...pages.entries()].filter(
    ([, page]) => page.words.length < MIN_TEXT_WORD_COUNT || isBrokenPage(page),
  );
  assertPageCount(unreadPages.length, MAX_SCANNED_PAGE_COUNT);
  const recognizer = engine.openRecognizer();
  try {
    for (const [index, page] of unreadPages) {
      if (signal?.aborted) break;
      const words = await recognizePage(
        await engine.renderPdfPage(bytes, index + 1),
        recognizer,
        signal,
      );
      if (isBrokenPage(page) && words.length === 0)
        throw new ImportError(
          "recognition-unavailable",
          `page ${index + 1} has broken text and no recognised words`,
        );
      if (isBrokenPage(page) || words.length >= MIN_TEXT_WORD_COUNT)
        pages[index] = { words, isRecognized: true };
    }
  } finally {
    await recognizer.close();
  }
  return convertPagesToText(pages);
}
