import { positionSchema, START_POSITION } from "@worship/core/performance/live-set";
import * as v from "valibot";
import { create } from "zustand";

export const sessionSchema = v.object({
  /** Null while no performance runs. */
  role: v.nullable(v.picklist(["leader", "follower"])),
  /** A setlist on this device. Null for a single song or verse, or a set that the host sent. */
  setlistId: v.nullable(v.string()),
  position: positionSchema,
  lastPlannedItemId: v.string(),
  /** Where the sung order was left for a section that it omits. */
  lastSungScrollPos: v.optional(v.number(), 0),
  transposeByItemId: v.record(v.string(), positionSchema.entries.transposeSemis),
  /** False once a follower has moved away from the leader's position. */
  isFollowing: v.boolean(),
  startedAtMs: v.number(),
  itemStartedAtMs: v.number(),
  /** Null while the Performance screen is open. */
  closedAtMs: v.nullable(v.number()),
});

export type Session = v.InferOutput<typeof sessionSchema>;

/** The running performance. It continues while the user visits other screens. */
export const useSession = create<Session>(() => ({
  role: null,
  setlistId: null,
  position: START_POSITION,
  lastPlannedItemId: "",
  lastSungScrollPos: 0,
  transposeByItemId: {},
  isFollowing: true,
  startedAtMs: 0,
  itemStartedAtMs: 0,
  closedAtMs: 0,
}));
