import { readPassage } from "../../bible/passage";
import { doReferencesOverlap, formatReference, type Reference } from "../../bible/reference";
import { getLyricLines } from "../../chart/chart-content";
import { parseChart } from "../../chart/parse-chart";
import { createTextBlock } from "../answer";
import { splitReferenceList, type Theme } from "../knowledge";
import { isFunctionWord } from "../language/function-words";
import { rankMatches } from "../language/lexicon";
import { type Token, tokenize } from "../language/tokens";
import { extractSongCriteria } from "../music/song-criteria";
import { findSongsWithTerm, scoreSongsByThemes } from "../music/theme-scores";
import { sortByScore } from "../sort-by-score";
import type { Request } from "../request";
import { type LibrarySong, listSetlistSongs } from "../user-data";
import { decodeReferences, getEnglishBible, linkPassages, listPassages } from "./scripture-blocks";
import type { Skill } from "./skill";
import { createSongEntry, listSongs } from "./song-blocks";
import { findWording, WORDING_QUALITY } from "./find-wording";

const MAX_SONG_COUNT = 5;
const MAX_READ_VERSES = 25;
const MAX_THEME_COUNT = 4;
const MAX_SEARCHED_LINES = 3;
const LINK_SCORES = { overlap: 300, sameChapter: 60, minimum: 8 };

function findThemesInText({ sources }: Request, tokens: readonly Token[]): Theme[] {
  return rankMatches(sources.findThemes(tokens, () => true)).map(({ value }) => value);
}

/** Returns a function that gives a song's own linked verses, else those of the hymn with its title. */
async function loadLinkReader({
  sources,
  userData,
}: Request): Promise<(song: LibrarySong) => readonly Reference[]> {
  const hymnReferences = await sources.loadHymnReferences();
  const foldedTitles = new Map(
    userData.songIndex.documents.map(({ songId, title }) => [songId, title]),
  );
  return ({ linkedReferences, id }) =>
    linkedReferences.length > 0
      ? linkedReferences
      : (hymnReferences.get(foldedTitles.get(id) ?? "") ?? []);
}

/** Scores songs by the themes and the rare words that they share with `passage`. */
async function scoreSongsByWording(
  request: Request,
  passage: Reference,
): Promise<Map<string, number>> {
  const { sources, userData } = request;
  const verses = await readPassage(getEnglishBible(request), passage);
  const tokens = tokenize(
    verses
      .slice(0, MAX_READ_VERSES)
      .map(({ text }) => text)
      .join(" "),
  );
  const citingThemes = sources.themes.filter(({ references }) =>
    decodeReferences(splitReferenceList(references)).some((reference) =>
      doReferencesOverlap(reference, passage),
    ),
  );
  const namedThemes = findThemesInText(request, tokens);
  const themes = sortByScore(
    [...new Set([...namedThemes, ...citingThemes])],
    (theme) => 2 * Number(citingThemes.includes(theme)) + Number(namedThemes.includes(theme)),
  );

  const scores = new Map<string, number>();
  const addScores = (songScores: ReadonlyMap<string, number>, factor: number): void =>
    songScores.forEach((score, songId) =>
      scores.set(songId, (scores.get(songId) ?? 0) + score * factor),
    );
  themes
    .slice(0, MAX_THEME_COUNT)
    .forEach((theme, rank) => addScores(scoreSongsByThemes([theme], userData), 1 / (1 + rank)));
  for (const term of new Set(
    tokens.filter((token) => !isFunctionWord(token)).map((token) => token.term),
  )) {
    const weights = findSongsWithTerm(userData.songIndex, term);
    addScores(weights, 2 / weights.size);
  }
  return scores;
}

/** Returns a score by song id for the songs that are linked to `passage` or share its themes. */
export async function scoreSongsForPassage(
  request: Request,
  passage: Reference,
): Promise<Map<string, number>> {
  const [scores, getLinks] = await Promise.all([
    scoreSongsByWording(request, passage),
    loadLinkReader(request),
  ]);
  for (const song of request.userData.songsById.values()) {
    const links = getLinks(song).filter(
      ({ book, chapter }) => book === passage.book && chapter === passage.chapter,
    );
    if (links.length === 0) continue;
    const isLinked = links.some((link) => doReferencesOverlap(link, passage));
    scores.set(
      song.id,
      (scores.get(song.id) ?? 0) + (isLinked ? LINK_SCORES.overlap : LINK_SCORES.sameChapter),
    );
  }
  return new Map([...scores].filter(([, score]) => score >= LINK_SCORES.minimum));
}

export const findSongsForPassage: Skill = {
  name: "findSongsForPassage",
  canAnswer: ({ passage }) => passage !== null,
  scoreRequest: ({ hasConcept, passageOrigin, songMentions, themes, chords, contentTokens }) => {
    if (!passageOrigin || !hasConcept("song") || songMentions.length > 0) return 0;
    if (passageOrigin === "citation")
      return hasConcept("explain", "summary", "background") ? 70 : 87;
    const hasOwnCriteria =
      themes.length + chords.length > 0 || (hasConcept("locate") && contentTokens.length > 0);
    return hasOwnCriteria || (passageOrigin === "subject" && contentTokens.length > 3) ? 45 : 81;
  },
  answerRequest: async (request) => {
    const passage = request.passage!;
    const scores = await scoreSongsForPassage(request, passage);
    const { isAllowed } = extractSongCriteria(request);
    const matches = [...request.userData.songsById.values()].filter(
      (song) => scores.has(song.id) && isAllowed(song),
    );
    const entries = sortByScore(matches, ({ id }) => scores.get(id)!)
      .slice(0, request.quantities.songCount ?? MAX_SONG_COUNT)
      .map((song) => createSongEntry(song));
    const reference = formatReference(passage, request.language);
    const heading = request.formatPhrase("songsForPassage", { reference });
    return listSongs(request, heading, entries, linkPassages([passage]));
  },
};

async function findEchoedVerses(request: Request, lines: readonly string[]): Promise<Reference[]> {
  const references: Reference[] = [];
  for (const line of lines
    .flatMap((text) => text.split(/[,;!?]/))
    .filter((text) => tokenize(text).length > 3)
    .slice(0, MAX_SEARCHED_LINES)) {
    const match = await findWording(request, line);
    if (match.quality === WORDING_QUALITY.phrase) references.push(match.references[0]!);
  }
  return references;
}

export const findPassagesForSong: Skill = {
  name: "findPassagesForSong",
  canAnswer: ({ song }) => song !== null,
  scoreRequest: ({ song, songMentions, hasConcept, themes, passageOrigin, contentTokens }) => {
    if (!song || hasConcept("chord", "capo", "key")) return 0;
    const isNamed = songMentions.length > 0;
    if (!hasConcept("bible", "source", "read"))
      return hasConcept("explain", "background", "about") && passageOrigin !== "citation"
        ? hasConcept("this") && contentTokens.length === 0
          ? 60
          : 41
        : 0;
    if (isNamed || hasConcept("song", "source")) return 82;
    return themes.length > 0 || contentTokens.length > 2 || passageOrigin === "citation" ? 42 : 75;
  },
  answerRequest: async (request) => {
    const { formatPhrase, userData } = request;
    const song = request.song!;
    const { title } = song;
    const linked = (await loadLinkReader(request))(song);
    const lines = getLyricLines(parseChart(await userData.readSongBody(song.id)));
    const themes = [song.tags.join(". "), title, lines.join(". ")].flatMap((text) =>
      findThemesInText(request, tokenize(text)),
    );
    const themeReferences = [...new Set(themes)]
      .slice(0, 2)
      .flatMap((theme) => decodeReferences(splitReferenceList(theme.references).slice(0, 6)));
    const similar = [
      ...(linked.length > 0 ? [] : await findEchoedVerses(request, lines)),
      ...themeReferences,
    ];
    if (linked.length + similar.length === 0)
      return [createTextBlock(formatPhrase("noSongPassages", { title }))];
    if (linked.length === 0)
      return [
        createTextBlock(formatPhrase("songThemePassages", { title })),
        ...(await listPassages(request, similar)),
      ];
    return [
      createTextBlock(formatPhrase("songPassages", { title })),
      ...(await listPassages(request, [...linked, ...similar], Math.min(3, linked.length))),
    ];
  },
};

export const findPassagesForSet: Skill = {
  name: "findPassagesForSet",
  scoreRequest: ({ setlist, song, passage, hasConcept, contentTokens }) =>
    setlist &&
    !song &&
    !passage &&
    hasConcept("bible") &&
    !hasConcept("how") &&
    contentTokens.length === 0
      ? 76
      : 0,
  answerRequest: async (request) => {
    const setlist = request.setlist!;
    const getLinks = await loadLinkReader(request);
    const references = listSetlistSongs(setlist, request.userData).flatMap((song) =>
      getLinks(song).slice(0, 1),
    );
    const phrase = references.length > 0 ? "setPassages" : "noSongPassages";
    return [
      createTextBlock(request.formatPhrase(phrase, { title: setlist.name })),
      ...(await listPassages(request, references)),
    ];
  },
};
