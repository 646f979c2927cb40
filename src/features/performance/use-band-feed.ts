import { convertToTextFrame } from "@worship/core/slides/audience-frame";
import { useEffect } from "react";
import { useDatabaseQuery } from "@/lib/storage/use-database";
import { useAudienceFrame } from "@/src/features/audience";
import { publishToBand, useBandSession, useJoinedRoom } from "@/src/features/band";
import { clearSession, followLeader, setTransposeSemis } from "./session-commands";
import { useSession } from "./session-store";
import type { LiveItemResult } from "./use-live-item";

/** Publishes the session for the band to follow. */
export function useLeaderFeed({ set, item, index, isLoading }: LiveItemResult): void {
  const frame = useAudienceFrame();
  const unplannedItem = index === -1 ? item : null;
  const isRunning = useSession((session) => session.role !== null);
  // A store subscription sends the position before this device spends time drawing the new chart.
  useEffect(() => {
    publishToBand({ position: useSession.getState().position });
    return useSession.subscribe(({ position }) => publishToBand({ position }));
  }, []);
  // While a restarted host loads, its members keep what they have.
  useEffect(() => {
    if (isRunning && !isLoading) publishToBand({ set, unplannedItem });
  }, [set, unplannedItem, isRunning, isLoading]);
  useEffect(() => {
    if (frame) publishToBand({ frame: convertToTextFrame(frame) });
  }, [frame]);
}

/** A remote room names only an item, so its set is looked up among this device's setlists. */
function useRemoteSetlist(): void {
  const isRemote = useBandSession(({ membership }) => membership?.transport === "remote");
  const itemId = useJoinedRoom((room) => (isRemote && room.topics.position?.currentItemId) || null);
  const { data: rows } = useDatabaseQuery({
    queryKey: ["setlist-of-item", itemId],
    tables: ["setItems"],
    load: (database) =>
      database.query<{ setlistId: string }>("SELECT setlistId FROM setItems WHERE id = ?", [
        itemId,
      ]),
    enabled: itemId !== null,
  });
  const setlistId = rows?.[0]?.setlistId;
  useEffect(() => {
    if (setlistId) useSession.setState({ setlistId });
  }, [setlistId]);
}

/** Moves the session with the leader, who sets only the key while the member looks ahead. */
export function useFollowerFeed(): void {
  useRemoteSetlist();
  useEffect(
    () =>
      useBandSession.subscribe(({ membership }, previous) => {
        if (membership !== previous.membership && useSession.getState().role === "follower")
          clearSession();
      }),
    [],
  );
  useEffect(
    () =>
      useJoinedRoom.subscribe(({ status, topics: { position } }) => {
        if (status !== "connected") return;
        const { role, isFollowing } = useSession.getState();
        if (role !== "follower" || isFollowing) followLeader();
        if (position) setTransposeSemis(position.currentItemId, position.transposeSemis);
      }),
    [],
  );
}
