import type { UseQueryResult } from "@tanstack/react-query";
import type { MemoryVerse } from "@worship/core/learn/flashcards";
import { resolveStandardReference } from "@worship/core/learn/memory-verse";
import type { ReactNode } from "react";
import { DOWNLOAD_TABLES } from "@/lib/bible/download-repository";
import { openLocalBible } from "@/lib/bible/local-bibles";
import { usePassage } from "@/lib/bible/use-passage";
import { useDatabaseQuery } from "@/lib/storage/use-database";
import { PassageView } from "@/src/components/bible/PassageView";
import { QueryView } from "@/src/components/states/QueryView";
import { VoiceOverAnnouncement } from "@/src/components/text/VoiceOverAnnouncement";

function useStandardReference(verse: MemoryVerse): UseQueryResult<string> {
  return useDatabaseQuery({
    queryKey: ["memoryVerseReference", verse],
    tables: DOWNLOAD_TABLES,
    load: async (database) =>
      resolveStandardReference(await openLocalBible(database, verse.translationId), verse),
  });
}

export function MemoryVerseAnswer({ verse }: { verse: MemoryVerse }): ReactNode {
  return (
    <QueryView query={useStandardReference(verse)}>
      {(reference) => <PassageView reference={reference} translationId={verse.translationId} />}
    </QueryView>
  );
}

export function MemoryVerseAnnouncement({
  verse,
  isRevealed,
}: {
  verse: MemoryVerse;
  isRevealed: boolean;
}): ReactNode {
  const { data: reference = "" } = useStandardReference(verse);
  const passage = usePassage(reference, verse.translationId).data;
  return <VoiceOverAnnouncement text={isRevealed && passage ? passage.text : ""} />;
}
