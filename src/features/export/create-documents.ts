import type { I18n } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { formatCitation, type Passage } from "@worship/core/bible/passage";
import { localizeDigits } from "@worship/core/bible/reference";
import {
  arrangeChart,
  type ArrangedLine,
  type Arrangement,
} from "@worship/core/chart/arrange-chart";
import { getDirectiveValue } from "@worship/core/chart/chart-content";
import { parseChart } from "@worship/core/chart/parse-chart";
import type { PrintableLine, PrintablePage } from "@worship/core/export/printable-document";
import { getStartOffsetsSec, getTotalDurationSec } from "@worship/core/sets/set-timing";
import type { Song } from "@worship/core/songs/song";
import { formatDuration } from "@worship/core/text/duration";
import { parseISO } from "date-fns/parseISO";
import { formatClockTime, formatFullDate, formatMinutes } from "@/lib/i18n/format-date";
import type { PlannedItem, ServicePlan } from "@/lib/sets/service-plan";
import { describeKeys } from "@/src/components/chart/describe-keys";
import { translateSectionName } from "@/src/components/chart/translate-section-name";

export interface ArrangedSong {
  readonly song: Song;
  readonly arrangement: Arrangement;
}

type OptionalText = string | null | undefined;

function removeEmpty(texts: readonly OptionalText[]): string[] {
  return texts.flatMap((text) => text || []);
}

function joinDetails(details: readonly OptionalText[]): string {
  return removeEmpty(details).join(" · ");
}

function convertLine(i18n: I18n, line: ArrangedLine): PrintableLine[] {
  if (line.type === "remark") return [];
  if (line.type !== "directive") return [line];
  const keyName = line.value;
  return line.name === "key"
    ? [{ type: "comment", text: i18n._(msg`Key changes to ${keyName}`) }]
    : [];
}

/** Returns the item's song in the service's key, without anyone's personal capo or view. */
export function arrangeItem({ song, keyOverride }: PlannedItem): ArrangedSong | null {
  if (!song) return null;
  const arrangement = arrangeChart(parseChart(song.body), { songKey: song.key, keyOverride });
  return { song, arrangement };
}

export function createChartPage(i18n: I18n, { song, arrangement }: ArrangedSong): PrintablePage {
  const chart = parseChart(song.body);
  const order = getDirectiveValue(chart, "x_order");
  const ccliNumber = getDirectiveValue(chart, "ccli");
  return {
    title: song.title,
    headerLines: removeEmpty([
      song.artist,
      joinDetails([
        arrangement.keys && describeKeys(i18n, arrangement),
        song.tempo ? `${song.tempo} BPM` : null,
        song.timeSig,
        song.hymnNumber,
      ]),
      order && i18n._(msg`Order: ${order}`),
    ]),
    sections: arrangement.sections.map((section) => ({
      name: translateSectionName(i18n, section),
      isChorus: section.kind === "chorus",
      lines: section.lines.flatMap((line) => convertLine(i18n, line)),
    })),
    footerLines: removeEmpty([
      getDirectiveValue(chart, "copyright"),
      ccliNumber && `CCLI Song # ${ccliNumber}`,
    ]),
  };
}

export function createReadingPage(passage: Passage): PrintablePage {
  const { name, notice, lang } = passage.translation;
  const lines = passage.verses.map(({ verse, endVerse, text }) => {
    const verseNumbers = endVerse > verse ? `${verse}-${endVerse}` : verse;
    return { type: "scripture" as const, text: `${localizeDigits(verseNumbers, lang)} ${text}` };
  });
  return {
    title: formatCitation(passage),
    headerLines: [name],
    // A section is never split across sheets, so each verse is its own.
    sections: lines.map((line) => ({ name: "", isChorus: false, lines: [line] })),
    footerLines: removeEmpty([notice]),
  };
}

export function createRunningOrderPage(i18n: I18n, { setlist, items }: ServicePlan): PrintablePage {
  const { name, serviceDate, startTime, notes } = setlist;
  const startOffsetsSec = getStartOffsetsSec(items);
  const sections = items.map((item, index) => {
    const arrangement = arrangeItem(item)?.arrangement;
    const details = joinDetails([
      startTime && formatClockTime(startTime, startOffsetsSec[index]),
      arrangement?.keys && describeKeys(i18n, arrangement),
      item.servingPeople.join(", "),
    ]);
    return {
      name: `${index + 1}. ${item.label} (${formatDuration(item.durationSec)})`,
      isChorus: false,
      lines: removeEmpty([details, item.notes]).map((text) => ({ type: "comment" as const, text })),
    };
  });
  const summary = joinDetails([
    serviceDate && formatFullDate(i18n, parseISO(serviceDate)),
    formatMinutes(i18n, getTotalDurationSec(items)),
  ]);
  return { title: name, headerLines: removeEmpty([summary, notes]), sections, footerLines: [] };
}
