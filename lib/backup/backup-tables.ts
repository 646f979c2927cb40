/** The tables that hold what the user made, parents before children. */
export const BACKUP_TABLES: readonly string[] = [
  "songs",
  "songPreferences",
  "setlists",
  "setItems",
  "setFileReceipts",
  "annotations",
  "readingPlans",
  "importCorrections",
  "earTrainingResults",
  "flashcards",
  "chats",
  "messages",
  "mixerProfiles",
  "cameras",
  "cameraPresets",
  "keyboardPresets",
  "songKeyboardPresets",
  "cues",
];

/** Unsaved imports of files that the user still has, and Bibles that can be downloaded again. */
export const EXCLUDED_TABLES: readonly string[] = [
  "importFiles",
  "importFileChunks",
  "importJobs",
  "importDrafts",
  "downloadedBibles",
  "downloadedChapters",
];
