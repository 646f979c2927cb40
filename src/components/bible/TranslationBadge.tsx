import type { ReactNode } from "react";
import { findBible, useBibleLibrary } from "@/lib/bible/use-bible-library";
import { KeyBadge } from "../songs/KeyBadge";

/** Shows nothing when this device lacks the translation. */
export function TranslationBadge({
  translationId,
}: {
  translationId: string | undefined;
}): ReactNode {
  const { data: library } = useBibleLibrary();
  const bible = library && findBible(library, translationId);
  return bible && <KeyBadge keyName={bible.translation.abbreviation} />;
}
