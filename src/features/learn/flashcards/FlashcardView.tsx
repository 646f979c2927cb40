import { useLingui } from "@lingui/react/macro";
import { formatReferenceCode } from "@worship/core/bible/reference";
import type { CardSubject } from "@worship/core/learn/flashcards";
import { getKeySignature } from "@worship/core/learn/key-signature";
import { formatChord, parseChord } from "@worship/core/music/chord";
import { getDiatonicChord } from "@worship/core/music/diatonic-chords";
import { formatNashvilleChord } from "@worship/core/music/nashville";
import { DURATIONS_MS, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSettings } from "@/lib/settings/use-settings";
import { PassageView } from "@/src/components/bible/PassageView";
import { ChordShapeBrowser } from "@/src/components/diagrams/ChordShapeBrowser";
import { Card } from "@/src/components/layout/Card";
import { Text } from "@/src/components/text/Text";
import { createThemedStyles } from "@/src/components/theme/use-theme";
import { useGlossary } from "../glossary/use-glossary";

interface CardFaces {
  readonly question: string;
  readonly front: string;
  readonly back: ReactNode;
}

function useCardFaces(subject: CardSubject): CardFaces {
  const { t } = useLingui();
  const styles = useStyles();
  const language = useSettings((settings) => settings.uiLang);
  const terms = useGlossary().data;
  switch (subject.deck) {
    case "terms": {
      const term = terms?.find(({ id }) => id === subject.termId);
      return {
        question: t`What does it mean?`,
        front: term?.title[language] ?? "",
        back: (
          <Text variant="verse" style={styles.centered}>
            {term?.body[language]}
          </Text>
        ),
      };
    }
    case "chords": {
      const chord = parseChord(subject.symbol);
      return {
        question: t`How do you play it?`,
        front: subject.symbol,
        back: chord && <ChordShapeBrowser chord={chord} instrument={subject.instrument} />,
      };
    }
    case "keys": {
      const { tonic } = subject;
      const { accidentals, relativeMinor } = getKeySignature(tonic);
      return {
        question: t`Which sharps or flats does it have?`,
        front: t`${tonic} major`,
        back: (
          <>
            <Text variant="sheetTitle" color="accent" style={styles.centered}>
              {accidentals.join(" · ") || t`No sharps or flats`}
            </Text>
            <Text
              color="textMuted"
              style={styles.centered}
            >{t`The same as ${relativeMinor} minor`}</Text>
          </>
        ),
      };
    }
    case "nashville": {
      const { tonic, degree } = subject;
      const chord = getDiatonicChord(tonic, degree);
      const number = formatNashvilleChord(chord, { tonic, isMinor: false });
      return {
        question: t`Which chord is it?`,
        front: t`${number} in the key of ${tonic}`,
        back: (
          <Text variant="hero" color="accent" style={styles.centered}>
            {formatChord(chord)}
          </Text>
        ),
      };
    }
    case "verses":
      return {
        question: t`Say it from memory`,
        front: formatReferenceCode(subject.reference, language),
        back: <PassageView reference={subject.reference} translationId={subject.translationId} />,
      };
  }
}

export function FlashcardView({
  subject,
  isRevealed,
}: {
  subject: CardSubject;
  isRevealed: boolean;
}): ReactNode {
  const styles = useStyles();
  const { question, front, back } = useCardFaces(subject);
  return (
    <Card aria-live="polite" style={styles.card}>
      <Text variant="supporting" color="textMuted" style={styles.centered}>
        {question}
      </Text>
      <Text
        role="heading"
        aria-level={2}
        variant="screenTitle"
        color="textStrong"
        style={styles.centered}
      >
        {front}
      </Text>
      {isRevealed && (
        <Animated.View entering={FadeIn.duration(DURATIONS_MS.enter)} style={styles.back}>
          {back}
        </Animated.View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { minHeight: 320, justifyContent: "center", gap: SPACING.sm, paddingVertical: SPACING.xl },
  centered: { textAlign: "center" },
  back: {
    gap: SPACING.sm,
    marginTop: SPACING.sm,
    paddingTop: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
