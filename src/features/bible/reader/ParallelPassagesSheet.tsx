import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { openPassage } from "@/src/components/bible/open-passage";
import { Sheet } from "@/src/components/overlays/Sheet";
import { PassageLink } from "../PassageLink";

export interface ParallelPassages {
  readonly references: readonly string[];
  readonly translationId: string;
}

export function ParallelPassagesSheet({
  references,
  translationId,
  onClose,
}: ParallelPassages & { onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const openParallel = (reference: string): void => {
    onClose();
    openPassage(reference, { translationId });
  };
  return (
    <Sheet title={t`Parallel passages`} onClose={onClose}>
      {references.map((reference) => (
        <PassageLink
          key={reference}
          reference={reference}
          translationId={translationId}
          onPress={() => openParallel(reference)}
        />
      ))}
    </Sheet>
  );
}
