import { hashText } from "../crypto/sha256";

/** Hashes what a user can edit in a song, setlist or set item. Stored hashes depend on this encoding. */
export function hashRecordContent(record: object): Promise<string> {
  // A song item's label only mirrors the song's title.
  const isSongItem = "type" in record && record.type === "song";
  // Hashes stored before database version 8 have no `translationId`.
  const hasTranslation = "translationId" in record && record.translationId !== null;
  const ignoredKeys = [
    "createdAt",
    "updatedAt",
    ...(isSongItem ? ["label"] : []),
    ...(hasTranslation ? [] : ["translationId"]),
  ];
  const keys = Object.keys(record).filter((key) => !ignoredKeys.includes(key));
  return hashText(JSON.stringify(record, keys.sort()));
}
