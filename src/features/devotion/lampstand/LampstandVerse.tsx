import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { usePassage } from "@/lib/bible/use-passage";
import { Notice } from "@/src/components/states/Notice";
import { QueryView } from "@/src/components/states/QueryView";
import { RevealedPassage } from "./RevealedPassage";

/** Loads a passage in the user's translation, and reveals it afresh whenever it changes. */
export function LampstandVerse({ referenceCode }: { referenceCode: string }): ReactNode {
  const { t } = useLingui();
  return (
    <QueryView query={usePassage(referenceCode)}>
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
