import { useLingui } from "@lingui/react/macro";
import { formatCitation, type Passage } from "@worship/core/bible/passage";
import { setStringAsync } from "expo-clipboard";
import { Share } from "react-native";
import { showToast } from "../overlays/toast";

/** Each action reports its own failure, and never rejects. */
interface QuotationActions {
  readonly copyPassage: (passage: Passage) => Promise<void>;
  readonly sharePassage: (passage: Passage) => Promise<void>;
}

function formatQuotation(passage: Passage): string {
  return `${passage.text}\n${formatCitation(passage)}`;
}

export function useQuotationActions(): QuotationActions {
  const { t } = useLingui();
  const copyPassage = async (passage: Passage): Promise<void> => {
    const isCopied = await setStringAsync(formatQuotation(passage)).catch(() => false);
    showToast(isCopied ? t`Copied` : t`The text could not be copied.`);
  };
  const sharePassage = async (passage: Passage): Promise<void> => {
    try {
      await Share.share({ message: formatQuotation(passage) });
    } catch (error) {
      // A browser rejects when the user cancels, and also when it has no share sheet.
      if (!(error instanceof Error && error.name === "AbortError")) await copyPassage(passage);
    }
  };
  return { copyPassage, sharePassage };
}
