import type { ReactNode } from "react";
import { type BibleLibrary, listLocalBibles } from "@/lib/bible/use-bible-library";
import { usePassage } from "@/lib/bible/use-passage";
import { PassageView } from "@/src/components/bible/PassageView";
import { Sheet } from "@/src/components/overlays/Sheet";

interface ComparisonSheetProps {
  readonly title: string;
  readonly library: BibleLibrary;
  readonly referenceCode: string;
  readonly onClose: () => void;
}

/** Shows nothing when the translation lacks the passage, where PassageView would show the WEB. */
function ComparedPassage({
  referenceCode,
  translationId,
}: {
  referenceCode: string;
  translationId: string;
}): ReactNode {
  const { data: passage } = usePassage(referenceCode, translationId);
  if (passage && passage.translation.id !== translationId) return null;
  return <PassageView reference={referenceCode} translationId={translationId} />;
}

/** A passage in every translation on the device. */
export function ComparisonSheet({
  title,
  library,
  referenceCode,
  onClose,
}: ComparisonSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      {listLocalBibles(library).map(({ translation: { id } }) => (
        <ComparedPassage key={id} referenceCode={referenceCode} translationId={id} />
      ))}
    </Sheet>
  );
}
