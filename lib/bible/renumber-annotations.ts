import { STANDARD_NUMBERING_ID } from "@worship/core/bible/annotations";
import type { Bible } from "@worship/core/bible/bible";
import type { BookCode } from "@worship/core/bible/books";
import { convertToStandardCode } from "@worship/core/bible/numbering/standard-code";
import type { Database } from "../storage/database";
import { listAnnotations } from "./annotation-repository";

/**
 * Rewrites the annotations of `book` that are stored under the printed numbers of `bible`, so that
 * they stay on the same words. A migration cannot do this, because the text may be online.
 */
export async function renumberAnnotations(
  database: Database,
  bible: Bible,
  book: BookCode,
): Promise<void> {
  if (!bible.findStandardVerse) return;
  const changes: { id: string; ref: string }[] = [];
  for (const { id, translationId, ref } of await listAnnotations(database, book)) {
    if (translationId !== bible.translation.id) continue;
    const standardCode = await convertToStandardCode(bible, ref);
    if (standardCode !== ref) changes.push({ id, ref: standardCode });
  }
  if (changes.length === 0) return;
  await database.write(["annotations"], async (transaction) => {
    for (const { id, ref } of changes)
      await transaction.run("UPDATE annotations SET ref = ?, translationId = ? WHERE id = ?", [
        ref,
        STANDARD_NUMBERING_ID,
        id,
      ]);
  });
}
