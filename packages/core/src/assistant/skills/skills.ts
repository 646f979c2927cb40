import { compareViews, correctSaying, explainLyricTerm } from "./article-skills";
import { calculateCapo } from "./capo-skill";
import { checkChords, showChordDiagrams, transposeProgression } from "./chord-skills";
import { planEarTraining } from "./ear-plan";
import {
  adviseMusician,
  askForPassage,
  defineMusicTerm,
  explainApp,
  greetUser,
  referToCloud,
  suggestPractice,
} from "./help-skills";
import { describeBibleNames } from "./name-skill";
import {
  describeWholeBook,
  explainPassage,
  giveBackground,
  showPassage,
  summarizePassage,
  unresolvedReference,
} from "./passage-skills";
import { suggestReadingPlan } from "./reading-plan";
import { findRelatedPassages } from "./related-passages";
import { proposeSet, rateSetFlow, suggestNextSong } from "./set-skills";
import type { Skill } from "./skill";
import { findPassagesForSong, findSongsForPassage } from "./song-links";
import { describeSong, searchSongs } from "./song-search";
import { calculateTheory } from "./theory-skill";
import { findPassagesByTopic } from "./topic-skills";

export const SKILLS: readonly Skill[] = [
  unresolvedReference,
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
  explainLyricTerm,
  suggestReadingPlan,
  findSongsForPassage,
  findPassagesForSong,
  proposeSet,
  searchSongs,
  describeSong,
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
  askForPassage,
];
