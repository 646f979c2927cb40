const lightColors = {
  page: "#F5F2EC",
  card: "#FFFFFF",
  panel: "#FDFBF7",
  inset: "#EDE8DC",
  tonal: "#E3DDD2",
  chip: "#EFE3C2",
  divider: "#DDD8CE",
  outline: "#857966",
  textStrong: "#1A160F",
  text: "#2C2416",
  textMuted: "#6B5E4B",
  primary: "#5C4F3A",
  onPrimary: "#FFFFFF",
  /** Gold that is dark enough for text: chords, links and selected labels. */
  accent: "#785A24",
  /** Gold for ornament only. */
  gold: "#C9A96E",
  selection: "#2C2416",
  onSelection: "#F5E9D6",
  fab: "#EDE5D8",
  onFab: "#2C2416",
  error: "#B3261E",
  success: "#27672B",
  wordsOfJesus: "#C41E1E",
  snackbar: "#322F35",
  onSnackbar: "#F5EFF7",
  whiteKey: "#FFFFFF",
  blackKey: "#2C2416",
  pressed: "rgba(92, 79, 58, 0.14)",
  scrim: "rgba(44, 36, 22, 0.35)",
};

export type ColorRole = keyof typeof lightColors;
export type ThemeColors = Readonly<Record<ColorRole, string>>;

const darkColors: ThemeColors = {
  page: "#332E28",
  card: "#3D3830",
  panel: "#2A2420",
  inset: "#484038",
  tonal: "#484038",
  chip: "#4C3F2A",
  divider: "#5A4F42",
  outline: "#998C7A",
  textStrong: "#F5E9D6",
  text: "#E8DDD0",
  textMuted: "#BAAE9D",
  primary: "#C9A96E",
  onPrimary: "#1C1B1F",
  accent: "#D4B67E",
  gold: "#C9A96E",
  selection: "#C9A96E",
  onSelection: "#2A2420",
  fab: "#6B5540",
  onFab: "#F5E9D6",
  error: "#F2B8B5",
  success: "#81C784",
  wordsOfJesus: "#E8A0A0",
  snackbar: "#1C1916",
  onSnackbar: "#F5EFF7",
  whiteKey: "#E8DDD0",
  blackKey: "#1A160F",
  pressed: "rgba(201, 169, 110, 0.14)",
  scrim: "rgba(0, 0, 0, 0.6)",
};

/** For screens used in a dark room: Performance, the audience display and Lampstand. */
const nightColors: ThemeColors = {
  ...darkColors,
  page: "#0D0B09",
  card: "#1C1814",
  panel: "#14110E",
  inset: "#26211B",
  tonal: "#26211B",
  chip: "#2B2316",
  divider: "#352E25",
  text: "#E0D4C4",
  textMuted: "#A89A82",
  snackbar: "#322F35",
};

/** The tuner's whole screen while a note is locked. */
const inTuneColors: ThemeColors = {
  ...darkColors,
  page: "#137333",
  card: "#0C5424",
  panel: "#0C5424",
  inset: "#0C5424",
  tonal: "#0C5424",
  chip: "#0C5424",
  divider: "#3E9159",
  outline: "#B5E0C0",
  textStrong: "#FFFFFF",
  text: "#FFFFFF",
  textMuted: "#DDF3E2",
  primary: "#FFFFFF",
  onPrimary: "#0C5424",
  accent: "#FFFFFF",
  error: "#FFE8E6",
  success: "#FFFFFF",
  wordsOfJesus: "#FFFFFF",
};

export const THEMES = {
  light: lightColors as ThemeColors,
  dark: darkColors,
  night: nightColors,
  inTune: inTuneColors,
};
export type ThemeName = keyof typeof THEMES;

/** Verse highlights keep the same fills and text colour in every theme. */
export const HIGHLIGHT_TEXT_COLOR = "#2A2420";
export const HIGHLIGHT_COLORS = {
  yellow: { fill: "#F2E5B6", ring: "#D6C48A" },
  blue: { fill: "#D6E7FF", ring: "#9BBCE7" },
  pink: { fill: "#FFD7E6", ring: "#E7A7C0" },
  green: { fill: "#D9F5E2", ring: "#92CAA4" },
  purple: { fill: "#EADCFF", ring: "#B4A0E8" },
} as const;

export const DAILY_VERSE_GRADIENT = ["#6B5540", "#5C4F3A", "#3D3428"] as const;

export const CANDLE_COLORS = {
  backdrop: ["#0D0B09", "#1A1209", "#33210D"],
  glow: "#F0A63C",
  flame: "#F2A93B",
  flameCore: "#FFF3D1",
  wax: "#E8D5B0",
  wick: "#2C2416",
} as const;
