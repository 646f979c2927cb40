import { useLingui } from "@lingui/react/macro";
import { formatCitation, type Passage, type PassageVerse } from "@worship/core/bible/passage";
import { localizeDigits } from "@worship/core/bible/reference";
import { SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { usePassage } from "@/lib/bible/use-passage";
import { Button } from "../controls/Button";
import { Notice } from "../states/Notice";
import { Skeleton } from "../states/Skeleton";
import { Text } from "../text/Text";
import { VerseText } from "./VerseText";

interface PassageViewProps {
  /** Written like `"JHN 3:16-18"`. */
  readonly reference: string;
  /** A translation on the device. Without it, the user's default. */
  readonly translationId?: string;
  readonly scale?: number;
  /** Shows an excerpt of this many lines, without verse numbers. */
  readonly numberOfLines?: number;
  readonly hasCitation?: boolean;
}

function getVerseLabel(
  { verses, translation }: Passage,
  { chapter, verse, endVerse }: PassageVerse,
  index: number,
): string | undefined {
  if (verses.length === 1) return undefined;
  const chapterPrefix = index > 0 && verses[index - 1]!.chapter !== chapter ? `${chapter}:` : "";
  return localizeDigits(
    `${chapterPrefix}${verse}${endVerse > verse ? `-${endVerse}` : ""}`,
    translation.lang,
  );
}

/** A passage under its citation. It does not scroll, and never needs the network. */
export function PassageView({
  reference,
  translationId,
  scale = 1,
  numberOfLines,
  hasCitation = true,
}: PassageViewProps): ReactNode {
  const { t } = useLingui();
  const { data: passage, error, refetch } = usePassage(reference, translationId);
  if (passage === null) return <Notice message={t`No Bible on this device has ${reference}.`} />;
  if (!passage && !error) return <Skeleton />;
  if (!passage)
    return (
      <Notice tone="error" message={t`This passage could not be opened.`}>
        <Button variant="tonal" label={t`Try again`} onPress={() => void refetch()} />
      </Notice>
    );

  const { translation, verses, text } = passage;
  return (
    <View testID="passage" style={{ gap: SPACING.sm * scale }}>
      {hasCitation && (
        <Text variant="button" color="accent" scale={scale}>
          {formatCitation(passage)}
        </Text>
      )}
      {numberOfLines ? (
        <VerseText
          text={text}
          translation={translation}
          scale={scale}
          numberOfLines={numberOfLines}
        />
      ) : (
        verses.map((verse, index) => (
          <VerseText
            key={index}
            label={getVerseLabel(passage, verse, index)}
            text={verse.lines.join("\n")}
            translation={translation}
            scale={scale}
          />
        ))
      )}
    </View>
  );
}
