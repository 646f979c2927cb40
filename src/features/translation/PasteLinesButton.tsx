import { useLingui } from "@lingui/react/macro";
import { splitLines } from "@worship/core/text/lines";
import { getStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
import { Button } from "@/src/components/controls/Button";
import { showToast } from "@/src/components/overlays/toast";

interface PasteLinesButtonProps {
  /** The clipboard must hold exactly this many lines that are not blank. */
  readonly lineCount: number;
  readonly onPaste: (lines: readonly string[]) => void;
}

export function PasteLinesButton({ lineCount, onPaste }: PasteLinesButtonProps): ReactNode {
  const { t } = useLingui();
  const pasteLines = (text: string): void => {
    const lines = splitLines(text).filter((line) => line.trim());
    const copiedCount = lines.length;
    if (copiedCount === lineCount) onPaste(lines);
    else
      showToast(t`Copy one line for each box. Boxes: ${lineCount}. Lines copied: ${copiedCount}.`);
  };
  const showRefusal = (): void => showToast(t`Allow pasting, then try again.`);
  return (
    <Button
      variant="outlined"
      label={t`Paste all lines`}
      onPress={() => void getStringAsync().then(pasteLines, showRefusal)}
    />
  );
}
