import { mapInTimeSlices } from "../async/time-slicer";
import { findAppFeatures } from "./language/app-features";
import { findConcepts } from "./language/concepts";
import { tokenize } from "./language/tokens";
import type { Sources } from "./sources";

/** Crisis detection has one lexicon for English, and others for Nepali and Hindi. */
const SAMPLE_PROMPTS = ["what is this", "यो के हो"];

/** Compiles the large lookups in time slices, so that the first answer does not wait for them. */
export async function precompileLookups(sources: Sources): Promise<void> {
  const lookups = [
    findConcepts,
    findAppFeatures,
    sources.findThemes,
    sources.findNamedPassages,
    sources.findDoctrines,
    sources.findDoctrinesByTopic,
    sources.findMusicArticles,
    sources.findMusicArticlesByTopic,
    sources.findGlossaryTerms,
    sources.rankHelpTopics,
  ];
  await mapInTimeSlices(lookups, (runLookup) => runLookup([], sources.isKnownWord));
  await mapInTimeSlices(SAMPLE_PROMPTS.map(tokenize), sources.detectCrisis);
}
