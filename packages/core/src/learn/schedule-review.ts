import { addDays } from "date-fns/addDays";
import { startOfDay } from "date-fns/startOfDay";
import { type Card, createEmptyCard, fsrs, Rating, State } from "ts-fsrs";
import type { CardSchedule } from "./flashcards";

export const REVIEW_GRADES = ["again", "hard", "good", "easy"] as const;
export type ReviewGrade = (typeof REVIEW_GRADES)[number];

const RATINGS = {
  again: Rating.Again,
  hard: Rating.Hard,
  good: Rating.Good,
  easy: Rating.Easy,
} as const;

/** Intervals are whole days. A study session repeats a forgotten card by itself. */
const scheduler = fsrs({ enable_short_term: false });

function createFsrsCard(schedule: CardSchedule | null, now: Date): Card {
  const card: Card = createEmptyCard(now);
  if (!schedule) return card;
  const { stability, difficulty, reviewedAt } = schedule;
  // FSRS rejects a negative elapsed time, which a clock that was set back would produce.
  const lastReview = new Date(Math.min(Date.parse(reviewedAt), now.getTime()));
  return { ...card, state: State.Review, stability, difficulty, last_review: lastReview };
}

/** Returns the schedule after a review at `now`. The card is due from the start of its local day. */
export function scheduleReview(
  schedule: CardSchedule | null,
  grade: ReviewGrade,
  now: Date,
): CardSchedule {
  const { card } = scheduler.next(createFsrsCard(schedule, now), now, RATINGS[grade]);
  return {
    dueAt: startOfDay(addDays(now, card.scheduled_days)).toISOString(),
    reviewedAt: now.toISOString(),
    intervalDays: card.scheduled_days,
    stability: card.stability,
    difficulty: card.difficulty,
  };
}
