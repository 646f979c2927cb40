import { mapInTimeSlices } from "../../async/time-slicer";
import { parseSectionHeading } from "../../chart/section-labels";
import { splitHymnNumber } from "../cleanup/hymn-number";
import { ImportError, mapRecords } from "../import-errors";
import { findElement, findElements, getNodeText, type XmlElement } from "../parsers/xml";
import { findZipEntry, readZipXml, type ZipArchive } from "../parsers/zip";
import { getFieldText } from "../sheet/page-furniture";
import { readSheetSong } from "../sheet/read-sheet";
import { isTitleCase, parseFieldLine } from "../sheet/sheet-fields";
import { isSongContent } from "../sheet/sheet-lines";
import { getPhrase } from "../sheet/sheet-title";
import type { SongFormat, SourceSong } from "../song-format";

interface Slide {
  /** The text of the title placeholder. */
  readonly heading: string;
  readonly lines: readonly string[];
}

const MAX_TITLE_SLIDE_LINE_COUNT = 3;
const MAX_SLIDE_COUNT = 5000;

/** The presentation lists its slides by relationship id, in an order that file names need not have. */
async function listSlidePaths(archive: ZipArchive): Promise<string[]> {
  const relationships = findElements(
    await readZipXml(archive, "ppt/_rels/presentation.xml.rels"),
    "relationship",
  );
  const targetsById = new Map(
    relationships.map(({ attributes }) => [attributes.id, attributes.target]),
  );
  const paths = findElements(await readZipXml(archive, "ppt/presentation.xml"), "p:sldid")
    .flatMap(({ attributes }) => targetsById.get(attributes["r:id"]) ?? [])
    .map((target) => (target.startsWith("/") ? target.slice(1) : `ppt/${target}`));
  if (paths.length > MAX_SLIDE_COUNT)
    throw new ImportError(
      "too-many-entries",
      `slide count ${paths.length} exceeds ${MAX_SLIDE_COUNT}`,
    );
  return [...new Set(paths)];
}

function readShapeLines(shape: XmlElement): string[] {
  return findElements(shape, "a:p")
    .flatMap((paragraph) =>
      findElements(paragraph, "a:t", "a:br")
        .map((element) => (element.name === "a:br" ? "\n" : getNodeText(element)))
        .join("")
        .split("\n"),
    )
    .filter((line) => line.trim());
}

function readSlide(slide: XmlElement): Slide {
  let heading = "";
  const lines: string[] = [];
  for (const shape of findElements(slide, "p:sp", "a:tbl")) {
    const placeholderType = findElement(shape, "p:ph")?.attributes.type ?? "";
    const shapeLines = /^(?:sldNum|dt)$/.test(placeholderType) ? [] : readShapeLines(shape);
    if (!/^(?:title|ctrTitle)$/.test(placeholderType)) lines.push(...shapeLines);
    else if (shapeLines.length === 1 && !isSongContent(shapeLines[0]!)) heading = shapeLines[0]!;
    else lines.unshift(...shapeLines);
  }
  return lines.length > 0 ? { heading, lines } : { heading: "", lines: [heading].filter(Boolean) };
}

function findNumberLine({ lines }: Slide): string | undefined {
  if (lines.length > MAX_TITLE_SLIDE_LINE_COUNT) return undefined;
  // "Chorus 2" above lyrics is a label, but no song has a tenth chorus.
  return lines.find(
    (line) =>
      /^\D/.test(splitHymnNumber(line.trim(), true)?.hymnNumber ?? "") &&
      (/[\d०-९]{2}/.test(line) || !isSongContent(line)),
  );
}

/** A later slide opens another song when it holds a hymn number, or only a title that the next slide sings. */
function isTitleSlide(slide: Slide, nextSlide: Slide | undefined): boolean {
  if (!nextSlide) return false;
  if (findNumberLine(slide)) return true;
  const [title = "", ...otherLines] = slide.lines;
  return (
    otherLines.length === 0 &&
    nextSlide.lines.length > 1 &&
    isTitleCase(title) &&
    !isTitleCase(nextSlide.lines.join(" ")) &&
    getPhrase(nextSlide.lines.join(" ")).includes(getPhrase(title))
  );
}

/** A first line that every slide repeats is a heading, even in an ordinary text box. */
function extractRunningHeading(slides: Slide[]): Slide[] {
  const heading = slides[0]?.lines[0] ?? "";
  const isRepeated =
    slides.length > 1 &&
    isTitleCase(heading) &&
    slides.every(({ lines }) => lines.length > 1 && lines[0] === heading);
  return isRepeated ? slides.map(({ lines }) => ({ heading, lines: lines.slice(1) })) : slides;
}

/** When every slide ends with a label, that label names the lyrics above it. */
function moveFooterLabels(slides: Slide[]): Slide[] {
  const labels = slides.map(
    ({ lines }) => lines.filter((line) => !parseFieldLine(getFieldText(line))).pop() ?? "",
  );
  if (slides.length < 2 || !labels.every(parseSectionHeading) || new Set(labels).size < 2)
    return slides;
  return slides.map(({ heading, lines }, index) => ({
    heading,
    lines: [labels[index]!, ...lines.filter((line) => line !== labels[index])],
  }));
}

function splitSongs(slides: readonly Slide[]): Slide[][] {
  const songs: Slide[][] = [];
  slides.forEach((slide, index) => {
    const song = songs[songs.length - 1];
    const nextSlide = slides[index + 1];
    const startsNewHeading =
      slide.heading !== "" &&
      slide.heading === nextSlide?.heading &&
      slide.heading !== slides[index - 1]?.heading;
    if (!song || (song.length > 1 && (startsNewHeading || isTitleSlide(slide, nextSlide))))
      songs.push([slide]);
    else song.push(slide);
  });
  return songs;
}

function readSong(slides: readonly Slide[], fileStem: string): SourceSong {
  const firstSlide = slides[0]!;
  const numberLine = findNumberLine(firstSlide);
  const stanzas = slides.map(({ heading, lines }, index) => {
    // A heading that every slide repeats is kept once.
    const isNewHeading =
      heading !== "" &&
      heading !== slides[index - 1]?.heading &&
      (index === 0 || heading !== firstSlide.lines[0]);
    return (isNewHeading ? `${heading}\n${index === 0 ? "\n" : ""}` : "") + lines.join("\n");
  });
  if (!numberLine || slides.length === 1)
    return readSheetSong([stanzas.join("\n\n")], { fileStem });
  const numberedTitle = splitHymnNumber(numberLine.trim(), true)!;
  const otherLines = firstSlide.lines.filter((line) => line !== numberLine);
  const [title, ...notes] = [firstSlide.heading, numberedTitle.title, ...otherLines].filter(
    Boolean,
  );
  const text = [...notes.map((note) => `{${note}}`), ...stanzas.slice(1)].join("\n\n");
  const metadata = { title, x_hymn_number: numberedTitle.hymnNumber };
  return { ...readSheetSong([text], { fileStem, metadata }), sourceText: stanzas.join("\n\n") };
}

/** Each slide is a stanza. */
export const pptxFormat: SongFormat<ZipArchive> = {
  name: "PowerPoint",
  matchesContent: (archive) => findZipEntry(archive, "ppt/presentation.xml") !== undefined,
  readSongs: async (archive, { fileStem }) => {
    const allSlides = await mapInTimeSlices(await listSlidePaths(archive), async (path) =>
      readSlide(await readZipXml(archive, path)),
    );
    const slides = allSlides.filter(({ lines }) => lines.length > 0);
    return mapRecords(splitSongs(moveFooterLabels(extractRunningHeading(slides))), (songSlides) =>
      readSong(songSlides, fileStem),
    );
  },
};
