// The one entry of the import code, which the app loads on first use.
export { deviceReaders } from "./device-readers";
export { processQueue } from "./process-queue";
export { queueSources } from "./queue-sources";
export { correctDrafts, saveDrafts, saveReviewedDraft } from "./save-drafts";
