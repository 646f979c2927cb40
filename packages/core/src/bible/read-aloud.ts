import { type Bible, findAdjacentChapter } from "./bible";
import type { VerseLocation } from "./reference";

export const SLEEP_TIMER_MINUTES = [15, 30, 60] as const;
export type SleepTimer = (typeof SLEEP_TIMER_MINUTES)[number] | "chapter-end" | null;

export interface ReadAloudState {
  readonly status: "stopped" | "playing" | "paused";
  /** The verse being read. Null when stopped. */
  readonly position: VerseLocation | null;
  readonly bible: Bible | null;
  readonly sleepTimer: SleepTimer;
  /** The clock time at which playback stops, in epoch milliseconds. A pause does not move it. */
  readonly deadline: number | null;
  /** The failure that paused playback. */
  readonly error: unknown;
}

export interface SpeechEngine {
  /** Resolves with true when `text` was spoken to its end, and false when it was interrupted. */
  speakText(text: string, language: string): Promise<boolean>;
  stopSpeech(): void;
}

interface ReadAloudPlayer {
  start(bible: Bible, position: VerseLocation): void;
  pause(): void;
  /** Reads the current verse from its start, because Android cannot pause within one. */
  resume(): void;
  stop(): void;
  /** A timer set while stopped counts from the next start. */
  setSleepTimer(sleepTimer: SleepTimer): void;
  /** Stops when the deadline has passed. Android suspends timers in the background. */
  enforceDeadline(): void;
}

export const STOPPED_STATE: ReadAloudState = {
  status: "stopped",
  position: null,
  bible: null,
  sleepTimer: null,
  deadline: null,
  error: null,
};

export function createReadAloudPlayer(
  engine: SpeechEngine,
  onChange: (state: ReadAloudState) => void,
): ReadAloudPlayer {
  let state = STOPPED_STATE;
  let activeRunId = 0;
  let deadlineTimer: ReturnType<typeof setTimeout> | undefined;

  function updateState(changes: Partial<ReadAloudState>): void {
    state = { ...state, ...changes };
    onChange(state);
  }

  function cancelRun(): void {
    activeRunId++;
    if (state.status === "playing") engine.stopSpeech();
  }

  function stop(): void {
    cancelRun();
    clearTimeout(deadlineTimer);
    updateState(STOPPED_STATE);
  }

  function pause(error: unknown = null): void {
    if (state.status !== "playing") return;
    cancelRun();
    updateState({ status: "paused", error });
  }

  function enforceDeadline(): void {
    if (state.deadline !== null && Date.now() >= state.deadline) stop();
  }

  function setSleepTimer(sleepTimer: SleepTimer): void {
    clearTimeout(deadlineTimer);
    if (typeof sleepTimer !== "number" || state.status === "stopped")
      return updateState({ sleepTimer, deadline: null });
    deadlineTimer = setTimeout(stop, sleepTimer * 60_000);
    updateState({ sleepTimer, deadline: Date.now() + sleepTimer * 60_000 });
  }

  async function readToChapterEnd(
    bible: Bible,
    start: VerseLocation,
    runId: number,
  ): Promise<void> {
    for (const { verse, endVerse, title, text } of await bible.readChapter(start)) {
      if ((endVerse ?? verse) < start.verse) continue;
      enforceDeadline();
      if (runId !== activeRunId) return;
      updateState({ position: { ...start, verse } });
      const isComplete = await engine.speakText(
        `${title ?? ""} ${text}`.replace(/\s+/g, " ").trim(),
        bible.translation.lang,
      );
      if (!isComplete && runId === activeRunId) pause();
    }
  }

  async function readChapters(bible: Bible, start: VerseLocation, runId: number): Promise<void> {
    let position = start;
    while (runId === activeRunId) {
      await readToChapterEnd(bible, position, runId);
      const nextChapter = findAdjacentChapter(await bible.listBooks(), position, 1);
      if (runId !== activeRunId) return;
      if (!nextChapter || state.sleepTimer === "chapter-end") return stop();
      position = { ...nextChapter, verse: 1 };
    }
  }

  function start(bible: Bible, position: VerseLocation): void {
    cancelRun();
    const runId = activeRunId;
    updateState({ status: "playing", bible, position, error: null });
    if (state.deadline === null) setSleepTimer(state.sleepTimer);
    readChapters(bible, position, runId).catch((error: unknown) => {
      if (runId === activeRunId) pause(error);
    });
  }

  function resume(): void {
    if (state.bible && state.position) start(state.bible, state.position);
  }

  return { start, pause: () => pause(), resume, stop, setSleepTimer, enforceDeadline };
}
