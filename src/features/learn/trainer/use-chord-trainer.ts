import {
  advanceRound,
  getCurrentTarget,
  isTargetPlayed,
  scoreRound,
  startRound,
  type TrainerLevel,
  type TrainerRound,
} from "@worship/core/learn/chord-trainer";
import { IDLE_KEYBOARD, type KeyboardState } from "@worship/core/midi/keyboard-state";
import { useEffect, useState } from "react";
import { playHaptic } from "@/lib/device/haptics";
import { useLearnSettings } from "../use-learn-settings";

interface TrainerState {
  readonly keyboard: KeyboardState;
  /** Null during free play. */
  readonly round: TrainerRound | null;
}

interface ChordTrainer extends TrainerState {
  /** With `isLatching`, the keys are released after a correct chord, as on-screen keys need. */
  readonly updateKeyboard: (
    update: (keyboard: KeyboardState) => KeyboardState,
    options?: { isLatching: boolean },
  ) => void;
  readonly beginRound: () => void;
  readonly skipTarget: () => void;
  readonly endRound: () => void;
}

export function useChordTrainer(level: TrainerLevel): ChordTrainer {
  const [state, setState] = useState<TrainerState>({ keyboard: IDLE_KEYBOARD, round: null });
  const score = state.round ? scoreRound(state.round) : 0;
  const isComplete = state.round !== null && getCurrentTarget(state.round) === null;

  useEffect(() => {
    if (score > 0) playHaptic("success");
  }, [score]);
  useEffect(() => {
    if (!isComplete) return;
    useLearnSettings.setState(({ bestScores }) => ({
      bestScores: { ...bestScores, [level]: Math.max(score, bestScores[level] ?? 0) },
    }));
  }, [isComplete, level, score]);

  return {
    ...state,
    updateKeyboard(update, options) {
      const nowMs = performance.now();
      setState((current) => {
        const { round } = current;
        const keyboard = update(current.keyboard);
        if (keyboard === current.keyboard) return current;
        if (!round || !isTargetPlayed(round, keyboard)) return { round, keyboard };
        return {
          round: advanceRound(round, "played", nowMs),
          keyboard: options?.isLatching ? IDLE_KEYBOARD : keyboard,
        };
      });
    },
    beginRound: () =>
      setState({
        keyboard: IDLE_KEYBOARD,
        round: startRound(level, performance.now(), Math.random),
      }),
    skipTarget: () =>
      setState({
        keyboard: IDLE_KEYBOARD,
        round: state.round && advanceRound(state.round, "skipped", performance.now()),
      }),
    endRound: () => setState({ keyboard: IDLE_KEYBOARD, round: null }),
  };
}
