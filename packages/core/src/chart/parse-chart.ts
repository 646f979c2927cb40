import { splitSearchTerms } from "../search/fold-text";
import { splitLines } from "../text/lines";
import type { Chart, ChartLine, ChartSegment, ChartWarning, Directive } from "./chart";
import { getLyricText } from "./chart-content";
import { LITERAL_SECTION_KINDS, METADATA_DIRECTIVES, parseDirective } from "./directives";
import { parseLyricLine } from "./parse-lyric-line";
import { parseSectionHeading, type SectionHeading } from "./section-labels";

interface OpenSection extends SectionHeading {
  readonly lines: ChartLine[];
}

interface ParserState {
  readonly directives: Directive[];
  readonly sections: OpenSection[];
  readonly warnings: ChartWarning[];
  section: OpenSection | null;
  /** Line number of the `start_of_` directive that opened `section`, or 0 for an implicit section. */
  blockLineNumber: number;
  /** Whether a lyric or literal line has been read, which ends the header. */
  hasContent: boolean;
  /** Line number of the latest blank line. */
  blankLineNumber: number;
  /** The first lyric line of each chorus so far, by lower-case label. */
  readonly chorusOpenings: Map<string, readonly ChartSegment[]>;
}

function closeSection(state: ParserState): void {
  const lines = state.section?.lines ?? [];
  if (lines[lines.length - 1]?.type === "blank") lines.pop();
  state.section = null;
  state.blockLineNumber = 0;
}

function openSection(state: ParserState, { kind, label }: SectionHeading): OpenSection {
  closeSection(state);
  const section = { kind, label, lines: [] };
  state.sections.push(section);
  state.section = section;
  return section;
}

function appendLine(state: ParserState, line: ChartLine): void {
  (state.section ?? openSection(state, { kind: "", label: "" })).lines.push(line);
}

/** A heading opens a section, except at the top of an unlabelled block, which it names. */
function readHeading(state: ParserState, heading: SectionHeading): void {
  const { section, blockLineNumber } = state;
  const namesBlock = blockLineNumber > 0 && section?.label === "" && section.lines.length === 0;
  if (namesBlock) state.sections.pop();
  openSection(state, heading);
  state.blockLineNumber = blockLineNumber;
}

function readBlockStart(state: ParserState, { name, value }: Directive, lineNumber: number): void {
  const kind = name.slice("start_of_".length);
  const label = /^\w+=/.test(value) ? (/label="([^"]*)"/.exec(value)?.[1]?.trim() ?? "") : value;
  const { section } = state;
  // "{comment: Chorus}" directly above "{start_of_chorus}" is that block's label.
  const followsHeading =
    state.blockLineNumber === 0 && !label && section?.kind === kind && section.lines.length === 0;
  if (!followsHeading) openSection(state, { kind, label });
  state.blockLineNumber = lineNumber;
}

function readComment(state: ParserState, text: string): void {
  const heading = parseSectionHeading(text);
  if (heading) readHeading(state, heading);
  else if (text) appendLine(state, { type: "comment", text });
}

function readDirective(state: ParserState, directive: Directive, lineNumber: number): void {
  const { name, value } = directive;
  if (/^start_of_./.test(name)) {
    readBlockStart(state, directive, lineNumber);
  } else if (name.startsWith("end_of_")) {
    closeSection(state);
  } else if (name === "comment") {
    readComment(state, value);
  } else if (name === "chorus") {
    openSection(state, { kind: "chorus", label: value });
    closeSection(state);
  } else if (name === "x_translation") {
    appendLine(state, { type: "translation", text: value });
  } else if (!state.hasContent || METADATA_DIRECTIVES.has(name)) {
    state.directives.push(directive);
  } else {
    appendLine(state, { type: "directive", name, value });
  }
}

/** A blank line ends an implicit section. Inside a block, a run of them is kept as one. */
function readBlankLine(state: ParserState, lineNumber: number): void {
  state.blankLineNumber = lineNumber;
  const lines = state.section?.lines;
  if (!lines || lines.length === 0) return;
  if (state.blockLineNumber === 0) closeSection(state);
  else if (lines[lines.length - 1]?.type !== "blank") lines.push({ type: "blank" });
}

function getComparableWords(segments: readonly ChartSegment[]): string {
  return splitSearchTerms(getLyricText(segments)).join("");
}

/** "Chorus", a blank line and then other words means: repeat the chorus, then sing a new stanza. */
function readChorusOpening(
  state: ParserState,
  section: OpenSection,
  segments: readonly ChartSegment[],
  lineNumber: number,
): void {
  const label = section.label.toLowerCase() || "chorus";
  const earlierOpening = state.chorusOpenings.get(label);
  if (!earlierOpening) return void state.chorusOpenings.set(label, segments);
  const isDetachedFromHeading =
    state.blockLineNumber === 0 && state.blankLineNumber === lineNumber - 1;
  if (isDetachedFromHeading && getComparableWords(segments) !== getComparableWords(earlierOpening))
    closeSection(state);
}

function readLyricLine(state: ParserState, text: string, lineNumber: number): void {
  const { segments, warningCode } = parseLyricLine(text);
  const code = text.startsWith("{") && !text.includes("}") ? "unclosed-directive" : warningCode;
  if (code) state.warnings.push({ code, lineNumber });
  const { section } = state;
  if (section?.kind === "chorus" && section.lines.length === 0)
    readChorusOpening(state, section, segments, lineNumber);
  appendLine(state, { type: "lyric", segments });
  state.hasContent = true;
}

function isInLiteralBlock(state: ParserState): boolean {
  return state.section !== null && LITERAL_SECTION_KINDS.has(state.section.kind);
}

function readLine(state: ParserState, text: string, lineNumber: number): void {
  const trimmedText = text.trimStart();
  if (trimmedText === "") return readBlankLine(state, lineNumber);
  const isDirective = trimmedText.startsWith("{") && trimmedText.endsWith("}");
  // One line may hold several directives: "{title: A} {key: G}".
  const contents = isDirective ? trimmedText.slice(1, -1).split(/\} ?\{/) : [];
  if (contents.length > 1)
    return contents.forEach((content) => readLine(state, `{${content}}`, lineNumber));
  const directive = isDirective ? parseDirective(contents[0]!) : null;
  if (isInLiteralBlock(state) && !/^(start|end)_of_./.test(directive?.name ?? "")) {
    state.hasContent = true;
    return appendLine(state, { type: "literal", text });
  }
  if (directive) return readDirective(state, directive, lineNumber);
  if (trimmedText.startsWith("#")) return appendLine(state, { type: "remark", text });
  const heading = parseSectionHeading(trimmedText);
  return heading ? readHeading(state, heading) : readLyricLine(state, text, lineNumber);
}

/** Parses ChordPro in linear time. Never throws: malformed input is kept as text, with a warning. */
export function parseChart(text: string): Chart {
  const state: ParserState = {
    directives: [],
    sections: [],
    warnings: [],
    section: null,
    blockLineNumber: 0,
    hasContent: false,
    blankLineNumber: -1,
    chorusOpenings: new Map(),
  };
  splitLines(text).forEach((line, index) => readLine(state, line.trimEnd(), index + 1));
  if (isInLiteralBlock(state))
    state.warnings.push({ code: "unclosed-block", lineNumber: state.blockLineNumber });
  closeSection(state);
  return { directives: state.directives, sections: state.sections, warnings: state.warnings };
}
