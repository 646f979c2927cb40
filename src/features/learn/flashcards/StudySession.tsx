import type { MessageDescriptor } from "@lingui/core";
import { msg, plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useMutation } from "@tanstack/react-query";
import { type Flashcard, selectSessionCards } from "@worship/core/learn/flashcards";
import {
  REVIEW_GRADES,
  type ReviewGrade,
  scheduleReview,
} from "@worship/core/learn/schedule-review";
import { MAX_WIDTHS, PRESSED_SCALES, RADII, SIZES, SPACING } from "@worship/tokens";
import { type ReactNode, useState } from "react";
import { saveFlashcard } from "@/lib/learn/flashcard-repository";
import { useDatabase } from "@/lib/storage/use-database";
import { reportWriteFailure } from "@/lib/storage/write-failures";
import { Button } from "@/src/components/controls/Button";
import { Touchable } from "@/src/components/controls/Touchable";
import { BottomBar } from "@/src/components/layout/BottomBar";
import { navigateBack } from "@/src/components/layout/navigate-back";
import { ScrollContent } from "@/src/components/layout/ScrollContent";
import { EmptyState } from "@/src/components/states/EmptyState";
import { ProgressBar } from "@/src/components/states/ProgressBar";
import { Text } from "@/src/components/text/Text";
import { createThemedStyles } from "@/src/components/theme/use-theme";
import { FlashcardView } from "./FlashcardView";

const GRADE_NAMES: Record<ReviewGrade, MessageDescriptor> = {
  again: msg`Forgot`,
  hard: msg`Hard`,
  good: msg`Good`,
  easy: msg`Easy`,
};

export function StudySession({ cards }: { cards: readonly Flashcard[] }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const database = useDatabase();
  const [queue, setQueue] = useState(() => selectSessionCards(cards, new Date()));
  const [completedCount, setCompletedCount] = useState(0);
  const [isRevealed, setIsRevealed] = useState(false);
  // The queue advances only after the write, so a failed review stays on screen.
  const review = useMutation({
    async mutationFn({ card, grade }: { card: Flashcard; grade: ReviewGrade }) {
      const reviewedCard = { ...card, schedule: scheduleReview(card.schedule, grade, new Date()) };
      await saveFlashcard(database, reviewedCard);
      return reviewedCard;
    },
    onSuccess(reviewedCard, { grade }) {
      const remainingCards = queue.filter(({ id }) => id !== reviewedCard.id);
      setIsRevealed(false);
      setQueue(grade === "again" ? [...remainingCards, reviewedCard] : remainingCards);
      if (grade !== "again") setCompletedCount(completedCount + 1);
    },
    onError: reportWriteFailure,
  });

  const [card] = queue;
  if (!card) {
    const nextCards = selectSessionCards(cards, new Date());
    return (
      <EmptyState
        icon="check-circle-outline"
        title={t`Done for today`}
        message={t`Each card comes back just before you would forget it.`}
      >
        <Button label={t`Done`} onPress={navigateBack} />
        {nextCards.length > 0 && (
          <Button
            variant="text"
            label={t`Learn more cards`}
            onPress={() => {
              setQueue(nextCards);
              setCompletedCount(0);
            }}
          />
        )}
      </EmptyState>
    );
  }

  return (
    <>
      <ScrollContent maxWidth={MAX_WIDTHS.form}>
        <ProgressBar
          fraction={completedCount / (completedCount + queue.length)}
          label={t`Cards finished`}
        />
        <FlashcardView subject={card.subject} isRevealed={isRevealed} />
      </ScrollContent>
      <BottomBar style={styles.actions}>
        {!isRevealed && (
          <Button
            label={t`Show answer`}
            style={styles.action}
            onPress={() => setIsRevealed(true)}
          />
        )}
        {isRevealed &&
          REVIEW_GRADES.map((grade) => {
            const { intervalDays } = scheduleReview(card.schedule, grade, new Date());
            return (
              <Touchable
                key={grade}
                disabled={review.isPending}
                pressedScale={PRESSED_SCALES.button}
                style={[styles.action, styles.grade]}
                onPress={() => review.mutate({ card, grade })}
              >
                <Text variant="button" maxFontSizeMultiplier={1.4}>
                  {t(GRADE_NAMES[grade])}
                </Text>
                <Text variant="label" color="textMuted" maxFontSizeMultiplier={1.4}>
                  {grade === "again"
                    ? t`Today`
                    : t`${plural(intervalDays, { one: "# day", other: "# days" })}`}
                </Text>
              </Touchable>
            );
          })}
      </BottomBar>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  actions: {
    width: "100%",
    maxWidth: MAX_WIDTHS.form,
    alignSelf: "center",
    flexDirection: "row",
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  action: { flex: 1, minHeight: SIZES.row },
  grade: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.card,
    backgroundColor: colors.tonal,
  },
}));
