import { compareViews, correctSaying, explainLyricTerm } from "./article-skills";
import { calculateCapo } from "./capo-skill";
import { checkChords } from "./chord-check-skill";
import { showChordDiagrams } from "./diagram-skill";
import { planEarTraining } from "./ear-plan";
import { adviseMusician, defineMusicTerm, suggestPractice } from "./advice-skills";
import { acknowledgeUser, askForPassage, greetUser, referToCloud } from "./conversation-skills";
import { countBibleParts } from "./count-skill";
import { rateSetFlow, suggestNextSong } from "./flow-skills";
import { explainApp } from "./help-skills";
import { describeBibleNames } from "./name-skill";
import {
  describeWholeBook,
  explainPassage,
  giveBackground,
  showPassage,
  summarizePassage,
  reportUnresolvedReference,
} from "./passage-skills";
import { suggestReadingPlan } from "./reading-plan";
import { findRelatedPassages } from "./related-passages";
import { proposeSet } from "./set-skills";
import type { Skill } from "./skill";
import { findPassagesForSet, findPassagesForSong, findSongsForPassage } from "./song-links";
import { describeSong, recallSungSongs } from "./song-facts";
import { searchSongs } from "./song-search";
import { findBibleStory } from "./story-skill";
import { calculateTheory } from "./theory-skill";
import { findPassagesByTopic } from "./topic-skills";
import { transposeProgression } from "./transpose-skill";

export const SKILLS: readonly Skill[] = [
  reportUnresolvedReference,
  showPassage,
  explainPassage,
  giveBackground,
  findRelatedPassages,
  summarizePassage,
  describeWholeBook,
  findPassagesByTopic,
  compareViews,
  correctSaying,
  describeBibleNames,
  findBibleStory,
  countBibleParts,
  explainLyricTerm,
  suggestReadingPlan,
  findSongsForPassage,
  findPassagesForSong,
  findPassagesForSet,
  proposeSet,
  searchSongs,
  describeSong,
  recallSungSongs,
  suggestNextSong,
  rateSetFlow,
  calculateTheory,
  calculateCapo,
  transposeProgression,
  checkChords,
  showChordDiagrams,
  planEarTraining,
  adviseMusician,
  suggestPractice,
  defineMusicTerm,
  explainApp,
  referToCloud,
  greetUser,
  acknowledgeUser,
  askForPassage,
];
