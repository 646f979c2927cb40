import { BLACK_FRAME } from "@worship/core/slides/audience-frame";
import {
  buildSongSlides,
  buildVerseSlides,
  type PositionedSlide,
} from "@worship/core/slides/build-slides";
import { findSlide } from "@worship/core/slides/slide-navigation";
import { useEffect, useMemo } from "react";
import { setProgramFrame, showAudienceLyrics } from "@/src/features/audience";
import { useBandSession, useJoinedRoom } from "@/src/features/band";
import { useLoadedContent } from "./session-commands";
import { useSession } from "./session-store";
import type { LiveItemResult } from "./use-live-item";
import { useLivePassage } from "./use-live-passage";

/** Returns null until the session and its slides have loaded. */
function useSlides({ item, isLoading }: LiveItemResult): PositionedSlide[] | null {
  const { data: passage, error } = useLivePassage(item);
  const song = item?.song;
  const isRunning = useSession((session) => session.role !== null);
  const isPending = item ? !song && passage === undefined && !error : isLoading || !isRunning;
  return useMemo(() => {
    if (isPending) return null;
    return song ? buildSongSlides(song) : buildVerseSlides(passage?.verses ?? []);
  }, [song, passage, isPending]);
}

export function useIsAudienceDevice(): boolean {
  const isFollower = useSession((session) => session.role === "follower");
  return useBandSession(({ membership }) => membership?.role === "display") && isFollower;
}

/** Gives the audience outputs the slide at the session's position, or the one that the host sent. */
export function useAudienceFeed(live: LiveItemResult): void {
  const slides = useSlides(live);
  const hostFrame = useJoinedRoom(({ status, topics }) =>
    status === "ended" ? BLACK_FRAME : topics.frame,
  );
  const ownFrame = useSession(
    ({ position }) => slides && (findSlide(slides, position.scrollPos)?.slide ?? BLACK_FRAME),
  );
  const frame = hostFrame ?? ownFrame;
  const isAudienceDevice = useIsAudienceDevice();
  useEffect(() => useLoadedContent.setState({ slides }), [slides]);
  useEffect(() => {
    if (frame) setProgramFrame(frame);
  }, [frame]);
  useEffect(() => {
    if (isAudienceDevice) showAudienceLyrics();
  }, [isAudienceDevice]);
}
