import { searchSongIndex } from "@worship/core/search/song-index";
import { groupSetlistsByDate } from "@worship/core/sets/service-dates";
import type { Action } from "@worship/core/system/actions";
import type { Href } from "expo-router";
import { listSetlistSummaries } from "@/lib/sets/setlist-repository";
import { getSong, loadSongIndex } from "@/lib/songs/song-repository";
import type { Database } from "@/lib/storage/database";
import { useRunningPerformance } from "@/src/features/performance";
import { runStepAction } from "./step-actions";

export type ActionFailure = "bad-link" | "no-song" | "no-service" | "no-performance";
export interface ActionTarget {
  readonly href: Href;
  readonly isTab?: boolean;
}
type ActionResult = ActionTarget | { readonly failure: ActionFailure };

const PERFORMANCE_LOAD_TIMEOUT_MS = 10_000;

async function findSongId(database: Database, idOrQuery: string): Promise<string | undefined> {
  const song = await getSong(database, idOrQuery);
  return song?.id ?? searchSongIndex(await loadSongIndex(database), idOrQuery)[0];
}

async function findNextServiceId(database: Database): Promise<string | undefined> {
  return groupSetlistsByDate(await listSetlistSummaries(database), new Date()).upcoming[0]?.id;
}

/** Resolves with whether a performance has a current item, once one restored at launch has loaded. */
async function waitForPerformance(database: Database): Promise<boolean> {
  // The session is restored on mount, which is before the database answers its first query.
  await database.query("SELECT 1");
  const performance = useRunningPerformance.getState();
  if (!performance || performance.current) return performance !== null;
  return new Promise((resolve) => {
    const timeout = setTimeout(finishWaiting, PERFORMANCE_LOAD_TIMEOUT_MS);
    const unsubscribe = useRunningPerformance.subscribe((state) => {
      if (!state || state.current) finishWaiting();
    });
    function finishWaiting(): void {
      clearTimeout(timeout);
      unsubscribe();
      resolve(Boolean(useRunningPerformance.getState()?.current));
    }
  });
}

/** Returns the screen for `action`. No action deletes, sends or joins: "join-room" only fills the form. */
export async function runAction(database: Database, action: Action | null): Promise<ActionResult> {
  if (!action) return { failure: "bad-link" };
  switch (action.name) {
    case "open-song": {
      const id = await findSongId(database, action.song);
      return id ? { href: { pathname: "/song/[id]", params: { id } } } : { failure: "no-song" };
    }
    case "open-next-service": {
      const id = await findNextServiceId(database);
      return id
        ? { href: { pathname: "/setlist/[id]", params: { id } } }
        : { failure: "no-service" };
    }
    case "start-performance": {
      const id = await findNextServiceId(database);
      if (useRunningPerformance.getState()) return { href: "/perform" };
      return id
        ? { href: { pathname: "/setlist/[id]/perform", params: { id } } }
        : { failure: "no-service" };
    }
    case "next-item":
    case "previous-item":
      if (!(await waitForPerformance(database))) return { failure: "no-performance" };
      runStepAction(action.name);
      return { href: "/perform" };
    case "open-passage":
      return { href: { pathname: "/passage", params: { ref: action.ref } } };
    case "read-aloud":
      return {
        href: { pathname: "/bible", params: { ref: action.ref, autoplay: "1" } },
        isTab: true,
      };
    case "start-tuner":
      return { href: "/tuner?lockScreen=1" };
    case "open-daily-verse":
      return { href: "/today" };
    case "join-room":
      return { href: { pathname: "/band/join", params: { code: action.code } } };
  }
}
