import { useLingui } from "@lingui/react/macro";
import { formatReferenceCode } from "@worship/core/bible/reference";
import type { CardSubject } from "@worship/core/learn/flashcards";
import { getKeySignature } from "@worship/core/learn/key-signature";
import { formatChord, parseChord } from "@worship/core/music/chord";
import { getChordNotes } from "@worship/core/music/chord-notes";
import { listChordShapes } from "@worship/core/music/chord-shapes";
import { getDiatonicChord } from "@worship/core/music/diatonic-chords";
import { formatNashvilleChord } from "@worship/core/music/nashville";
import { DURATIONS_MS, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSettings } from "@/lib/settings/use-settings";
import { ChordShapeBrowser } from "@/src/components/diagrams/ChordShapeBrowser";
import { describeFrets } from "@/src/components/diagrams/FretboardDiagram";
import { Card } from "@/src/components/layout/Card";
import { Text } from "@/src/components/text/Text";
import { VoiceOverAnnouncement } from "@/src/components/text/VoiceOverAnnouncement";
import { createThemedStyles } from "@/src/components/theme/use-theme";
import { MemoryVerseAnnouncement, MemoryVerseAnswer } from "./MemoryVerseAnswer";
import { useGlossary } from "../glossary/use-glossary";

interface FlashcardViewProps {
  readonly subject: CardSubject;
  readonly isRevealed: boolean;
}

interface CardFaces {
  readonly question: string;
  readonly front: string;
  readonly back: ReactNode;
  /** Empty for a verse, whose text has to be loaded. */
  readonly spokenAnswer: string;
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
        spokenAnswer: term?.body[language] ?? "",
        back: (
          <Text variant="verse" style={styles.centered}>
            {term?.body[language]}
          </Text>
        ),
      };
    }
    case "chords": {
      const chord = parseChord(subject.symbol)!;
      const frets = listChordShapes(chord, subject.instrument)[0]?.frets;
      return {
        question: t`How do you play it?`,
        front: subject.symbol,
        spokenAnswer: frets ? t(describeFrets(frets)) : getChordNotes(chord).join(", "),
        back: <ChordShapeBrowser chord={chord} instrument={subject.instrument} />,
      };
    }
    case "keys": {
      const { tonic } = subject;
      const { accidentals, relativeMinor } = getKeySignature(tonic);
      const signature = accidentals.join(" · ") || t`No sharps or flats`;
      return {
        question: t`Which sharps or flats does it have?`,
        front: t`${tonic} major`,
        spokenAnswer: signature,
        back: (
          <>
            <Text variant="sheetTitle" color="accent" style={styles.centered}>
              {signature}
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
        spokenAnswer: formatChord(chord),
        back: (
          <Text variant="hero" color="accent" style={styles.centered}>
            {formatChord(chord)}
          </Text>
        ),
      };
    }
    case "verses":
      return {
        question: `${t`Say it from memory`} · ${subject.translationId}`,
        front: formatReferenceCode(subject.reference, language),
        spokenAnswer: "",
        back: <MemoryVerseAnswer verse={subject} />,
      };
  }
}

export function FlashcardView({ subject, isRevealed }: FlashcardViewProps): ReactNode {
  const styles = useStyles();
  const { question, front, back, spokenAnswer } = useCardFaces(subject);
  return (
    <Card aria-live="polite" style={styles.card}>
      <VoiceOverAnnouncement text={isRevealed ? spokenAnswer : `${front}. ${question}`} />
      {subject.deck === "verses" && (
        <MemoryVerseAnnouncement verse={subject} isRevealed={isRevealed} />
      )}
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
