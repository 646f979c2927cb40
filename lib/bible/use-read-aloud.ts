import type { Bible } from "@worship/core/bible/bible";
import {
  createReadAloudPlayer,
  type ReadAloudState,
  STOPPED_STATE,
} from "@worship/core/bible/read-aloud";
import {
  createReference,
  formatReference,
  type VerseLocation,
} from "@worship/core/bible/reference";
import { create } from "zustand";
import type { AudioService } from "../audio/audio-service";
import type { LockScreenSession } from "../audio/lock-screen-session";
import { getActiveVoice, loadVoices, speechEngine } from "./speech";

export const useReadAloud = create<ReadAloudState>(() => STOPPED_STATE);

let sessionPromise: Promise<LockScreenSession | null> | null = null;

function updateLockScreen({ status, bible, position }: ReadAloudState): void {
  if (!bible || !position) {
    void sessionPromise?.then((session) => session?.close());
    sessionPromise = null;
    return;
  }
  const { name, lang } = bible.translation;
  const title = formatReference(createReference(position.book, position.chapter), lang);
  void sessionPromise?.then((session) => session?.update(status === "playing", title, name));
}

/** The app's one player. It goes on while other screens are open. */
export const readAloudPlayer = createReadAloudPlayer(speechEngine, (state) => {
  useReadAloud.setState(state);
  updateLockScreen(state);
});

/** Resolves with false, and does not start, when the device has no voice for the language. */
export async function startReadAloud(
  audio: AudioService,
  bible: Bible,
  position: VerseLocation,
): Promise<boolean> {
  await loadVoices();
  if (!getActiveVoice(bible.translation.lang)) return false;
  // Speech still works on an unlocked screen when the session cannot be opened.
  sessionPromise ??= audio
    .openLockScreenSession({
      onPlayingChange: (isPlaying) =>
        isPlaying ? readAloudPlayer.resume() : readAloudPlayer.pause(),
      onTick: readAloudPlayer.enforceDeadline,
    })
    .catch(() => null);
  await sessionPromise;
  readAloudPlayer.start(bible, position);
  return true;
}
