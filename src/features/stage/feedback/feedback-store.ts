import {
  canCutStrip,
  planFeedbackCut,
  suggestCutDb,
} from "@worship/core/stage/feedback/feedback-cut";
import type { Howl } from "@worship/core/stage/feedback/feedback-detector";
import { applyChanges, type ParameterChange } from "@worship/core/stage/mixer/mixer-commands";
import type { MixerSession } from "@worship/core/stage/mixer/mixer-session";
import { MAIN_STRIP, type Spectrum, type StripId } from "@worship/core/stage/mixer/model";
import { create } from "zustand";
import type { ActiveMixer } from "../mixer/active-mixer";

export interface AppliedCut {
  readonly mixerId: string;
  readonly strip: StripId;
  readonly frequencyHz: number;
  readonly cutDb: number;
  readonly undoChanges: readonly ParameterChange[];
}

interface FeedbackState {
  readonly isEnabled: boolean;
  /** Listens through the microphone even when the desk has a spectrum. */
  readonly prefersMicrophone: boolean;
  /** The strip whose EQ takes a cut. Null means the main mix, where its EQ can be written. */
  readonly chosenStrip: StripId | null;
  readonly howl: Howl | null;
  /** Oldest first. */
  readonly cuts: readonly AppliedCut[];
}

export const useFeedback = create<FeedbackState>(() => ({
  isEnabled: false,
  prefersMicrophone: false,
  chosenStrip: null,
  howl: null,
  cuts: [],
}));

/** Kept apart from `useFeedback`, so that only the graph renders for each frame. */
export const useLatestSpectrum = create<Spectrum | null>(() => null);

/** Returns the strip that takes a cut, or null when the user has to choose one or the desk has none. */
export function getCutStrip(session: MixerSession, chosenStrip: StripId | null): StripId | null {
  return [chosenStrip, MAIN_STRIP].find((strip) => strip && canCutStrip(session, strip)) ?? null;
}

export async function applyCut(
  { profile, session }: ActiveMixer,
  strip: StripId,
  howl: Howl,
): Promise<AppliedCut> {
  const { changes, undoChanges } = await planFeedbackCut(session, strip, howl);
  const cut = {
    mixerId: profile.id,
    strip,
    frequencyHz: howl.frequencyHz,
    cutDb: suggestCutDb(howl),
    undoChanges,
  };
  // Recorded first, so that a cut that only partly arrives can still be undone.
  useFeedback.setState(({ cuts }) => ({ cuts: [...cuts, cut] }));
  await applyChanges(session, changes);
  return cut;
}

/** Also undoes the later cuts on the same strip, which may have deepened this one. */
export async function undoCut(session: MixerSession, cut: AppliedCut): Promise<void> {
  const { cuts } = useFeedback.getState();
  if (!cuts.includes(cut)) return;
  const undoneCuts = cuts
    .slice(cuts.indexOf(cut))
    .filter(({ mixerId, strip }) => mixerId === cut.mixerId && strip === cut.strip);
  await applyChanges(
    session,
    undoneCuts.reverse().flatMap(({ undoChanges }) => undoChanges),
  );
  useFeedback.setState((state) => ({
    cuts: state.cuts.filter((other) => !undoneCuts.includes(other)),
  }));
}
