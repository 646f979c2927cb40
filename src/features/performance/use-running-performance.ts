import { formatKey } from "@worship/core/music/key";
import type { LiveItem } from "@worship/core/performance/live-set";
import { useEffect, useMemo } from "react";
import { create } from "zustand";
import { useSession } from "./session-store";
import type { LiveItemResult } from "./use-live-item";
import { useLiveSong } from "./use-live-song";

export interface RunningItem extends Pick<LiveItem, "id" | "type" | "label"> {
  /** The sounding key, or empty when there is none or the capo is still loading. */
  readonly key: string;
  readonly capoFret: number;
  readonly tempo: number | null;
}

interface RunningPerformance {
  readonly setlistId: string | null;
  readonly current: RunningItem | null;
  readonly next: RunningItem | null;
}

/** A summary for cues, the watch and links. Null while no performance runs. */
export const useRunningPerformance = create<RunningPerformance | null>(() => null);

function useRunningItem(item: LiveItem | null): RunningItem | null {
  const { isReady, arrangement, preferences } = useLiveSong(item);
  const key = isReady ? formatKey(arrangement.keys?.sounding ?? null) : "";
  const { capoFret } = preferences;
  return useMemo(() => {
    if (!item) return null;
    const { id, type, label, song } = item;
    return { id, type, label, key, capoFret, tempo: song?.tempo ?? null };
  }, [item, key, capoFret]);
}

/** Its queries also keep the next song's capo loaded, so that the song opens without a wait. */
export function useRunningPerformanceFeed(live: LiveItemResult): void {
  const isRunning = useSession((session) => session.role !== null);
  const current = useRunningItem(live.item);
  const next = useRunningItem(live.next);
  const setlistId = live.set?.id ?? null;
  useEffect(
    () => useRunningPerformance.setState(isRunning ? { setlistId, current, next } : null, true),
    [isRunning, setlistId, current, next],
  );
}
