import type { ReactNode } from "react";
import { type BibleLibrary, listLocalBibles } from "@/lib/bible/use-bible-library";
import { usePassage } from "@/lib/bible/use-passage";
import { openPassage } from "@/src/components/bible/open-passage";
import { PassageView } from "@/src/components/bible/PassageView";
import { Touchable } from "@/src/components/controls/Touchable";
import { Sheet } from "@/src/components/overlays/Sheet";

interface ComparisonSheetProps {
  readonly title: string;
  readonly library: BibleLibrary;
  readonly referenceCode: string;
  readonly onClose: () => void;
}

interface ComparedPassageProps {
  readonly referenceCode: string;
  readonly translationId: string;
  readonly onPress: () => void;
}

/** Shows nothing when the translation lacks the passage, where PassageView would show the WEB. */
function ComparedPassage({
  referenceCode,
  translationId,
  onPress,
}: ComparedPassageProps): ReactNode {
  const { data: passage } = usePassage(referenceCode, translationId);
  if (passage && passage.translation.id !== translationId) return null;
  return (
    <Touchable onPress={onPress}>
      <PassageView reference={referenceCode} translationId={translationId} />
    </Touchable>
  );
}

/** A passage in every translation on the device. Each opens the reader in that translation. */
export function ComparisonSheet({
  title,
  library,
  referenceCode,
  onClose,
}: ComparisonSheetProps): ReactNode {
  const openInReader = (translationId: string): void => {
    onClose();
    openPassage(referenceCode, { translationId });
  };
  return (
    <Sheet title={title} onClose={onClose}>
      {listLocalBibles(library).map(({ translation: { id } }) => (
        <ComparedPassage
          key={id}
          referenceCode={referenceCode}
          translationId={id}
          onPress={() => openInReader(id)}
        />
      ))}
    </Sheet>
  );
}
