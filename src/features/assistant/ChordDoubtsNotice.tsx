import { useLingui } from "@lingui/react/macro";
import {
  type ChordDoubt,
  removeRepeatedDoubts,
} from "@worship/core/assistant/music/doubtful-chords";
import { formatKey } from "@worship/core/music/key";
import type { ReactNode } from "react";
import { Notice } from "@/src/components/states/Notice";
import { Text } from "@/src/components/text/Text";

/** Gives the reason for each underlined chord of a chart. */
export function ChordDoubtsNotice({ doubts }: { doubts: readonly ChordDoubt[] }): ReactNode {
  const { t } = useLingui();
  if (doubts.length === 0) return null;
  const lines = removeRepeatedDoubts(doubts).map(({ chord, key, reason, suggestion }) => {
    const keyName = formatKey(key);
    const cause =
      reason === "outside-key"
        ? t`${chord} is unusual in the key of ${keyName}.`
        : t`The bass of ${chord} is in neither the chord nor the key.`;
    return suggestion ? `${cause} ${t`Did you mean ${suggestion}?`}` : cause;
  });
  return (
    <Notice tone="warning" message={t`Check the underlined chords. None was corrected.`}>
      {lines.map((line, index) => (
        <Text key={index} variant="supporting">
          {line}
        </Text>
      ))}
    </Notice>
  );
}
