import { decodeBytes } from "./bytes";

interface GroupState {
  isHidden: boolean;
  /** How many fallback characters follow each `\u` escape. */
  fallbackLength: number;
  fontNumber: number;
}

interface RtfState {
  group: GroupState;
  readonly encodingByFont: Map<number, string>;
  defaultEncoding: string;
  /** Fallback characters that are still to be skipped. */
  skipCount: number;
}

/** A control word with its number, a hexadecimal byte, a control symbol, a brace, or text. */
const TOKEN_PATTERN =
  /\\([a-zA-Z]{1,32})(-?\d{1,10})? ?|\\'([\da-fA-F]{2})|\\([^])|([{}])|([^\\{}\r\n]+)/g;

// oxfmt-ignore
const HIDDEN_DESTINATIONS = new Set([
  "*", "fonttbl", "colortbl", "stylesheet", "info", "pict", "object", "fldinst", "listtable",
  "header", "headerl", "headerr", "headerf", "footer", "footerl", "footerr", "footerf", "footnote",
]);

// oxfmt-ignore
const CONTROL_TEXTS = new Map(Object.entries({
  par: "\n", line: "\n", sect: "\n", cell: "\n", "\n": "\n", "\r": "\n", page: "\n\f", tab: "\t",
  lquote: "‘", rquote: "’", ldblquote: "“", rdblquote: "”", endash: "–", emdash: "—", bullet: "•",
  emspace: " ", enspace: " ", "~": " ", _: "-", "\\": "\\", "{": "{", "}": "}",
  sdslidemarker: "\n",
}));

/** The app has no decoders for East Asian code pages. */
const SINGLE_BYTE_ENCODING_PATTERN = /^windows-(?:874|125[0-8])$/;

/** Windows code pages by `\fcharset` number. */
// oxfmt-ignore
const CHARSET_CODE_PAGES = new Map([
  [161, 1253], [162, 1254], [163, 1258], [177, 1255], [178, 1256], [186, 1257], [204, 1251],
  [222, 874], [238, 1250], [128, 932], [129, 949], [134, 936], [136, 950],
]);

/** Applies a control word or symbol to `state` and returns the text that it stands for. */
function readControl(state: RtfState, name: string, value: number): string {
  const { group } = state;
  if (name === "u") {
    state.skipCount = group.fallbackLength;
    return String.fromCharCode(value);
  }
  state.skipCount = 0;
  if (HIDDEN_DESTINATIONS.has(name)) group.isHidden = true;
  else if (name === "uc") group.fallbackLength = value;
  else if (name === "f" || name === "deff") group.fontNumber = value;
  else if (name === "ansicpg" && value > 0) state.defaultEncoding = `windows-${value}`;
  else if (name === "fcharset" && CHARSET_CODE_PAGES.has(value))
    state.encodingByFont.set(group.fontNumber, `windows-${CHARSET_CODE_PAGES.get(value)}`);
  return CONTROL_TEXTS.get(name) ?? "";
}

function skipFallback(state: RtfState, text: string): string {
  const remainingText = text.slice(state.skipCount);
  state.skipCount = Math.max(0, state.skipCount - text.length);
  return remainingText;
}

function readHexByte(state: RtfState, hexDigits: string): string {
  if (state.skipCount > 0 || state.group.isHidden) return skipFallback(state, "?");
  const encoding = state.encodingByFont.get(state.group.fontNumber) ?? state.defaultEncoding;
  const byte = parseInt(hexDigits, 16);
  if (byte < 0x80) return String.fromCharCode(byte);
  return SINGLE_BYTE_ENCODING_PATTERN.test(encoding)
    ? decodeBytes(Uint8Array.of(byte), encoding)
    : "\uFFFD";
}

export function isRtf(text: string): boolean {
  return /^\s*\{\\rtf/.test(text);
}

/** Returns the plain text of `rtf`, with a form feed at each page break. Other text is unchanged. */
export function convertRtfToText(rtf: string, defaultEncoding: string = "windows-1252"): string {
  if (!isRtf(rtf)) return rtf;
  const state: RtfState = {
    group: { isHidden: false, fallbackLength: 1, fontNumber: 0 },
    encodingByFont: new Map(),
    defaultEncoding,
    skipCount: 0,
  };
  const outerGroups: GroupState[] = [];
  const pieces: string[] = [];
  let hasFontTable = false;
  for (const [, word, value, hexDigits, symbol, brace, text] of rtf.matchAll(TOKEN_PATTERN)) {
    let piece = "";
    if (brace === "{") {
      outerGroups.push(state.group);
      state.group = { ...state.group };
    } else if (brace === "}") {
      state.group = outerGroups.pop() ?? state.group;
      state.skipCount = 0;
    } else if (hexDigits) {
      piece = readHexByte(state, hexDigits);
    } else if (text) {
      piece = skipFallback(state, text);
    } else {
      // Anything before the font table is part of the header, where some converters leave stray text.
      if (word === "fonttbl" && !hasFontTable) pieces.length = 0;
      hasFontTable ||= word === "fonttbl";
      piece = readControl(state, word ?? symbol!, Number(value ?? 0));
    }
    if (piece && !state.group.isHidden) pieces.push(piece);
  }
  return pieces.join("");
}
