import { createLookupKey } from "../../study/study-files";
import { type Answer, type AnswerBlock, createTextBlock, selectBlocks } from "../answer";
import type { GroundedAnswer } from "../answer-prompt";
import { findCitations } from "../language/citations";
import { listCandidateTiers } from "../music/build-set";
import { isWithinTolerance, sumDurations } from "../music/fit-duration";
import { extractSongCriteria, hasPace } from "../music/song-criteria";
import type { Request } from "../request";
import { presentSet } from "../skills/set-skills";
import { createSongEntry } from "../skills/song-blocks";
import type { LibrarySong } from "../user-data";
import { SONG_LIST_PREFIX } from "./model-messages";
import { findLibraryTitles, removeUnknownSongs } from "./remove-unknown-songs";
import { verifyQuotations } from "./verify-quotations";

const SONG_LIST_PATTERN = new RegExp(`^\\W*${SONG_LIST_PREFIX}(.*)$`, "im");
/** The engine's computed blocks, which stay under a model's wording. */
const RETAINED_BLOCK_TYPES: readonly AnswerBlock["type"][] = [
  "songs",
  "plan",
  "chords",
  "drills",
  "outline",
  "link",
];

function isAcceptableSet(request: Request, songs: readonly LibrarySong[]): boolean {
  const { minutes, songCount } = request.quantities;
  const criteria = extractSongCriteria(request);
  const allowedSongs = new Set([
    ...criteria.includedSongs,
    ...listCandidateTiers(criteria, request.userData).at(-1)!,
  ]);
  const [first, last] = [songs[0], songs.at(-1)];
  return (
    first !== undefined &&
    last !== undefined &&
    new Set(songs).size === songs.length &&
    songs.every((song) => allowedSongs.has(song)) &&
    criteria.includedSongs.every((song) => songs.includes(song)) &&
    criteria.languages.every((language) => songs.some((song) => song.language === language)) &&
    first === (criteria.firstSong ?? first) &&
    hasPace(first, criteria.firstPace) &&
    last === (criteria.lastSong ?? last) &&
    hasPace(last, criteria.lastPace) &&
    songs.length === (songCount ?? songs.length) &&
    (minutes === null || isWithinTolerance(sumDurations(songs), minutes * 60))
  );
}

async function verifyProse(
  request: Request,
  prose: string,
  retrieved: Answer,
): Promise<AnswerBlock[]> {
  const retrievedText = selectBlocks(retrieved.blocks, "text")
    .map(({ text }) => text)
    .join("\n");
  const checkedProse = removeUnknownSongs(request, prose, retrievedText);
  const trustedText = [retrievedText, ...findLibraryTitles(request, prose)].join("\n");
  const blocks = await verifyQuotations(request, checkedProse, trustedText);
  if (checkedProse === prose || blocks.length === 0) return blocks;
  return [...blocks, { type: "unverified", label: "", text: request.formatPhrase("removedSong") }];
}

/** Checks a model's text against local data. Null when it offers an unknown song or a set that misses. */
export async function verifyModelText(
  { answer, request }: GroundedAnswer,
  modelText: string,
): Promise<Answer | null> {
  // A lyric translation cites nothing, and its quotation marks belong to the song.
  if (
    answer.skill === "referToCloud" &&
    findCitations(request.prompt + "\n" + modelText).length === 0
  )
    return { ...answer, blocks: [createTextBlock(modelText)] };

  const titleKeys = (SONG_LIST_PATTERN.exec(modelText)?.[1] ?? "")
    .split("|")
    .map(createLookupKey)
    .filter(Boolean);
  const library = titleKeys.length > 0 ? [...request.userData.songsById.values()] : [];
  const songsByTitle = new Map(library.map((song) => [createLookupKey(song.title), song]));
  const songs = titleKeys.flatMap((titleKey) => songsByTitle.get(titleKey) ?? []);
  if (songs.length < titleKeys.length) return null;
  // Prose about songs could name any song, so only the checked list is kept.
  if (answer.skill === "proposeSet")
    return isAcceptableSet(request, songs)
      ? { ...answer, blocks: presentSet(request, songs) }
      : null;
  const songBlocks: AnswerBlock[] =
    songs.length > 0 ? [{ type: "songs", songs: songs.map((song) => createSongEntry(song)) }] : [];
  if (["searchSongs", "suggestNextSong", "findSongsForPassage"].includes(answer.skill))
    return songs.length > 0
      ? { ...answer, blocks: [createTextBlock(request.formatPhrase("foundSongs")), ...songBlocks] }
      : null;

  const blocks = await verifyProse(request, modelText.replace(SONG_LIST_PATTERN, ""), answer);
  const unverifiedLabels = selectBlocks(blocks, "unverified").map(({ label }) => label);
  const retained = answer.blocks.filter((block) =>
    block.type === "unverified"
      ? !unverifiedLabels.includes(block.label)
      : RETAINED_BLOCK_TYPES.includes(block.type) && (block.type !== "songs" || songs.length === 0),
  );
  return blocks.length + songs.length > 0
    ? { ...answer, blocks: [...blocks, ...songBlocks, ...retained] }
    : null;
}
