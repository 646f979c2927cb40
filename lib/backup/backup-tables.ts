/** The tables that hold what the user made, parents before children. */
export const BACKUP_TABLES: readonly string[] = [
  "songs",
  "songPreferences",
  "setlists",
  "setItems",
  "annotations",
  "readingPlans",
  "importCorrections",
  "earTrainingResults",
  "chats",
  "messages",
  "mixerProfiles",
  "cues",
];

/** The tables that a backup leaves out, each with its reason. */
export const EXCLUDED_TABLES: Readonly<Record<string, string>> = {
  importJobs: "Drafts of files that the user still has",
};
