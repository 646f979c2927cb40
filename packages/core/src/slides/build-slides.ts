import type { Chart, ChartSection } from "../chart/chart";
import { getDirectiveValue } from "../chart/chart-content";
import { parseChart } from "../chart/parse-chart";
import { hasPlayableLines, resolveRepeats } from "../chart/section-order";
import { findSectionRange, getPerformanceOrder } from "../performance/performance-order";
import type { SongFields } from "../songs/song";
import { preventBreakBeforeDanda } from "../text/devanagari";
import type { Slide } from "./audience-frame";
import { type LinePair, paginateLines } from "./paginate-lines";
import { getSungText } from "./sung-text";

export interface PositionedSlide {
  /** The position from which the slide shows. */
  readonly scrollPos: number;
  /** The first index of the slide's section range: 0 unless the sung order omits its section. */
  readonly rangeStartIndex: number;
  readonly slide: Slide;
}

export interface CreditedText extends LinePair {
  readonly credit: string;
}

type SlideSong = Pick<SongFields, "title" | "artist" | "hymnNumber" | "body">;

function createSectionSlides(
  pages: readonly LinePair[][],
  sectionIndex: number,
  credit: string,
  rangeStartIndex: number = 0,
): PositionedSlide[] {
  return pages.map((page, pageIndex) => ({
    scrollPos: sectionIndex + pageIndex / pages.length,
    rangeStartIndex,
    slide: {
      type: "slide",
      lines: page.map(({ primary }) => preventBreakBeforeDanda(primary)).filter(Boolean),
      secondaryLines: page
        .map(({ secondary }) => preventBreakBeforeDanda(secondary))
        .filter(Boolean),
      credit,
    },
  }));
}

function extractLinePairs(section: ChartSection): LinePair[] {
  const pairs: LinePair[] = [];
  for (const line of section.lines) {
    if (line.type === "lyric") {
      const primary = getSungText(line.segments);
      if (primary) pairs.push({ primary, secondary: "" });
    } else if (line.type === "translation") {
      const { primary = "", secondary = "" } = pairs.pop() ?? {};
      pairs.push({ primary, secondary: `${secondary} ${line.text}`.trim() });
    }
  }
  return pairs;
}

function formatSongCredit(song: SlideSong, chart: Chart): string {
  const ccliNumber = getDirectiveValue(chart, "ccli");
  return [
    song.hymnNumber,
    song.title,
    song.artist,
    getDirectiveValue(chart, "copyright"),
    ccliNumber && `CCLI ${ccliNumber}`,
  ]
    .filter(Boolean)
    .join(" · ");
}

/** Returns a song's slides in scrollPos order. An instrumental section gets one slide without words. */
export function buildSongSlides(song: SlideSong): PositionedSlide[] {
  const chart = parseChart(song.body);
  const credit = formatSongCredit(song, chart);
  const sourceIndexes = resolveRepeats(chart.sections);
  const { sectionIndexes, ranges } = getPerformanceOrder(chart);
  return sectionIndexes.flatMap((chartIndex, index) => {
    const section = chart.sections[sourceIndexes[chartIndex]!]!;
    if (!hasPlayableLines(section)) return [];
    const pages = paginateLines(extractLinePairs(section));
    const { startIndex } = findSectionRange(ranges, index);
    return createSectionSlides(pages.length > 0 ? pages : [[]], index, credit, startIndex);
  });
}

/** Each verse starts a slide, and a long one continues on further slides. */
export function buildVerseSlides(verses: readonly CreditedText[]): PositionedSlide[] {
  return verses.flatMap((verse, index) =>
    createSectionSlides(paginateLines([verse]), index, verse.credit),
  );
}
