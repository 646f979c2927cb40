import * as v from "valibot";
import { STEP_ACTION_NAMES, type StepActionName } from "./action-url";
import { listEntriesFrom, type TimelineEntry } from "./widget-timeline";

/** A set item as the watch and the performance notification show it. */
export interface RemoteItem {
  readonly id: string;
  readonly title: string;
  /** Key, capo and tempo in the interface language. */
  readonly detail: string;
  readonly tempo: number | null;
}

export interface WatchState {
  readonly language: string;
  readonly current: RemoteItem | null;
  readonly next: RemoteItem | null;
  readonly verses: readonly TimelineEntry[];
}

/** Keeps a message far below WatchConnectivity's size limit. */
const WATCH_VERSE_COUNT = 14;
const MAX_COMMAND_AGE_MS = 5000;

const commandSchema = v.object({
  action: v.picklist(STEP_ACTION_NAMES),
  /** The item that the sender was showing. */
  itemId: v.string(),
  sentAtMs: v.number(),
});

export type RemoteCommand = v.InferOutput<typeof commandSchema>;

/** Encodes `state` as JSON, because a WatchConnectivity dictionary cannot hold null. */
export function encodeWatchState(state: WatchState, isoDate: string): { stateJson: string } {
  const verses = listEntriesFrom(state.verses, isoDate).slice(0, WATCH_VERSE_COUNT);
  return { stateJson: JSON.stringify({ ...state, verses }) };
}

/**
 * Returns the action of a RemoteCommand. Returns null for any other `message`, and for a command
 * that was delayed or meant for another item, so that a repeated press cannot skip a song.
 */
export function parseRemoteCommand(
  message: unknown,
  currentItemId: string | undefined,
  nowMs: number,
): StepActionName | null {
  if (!v.is(commandSchema, message) || message.itemId !== currentItemId) return null;
  return nowMs - message.sentAtMs <= MAX_COMMAND_AGE_MS ? message.action : null;
}
