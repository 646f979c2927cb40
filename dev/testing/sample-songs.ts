import { createKey, formatKey } from "@worship/core/music/key";
import { EMPTY_SONG_FIELDS, type Song } from "@worship/core/songs/song";
import { createRandom, pickRandom } from "./seeded-random";

const ENGLISH_WORDS =
  `grace mercy holy glory praise faithful shepherd river mountain morning light king lamb cross
  heart soul sing forever wonder peace hope love name spirit heaven mighty refuge rock fountain
  saviour rise above shine through every nation your our the of in and my you are will`.split(
    /\s+/,
  );
const NEPALI_WORDS = `धन्यवाद येशू प्रभु महिमा स्तुति आराधना प्रेम अनुग्रह शान्ति जीवन मेरो हाम्रो तपाईंको
  पवित्र आत्मा राजा ज्योति आशिष् मुक्ति क्रूस गाउँछु सधैँ महान् नाम स्वर्ग हृदय`.split(/\s+/);
const SYLLABLES =
  "ba be da di ka ko la li ma mo na ne ra ri sa so ta tu va ye el on ar im us ia".split(" ");
const TAGS = ["praise", "worship", "communion", "christmas", "easter", "offering", "youth"];

/** Semitones above the tonic and mode of the I, IV, V, vi and ii chords. */
const COMMON_CHORDS = [
  [0, false],
  [5, false],
  [7, false],
  [9, true],
  [2, true],
] as const;
const SECTION_HEADINGS = ["Verse 1", "Chorus", "Verse 2", "Verse 3", "Bridge"];

/** Returns a valid song with `fields` replacing the defaults. */
export function createTestSong(fields: Partial<Song> = {}): Song {
  const timestamp = "2027-01-01T00:00:00.000Z";
  return {
    ...EMPTY_SONG_FIELDS,
    id: "song-1",
    title: "Amazing Grace",
    key: "G",
    body: "A[G]mazing grace, how [C]sweet the [G]sound",
    source: "manual",
    createdAt: timestamp,
    updatedAt: timestamp,
    ...fields,
  };
}

function generateSong(index: number, random: () => number): Song {
  const isNepali = index % 3 === 0;
  const tonic = Math.floor(random() * 12);
  // One word in eight is invented, which gives a large library a realistically large vocabulary.
  const generateWord = (): string =>
    random() < 0.125
      ? [0, 1, 2].map(() => pickRandom(SYLLABLES, random)).join("")
      : pickRandom(isNepali ? NEPALI_WORDS : ENGLISH_WORDS, random);
  const generatePhrase = (): string => {
    const [offset, isMinor] = pickRandom(COMMON_CHORDS, random);
    return `[${formatKey(createKey(tonic + offset, isMinor))}]${generateWord()} ${generateWord()}`;
  };
  const generateLine = (): string => Array.from({ length: 3 }, generatePhrase).join(" ");
  return createTestSong({
    id: `generated-${index}`,
    title: Array.from({ length: 3 }, generateWord).join(" "),
    key: formatKey(createKey(tonic, false)),
    tempo: 60 + Math.floor(random() * 80),
    language: isNepali ? "ne" : "en",
    hymnNumber: isNepali ? `Bhajan ${index / 3 + 1}` : null,
    tags: [pickRandom(TAGS, random)],
    body: SECTION_HEADINGS.map((heading) =>
      [`{comment: ${heading}}`, ...Array.from({ length: 4 }, generateLine)].join("\n"),
    ).join("\n\n"),
  });
}

/** Returns `songCount` songs of 20 lines each, a third of them in Nepali. */
export function generateSongs(songCount: number, seed: number = 1): Song[] {
  const random = createRandom(seed);
  return Array.from({ length: songCount }, (_, index) => generateSong(index, random));
}
