import * as v from "valibot";
import { songFormSchema } from "./song-form";
import { includesTag } from "./song-list";

export interface TagChanges {
  readonly addedTags: readonly string[];
  readonly removedTags: readonly string[];
}

export const tagChangesFormSchema = v.object({
  addedTags: songFormSchema.entries.tags,
  removedTags: v.array(v.string()),
});

/** Removes, then adds, ignoring case. A tag in both lists takes its spelling from `addedTags`. */
export function applyTagChanges(
  tags: readonly string[],
  { addedTags, removedTags }: TagChanges,
): string[] {
  const keptTags = tags.filter((tag) => !includesTag(removedTags, tag));
  return [...keptTags, ...addedTags.filter((tag) => !includesTag(keptTags, tag))];
}
