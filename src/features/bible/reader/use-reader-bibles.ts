import type { Bible } from "@worship/core/bible/bible";
import { useState } from "react";
import { type BibleLibrary, findBible } from "@/lib/bible/use-bible-library";
import { useBibleSettings } from "@/lib/bible/use-bible-settings";

interface ReaderBibles {
  readonly bible: Bible;
  readonly parallelBible: Bible | undefined;
  readonly selectTranslation: (translationId: string) => void;
}

/** `linkedTranslationId` comes from a link, and applies until the user chooses a translation. */
export function useReaderBibles(
  library: BibleLibrary,
  linkedTranslationId: string | undefined,
): ReaderBibles {
  const storedId = useBibleSettings((settings) => settings.readerTranslationId);
  const parallelId = useBibleSettings((settings) => settings.parallelTranslationId);
  const [link, setLink] = useState({ translationId: linkedTranslationId, storedId });
  const linkedBible =
    link.storedId === storedId ? findBible(library, link.translationId) : undefined;
  const bible = linkedBible ?? findBible(library, storedId) ?? library.defaultBible;
  const parallelBible = findBible(library, parallelId);
  return {
    bible,
    parallelBible: parallelBible === bible ? undefined : parallelBible,
    selectTranslation: (translationId) => {
      setLink({ translationId: undefined, storedId });
      // Choosing the parallel translation swaps the two panes.
      useBibleSettings.setState({
        readerTranslationId: translationId,
        parallelTranslationId: translationId === parallelId ? bible.translation.id : parallelId,
      });
    },
  };
}
