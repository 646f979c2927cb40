import { concatBytes } from "@noble/hashes/utils.js";
import type { SongFields } from "../songs/song";
import { printSong } from "../songs/song-chart";
import { sanitizeFileName } from "../text/file-name";

/** The smallest hash table, since each entry allocates its own and a song is short. */
const DEFLATE_OPTIONS = { mem: 0 } as const;

/** Returns an entry name that is unique in `usedNames`, ignoring case, and records it there. */
function reserveEntryName(title: string, usedNames: Set<string>): string {
  const firstName = sanitizeFileName(`${title}.cho`);
  let name = firstName;
  for (let copyNumber = 2; usedNames.has(name.toLowerCase()); copyNumber++)
    name = firstName.replace(/\.cho$/, ` (${copyNumber}).cho`);
  usedNames.add(name.toLowerCase());
  return name;
}

/** Creates a ZIP of one ChordPro file per song. `loadPage` returns an empty list after the last page. */
export async function createLibraryArchive(
  loadPage: (pageIndex: number) => Promise<readonly SongFields[]>,
): Promise<Uint8Array> {
  const { strToU8, Zip, ZipDeflate } = await import("fflate");
  const pageBuffers: Uint8Array[] = [];
  const chunks: Uint8Array[] = [];
  const usedNames = new Set<string>();
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (
    let songs = await loadPage(0);
    songs.length > 0;
    songs = await loadPage(pageBuffers.length)
  ) {
    for (const song of songs) {
      const entry = new ZipDeflate(reserveEntryName(song.title, usedNames), DEFLATE_OPTIONS);
      archive.add(entry);
      entry.push(strToU8(printSong(song)), true);
    }
    pageBuffers.push(concatBytes(...chunks.splice(0)));
  }
  archive.end();
  return concatBytes(...pageBuffers, ...chunks);
}
