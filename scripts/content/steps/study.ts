import type { ContentStep } from "../content-step";
import biblicaBookIntros from "../sources/biblica-book-intros.json";
import biblicaKeyTerms from "../sources/biblica-key-terms.json";
import biblicaStudyNotes from "../sources/biblica-study-notes.json";
import openBibleCrossReferences from "../sources/openbible-cross-references.json";
import openBibleTopics from "../sources/openbible-topics.json";
import tyndaleBookSummaries from "../sources/tyndale-book-summaries.json";
import tyndaleStudyNotes from "../sources/tyndale-study-notes.json";
import { buildBookGuides } from "../study/build-book-guides";
import { buildCrossReferences } from "../study/build-cross-references";
import { buildAquiferNotes, buildHenryNotes, buildKeyTerms } from "../study/build-notes";
import { buildTopics } from "../study/build-topics";
import { PUBLIC_DOMAIN_DIRECTORY, readWork } from "../study/public-domain-works";

export const step: ContentStep = {
  inputPaths: [
    PUBLIC_DOMAIN_DIRECTORY,
    "scripts/content/study",
    "packages/core/src/study/study-files.ts",
  ],
  pinnedSources: [
    openBibleCrossReferences,
    openBibleTopics,
    tyndaleStudyNotes,
    tyndaleBookSummaries,
    biblicaStudyNotes,
    biblicaBookIntros,
    biblicaKeyTerms,
  ],
  buildOutput: async () => {
    const henry = readWork("henry");
    const nave = readWork("nave");
    buildHenryNotes(henry);
    buildAquiferNotes("tyndale", tyndaleStudyNotes);
    buildAquiferNotes("biblica", biblicaStudyNotes);
    buildKeyTerms(biblicaKeyTerms);
    buildBookGuides(henry);
    buildCrossReferences(nave);
    buildTopics(nave);
  },
};
