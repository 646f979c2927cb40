import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { usePassage } from "@/lib/bible/use-passage";
import { Notice } from "@/src/components/states/Notice";
import { QueryView } from "@/src/components/states/QueryView";
import { RevealedPassage } from "./RevealedPassage";

/** Loads a passage, and reveals it afresh whenever it changes. */
export function LampstandVerse({
  referenceCode,
  translationId,
}: {
  referenceCode: string;
  translationId: string | undefined;
}): ReactNode {
  const { t } = useLingui();
  return (
    <QueryView query={usePassage(referenceCode, translationId)}>
      {(passage) =>
        passage ? (
          <RevealedPassage key={referenceCode} passage={passage} />
        ) : (
          <Notice message={t`This verse was not found`} />
        )
      }
    </QueryView>
  );
}
