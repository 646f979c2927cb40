import {
  convertToMode,
  formatKey,
  getKeyDistance,
  type MusicalKey,
  parseKey,
  transposeKey,
} from "../music/key";
import type { Chart, ChartLine, ChartSection, ChartSegment, Directive } from "./chart";
import { type ChartKeys, type KeySettings, resolveChartKeys } from "./chart-keys";
import {
  type ChartViewMode,
  type ChordRenderer,
  getChordRenderer,
  type RenderedChord,
} from "./chord-renderer";
import { resolveRepeats } from "./section-order";

export interface ArrangementSettings extends KeySettings {
  readonly view?: ChartViewMode;
}

export type ArrangedSegment = ChartSegment & RenderedChord;

export type ArrangedLine =
  | Exclude<ChartLine, { type: "lyric" }>
  | { readonly type: "lyric"; readonly segments: readonly ArrangedSegment[] };

export interface ArrangedSection extends ChartSection {
  readonly lines: readonly ArrangedLine[];
}

/** A chart as one musician reads it. `sections` has the same indexes as the chart's. */
export interface Arrangement {
  readonly keys: ChartKeys | null;
  readonly view: ChartViewMode;
  readonly sections: readonly ArrangedSection[];
}

/** The key in effect at one line of the chart. */
interface KeyContext {
  /** The key of the chords as typed, changed by `{key}`. */
  readonly writtenKey: MusicalKey;
  /** Semitones added by `{transpose}` directives inside the song. */
  readonly offsetSemis: number;
}

interface ArrangerState {
  readonly firstWrittenKey: MusicalKey;
  readonly firstTargetKey: MusicalKey;
  readonly view: ChartViewMode;
  context: KeyContext;
}

/** Used as both source and target when a chart has no key, which leaves its text unchanged. */
const NEUTRAL_KEY: MusicalKey = { tonic: "C", isMinor: false };

function getTargetKey({ firstWrittenKey, firstTargetKey, context }: ArrangerState): MusicalKey {
  const { writtenKey, offsetSemis } = context;
  if (offsetSemis === 0 && formatKey(writtenKey) === formatKey(firstWrittenKey))
    return firstTargetKey;
  return transposeKey(writtenKey, getKeyDistance(firstWrittenKey, firstTargetKey) + offsetSemis);
}

/** Returns the context after `directive`, or null when the directive is not a key change. */
function applyKeyChange(context: KeyContext, { name, value }: Directive): KeyContext | null {
  if (name === "transpose") {
    const semitones = parseInt(value, 10);
    return {
      ...context,
      offsetSemis: Number.isSafeInteger(semitones) ? context.offsetSemis + semitones : 0,
    };
  }
  const writtenKey = name === "key" ? parseKey(value) : null;
  return writtenKey && { ...context, writtenKey };
}

function renderLine(
  line: ChartLine,
  sectionKind: string,
  renderChord: ChordRenderer,
): ArrangedLine {
  if (line.type === "lyric") {
    const segments = line.segments.map(({ chord: chordText, lyric }) => {
      const { chord, symbol } = renderChord(chordText);
      return { chord, symbol, lyric };
    });
    return { type: "lyric", segments };
  }
  if (line.type === "literal" && sectionKind === "grid") {
    return { type: "literal", text: line.text.replace(/\S+/g, (cell) => renderChord(cell).chord) };
  }
  if (line.type === "comment") {
    return {
      type: "comment",
      text: line.text.replace(
        /\[([^[\]]+)\]/g,
        (_, chordText: string) => `[${renderChord(chordText).chord}]`,
      ),
    };
  }
  return line;
}

/** Renders a section's lines and advances `state.context` past its key changes. */
function arrangeLines(section: ChartSection, state: ArrangerState): ArrangedLine[] {
  let renderChord = getChordRenderer(state.context.writtenKey, getTargetKey(state), state.view);
  return section.lines.map((line) => {
    const nextContext = line.type === "directive" && applyKeyChange(state.context, line);
    if (!nextContext) return renderLine(line, section.kind, renderChord);
    state.context = nextContext;
    const targetKey = getTargetKey(state);
    renderChord = getChordRenderer(nextContext.writtenKey, targetKey, state.view);
    return { type: "directive", name: "key", value: formatKey(targetKey) };
  });
}

/** Renders a repeated section in the key in effect at the repeat, not at its first occurrence. */
function arrangeRepeat(
  source: ChartSection,
  sourceContext: KeyContext,
  state: ArrangerState,
): ArrangedLine[] {
  const { writtenKey } = sourceContext;
  const modulationSemis = getKeyDistance(
    writtenKey,
    convertToMode(state.context.writtenKey, writtenKey.isMinor),
  );
  const context = { writtenKey, offsetSemis: state.context.offsetSemis + modulationSemis };
  return arrangeLines(source, { ...state, context });
}

/** Transposes a chart, applies the view and expands repeats. Only the standard view uses the capo. */
export function arrangeChart(chart: Chart, settings: ArrangementSettings): Arrangement {
  const keys = resolveChartKeys(chart, settings);
  const view = settings.view ?? "standard";
  const firstWrittenKey = keys?.written ?? NEUTRAL_KEY;
  const firstTargetKey = (view === "standard" ? keys?.shapes : keys?.sounding) ?? NEUTRAL_KEY;
  const state: ArrangerState = {
    firstWrittenKey,
    firstTargetKey,
    view,
    context: { writtenKey: firstWrittenKey, offsetSemis: 0 },
  };

  const sourceIndexes = resolveRepeats(chart.sections);
  const startContexts: KeyContext[] = [];
  const sections = chart.sections.map((section, index) => {
    startContexts.push(state.context);
    const sourceIndex = sourceIndexes[index]!;
    const ownLines = arrangeLines(section, state);
    const repeatedLines =
      sourceIndex === index
        ? []
        : arrangeRepeat(chart.sections[sourceIndex]!, startContexts[sourceIndex]!, state);
    return { kind: section.kind, label: section.label, lines: ownLines.concat(repeatedLines) };
  });
  return { keys, view, sections };
}
