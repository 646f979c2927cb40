import { parseUnplannedId } from "@worship/core/performance/live-set";
import { type ReactNode, useEffect } from "react";
import { useBandConnections } from "@/src/features/band";
import { goToItem, useLoadedContent } from "./session-commands";
import { useSession } from "./session-store";
import { useAudienceFeed } from "./use-audience-feed";
import { useFollowerFeed, useLeaderFeed } from "./use-band-feed";
import { type LiveItemResult, useLiveItem } from "./use-live-item";
import { useRunningPerformanceFeed } from "./use-running-performance";
import { useSessionPersistence } from "./use-session-persistence";

/** Moves a leader to the first item when the set has just loaded, or the current item was deleted. */
function useFirstItemFallback({ set, item, isLoading }: LiveItemResult): void {
  const expectsSetItem = useSession(
    ({ role, position }) => role === "leader" && parseUnplannedId(position.currentItemId) === null,
  );
  const fallbackItemId = expectsSetItem && !item && !isLoading ? set?.items[0]?.id : undefined;
  useEffect(() => {
    if (fallbackItemId) goToItem(fallbackItemId);
  }, [fallbackItemId]);
}

/** Connects the session to the band and the audience display, whichever screen is open. */
export function PerformanceRuntime(): ReactNode {
  const live = useLiveItem();
  const items = live.set?.items;
  useEffect(() => useLoadedContent.setState({ items: items ?? [] }), [items]);
  useSessionPersistence();
  useFirstItemFallback(live);
  useAudienceFeed(live);
  useLeaderFeed(live);
  useFollowerFeed();
  useRunningPerformanceFeed(live);
  useBandConnections();
  return null;
}
