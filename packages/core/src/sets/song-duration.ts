import { getDirectiveValue } from "../chart/chart-content";
import { parseChart } from "../chart/parse-chart";
import { getSungOrder, resolveRepeats } from "../chart/section-order";
import type { SongFields } from "../songs/song";
import { parseDuration } from "../text/duration";
import type { SetItemFields } from "./setlist";

export type SongDuration = Pick<SetItemFields, "durationSec" | "isDurationEstimated">;

const ESTIMATE = {
  defaultTempo: 80,
  beatsPerLine: 12,
  introSec: 30,
  minSec: 120,
  maxSec: 420,
  stepSec: 15,
};

function estimateDurationSec(lineCount: number, tempo: number | null): number {
  const sungSec = (lineCount * ESTIMATE.beatsPerLine * 60) / (tempo ?? ESTIMATE.defaultTempo);
  const roundedSec =
    Math.round((ESTIMATE.introSec + sungSec) / ESTIMATE.stepSec) * ESTIMATE.stepSec;
  return Math.min(ESTIMATE.maxSec, Math.max(ESTIMATE.minSec, roundedSec));
}

/** Returns the `{duration}` directive, else `lastDurationSec`, else an estimate from lines and tempo. */
export function getSongDuration(
  song: Pick<SongFields, "body" | "tempo">,
  lastDurationSec: number | null,
): SongDuration {
  const chart = parseChart(song.body);
  const directive = getDirectiveValue(chart, "duration") ?? "";
  // ChordPro defines a bare number as seconds.
  const statedSec = /^\d{1,4}$/.test(directive) ? Number(directive) : parseDuration(directive);
  const durationSec = statedSec || lastDurationSec;
  if (durationSec) return { durationSec, isDurationEstimated: false };

  const sourceIndexes = resolveRepeats(chart.sections);
  const sungLines = getSungOrder(chart).flatMap(
    (index) => chart.sections[sourceIndexes[index]!]!.lines,
  );
  const lineCount = sungLines.filter(({ type }) => type === "lyric").length;
  return { durationSec: estimateDurationSec(lineCount, song.tempo), isDurationEstimated: true };
}
