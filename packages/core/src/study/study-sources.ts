/** The name under which each source is credited wherever its text is shown. */
export const STUDY_SOURCE_NAMES = {
  app: "Worship Music Bible",
  henry: "Matthew Henry’s Concise Commentary",
  nave: "Nave’s Topical Bible",
  tyndale: "Tyndale Open Study Notes",
  aquifer: "Aquifer Open Study Notes",
  biblica: "Biblica Study Notes",
  biblicaDictionary: "Biblica Bible Dictionary",
  openBible: "OpenBible.info",
} as const;

export type StudySource = keyof typeof STUDY_SOURCE_NAMES;

/** Verse notes, passage summaries and commentary, in that order. */
export type NoteSource = Extract<StudySource, "tyndale" | "biblica" | "henry">;

export type TopicSource = Extract<StudySource, "openBible" | "nave">;
