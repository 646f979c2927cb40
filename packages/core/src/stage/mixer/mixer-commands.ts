import { waitForDelay } from "../delay";
import { StageError, type StageErrorCode } from "../stage-error";
import { FADER_TRAVEL } from "./fader-travel";
import type { MixerSession } from "./mixer-session";
import { createParameterKey, type ParameterKey, type ParameterValue, type StripId } from "./model";

const READ_TIMEOUT_MS = 2500;
const ONLINE_TIMEOUT_MS = 3000;
const CONDITION_POLL_MS = 10;
const FADE_STEP_MS = 40;
/** More travel than a desk's rounding explains, so someone else has moved the fader. */
const MAX_FADE_DRIFT = 0.008;

export type ParameterChange = readonly [key: ParameterKey, value: ParameterValue];

async function waitUntil(
  isMet: () => boolean,
  timeoutMs: number,
  timeoutCode: StageErrorCode,
): Promise<void> {
  const deadlineMs = Date.now() + timeoutMs;
  while (!isMet()) {
    await waitForDelay(CONDITION_POLL_MS);
    if (Date.now() > deadlineMs) throw new StageError(timeoutCode);
  }
}

function assertOnline(session: MixerSession): void {
  if (session.getState().status !== "online") throw new StageError("offline");
}

/** Waits for a first connection only. A command given during an outage fails, and is never replayed. */
export async function waitUntilOnline(session: MixerSession): Promise<void> {
  await waitUntil(() => session.getState().status !== "connecting", ONLINE_TIMEOUT_MS, "offline");
  assertOnline(session);
}

/** Runs `work` once the desk has sent every value of `keys`, and keeps them current until it ends. */
export async function runWithValues<Result>(
  session: MixerSession,
  keys: readonly ParameterKey[],
  work: () => Promise<Result>,
): Promise<Result> {
  if (!keys.every((key) => session.driver.parameters.byKey.has(key)))
    throw new StageError("unsupported");
  const unwatchFunctions = keys.map((key) => session.watchValue(key, () => undefined));
  const hasEveryValue = (): boolean => {
    assertOnline(session);
    return keys.every((key) => session.getValue(key) !== undefined);
  };
  try {
    await waitUntil(hasEveryValue, READ_TIMEOUT_MS, "no-reply");
    return await work();
  } finally {
    unwatchFunctions.forEach((unwatch) => unwatch());
  }
}

/** Reads, then writes `changes` in order, and rejects unless the desk takes them all. */
export function applyChanges(
  session: MixerSession,
  changes: readonly ParameterChange[],
): Promise<void> {
  const keys = changes.map(([key]) => key);
  return runWithValues(session, keys, async () => {
    const confirmations = await Promise.all(
      changes.map(([key, value]) => session.writeValue(key, value)),
    );
    if (confirmations.includes(false)) throw new StageError("no-reply");
  });
}

/** Moves a fader evenly along its travel. It stops when `signal` aborts or the user takes the fader. */
export function fadeStrip(
  session: MixerSession,
  { strip, targetDb, durationMs }: { strip: StripId; targetDb: number; durationMs: number },
  signal?: AbortSignal,
): Promise<void> {
  const key = createParameterKey(strip, "fader");
  return runWithValues(session, [key], async () => {
    const startPosition = Number(FADER_TRAVEL.encode(session.getValue(key)!));
    const distance = Number(FADER_TRAVEL.encode(targetDb)) - startPosition;
    const startMs = Date.now();
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs = Date.now() - startMs) {
      const position = startPosition + (distance * Math.max(0, elapsedMs)) / durationMs;
      void session.writeValue(key, FADER_TRAVEL.decode(position)!);
      const writtenDb = session.getValue(key);
      await waitForDelay(FADE_STEP_MS, signal);
      const currentDb = session.getValue(key);
      assertOnline(session);
      // A scene recall clears the values.
      if (currentDb === undefined) throw new StageError("cancelled");
      const drift =
        Number(FADER_TRAVEL.encode(currentDb)) - Number(FADER_TRAVEL.encode(writtenDb!));
      if (Math.abs(drift) > MAX_FADE_DRIFT) throw new StageError("cancelled");
    }
    await applyChanges(session, [[key, targetDb]]);
  });
}
