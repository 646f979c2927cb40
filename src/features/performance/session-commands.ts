import {
  findNeighbors,
  formatUnplannedId,
  type LiveItem,
  parseUnplannedId,
  type Position,
} from "@worship/core/performance/live-set";
import { BLACK_FRAME } from "@worship/core/slides/audience-frame";
import type { PositionedSlide } from "@worship/core/slides/build-slides";
import {
  findAdjacentSlide,
  findResumeSlide,
  isInSungOrder,
} from "@worship/core/slides/slide-navigation";
import { create } from "zustand";
import {
  stopAudienceVideo,
  setProgramFrame,
  stopAudienceOutput,
  useAudienceOutput,
} from "@/src/features/audience";
import { leaveBand, useBandSession, useJoinedRoom } from "@/src/features/band";
import { type Session, useSession } from "./session-store";

/** Perform continues a service that was left this recently. After that, it was a rehearsal. */
const CONTINUE_WINDOW_MS = 15 * 60_000;

interface LoadedContent {
  readonly items: readonly LiveItem[];
  /** The current item's slides, or null while they load. */
  readonly slides: readonly PositionedSlide[] | null;
}

/** Filled by PerformanceRuntime, so that the commands work from any screen. */
export const useLoadedContent = create<LoadedContent>(() => ({ items: [], slides: null }));

/** Returns whether other people's screens depend on this session, or it on theirs. */
function isSessionShared(): boolean {
  const { hosting, membership } = useBandSession.getState();
  return hosting !== null || membership !== null || useAudienceOutput.getState().isOn;
}

function beginSession(role: Session["role"], setlistId: string | null): void {
  const nowMs = Date.now();
  if (role === "leader" && useBandSession.getState().membership) leaveBand();
  useSession.setState(({ closedAtMs }) => ({
    ...useSession.getInitialState(),
    role,
    setlistId,
    startedAtMs: nowMs,
    itemStartedAtMs: nowMs,
    closedAtMs: closedAtMs === null ? null : nowMs,
  }));
}

function getLastSungScrollPos({ position: { scrollPos }, lastSungScrollPos }: Session): number {
  const slides = useLoadedContent.getState().slides ?? [];
  return isInSungOrder(slides, scrollPos) ? scrollPos : lastSungScrollPos;
}

function moveToPosition(position: Position, isFollowing: boolean): void {
  const { currentItemId } = position;
  const session = useSession.getState();
  if (!session.role) return;
  const isNewItem = currentItemId !== session.position.currentItemId;
  if (isNewItem) stopAudienceVideo();
  const isNewPlannedItem =
    currentItemId !== session.lastPlannedItemId && parseUnplannedId(currentItemId) === null;
  useSession.setState({
    position,
    isFollowing,
    lastSungScrollPos: isNewItem ? 0 : getLastSungScrollPos(session),
    ...(isNewPlannedItem && { lastPlannedItemId: currentItemId, itemStartedAtMs: Date.now() }),
  });
}

/** Leads the setlist from its first item, or continues if it is already running. */
export function startPerformance(setlistId: string): void {
  const { role, setlistId: runningSetlistId, closedAtMs } = useSession.getState();
  const isRecent = closedAtMs === null || Date.now() - closedAtMs < CONTINUE_WINDOW_MS;
  const isRunning = role === "leader" && runningSetlistId === setlistId;
  if (!isRunning || !(isRecent || isSessionShared())) beginSession("leader", setlistId);
}

export function clearSession(): void {
  stopAudienceOutput();
  setProgramFrame(BLACK_FRAME);
  beginSession(null, null);
}

export function endPerformance(): void {
  leaveBand();
  clearSession();
}

export function goToItem(currentItemId: string): void {
  const transposeSemis = useSession.getState().transposeByItemId[currentItemId] ?? 0;
  moveToPosition({ currentItemId, scrollPos: 0, transposeSemis }, false);
}

export function setScrollPos(scrollPos: number): void {
  moveToPosition({ ...useSession.getState().position, scrollPos }, false);
}

export function setTransposeSemis(itemId: string, transposeSemis: number): void {
  const { position, transposeByItemId } = useSession.getState();
  if ((transposeByItemId[itemId] ?? 0) === transposeSemis) return;
  useSession.setState({
    position: position.currentItemId === itemId ? { ...position, transposeSemis } : position,
    transposeByItemId: { ...transposeByItemId, [itemId]: transposeSemis },
  });
}

/** Performs one song by itself, or as an unplanned item of a service that others are watching. */
export function startSong(songId: string, transposeSemis: number): void {
  const itemId = formatUnplannedId({ type: "song", songId });
  const { role, position } = useSession.getState();
  if (position.currentItemId === itemId) return;
  if (!role || !isSessionShared()) beginSession("leader", null);
  // The key is set first, so that the band never receives the song in another one.
  setTransposeSemis(itemId, transposeSemis);
  goToItem(itemId);
}

/** Shows `verseRef`, such as `"JHN 3:16"`, as an unplanned item. */
export function showPassage(verseRef: string, translationId: string): void {
  if (!useSession.getState().role) beginSession("leader", null);
  goToItem(formatUnplannedId({ type: "verse", translationId, verseRef }));
}

function stepItem(direction: 1 | -1): void {
  const { position, lastPlannedItemId } = useSession.getState();
  const { items } = useLoadedContent.getState();
  const { previous, next } = findNeighbors(items, position.currentItemId, lastPlannedItemId);
  const item = direction === 1 ? next : previous;
  if (item) goToItem(item.id);
}

export function goToNextItem(): void {
  stepItem(1);
}

export function goToPreviousItem(): void {
  stepItem(-1);
}

/** Moves from an omitted section back into the sung order, or from the sung order to another item. */
export function leaveSectionRange(direction: 1 | -1): void {
  const slides = useLoadedContent.getState().slides ?? [];
  const { position, lastSungScrollPos } = useSession.getState();
  const slide = isInSungOrder(slides, position.scrollPos)
    ? undefined
    : findResumeSlide(slides, lastSungScrollPos, direction);
  if (slide) setScrollPos(slide.scrollPos);
  else stepItem(direction);
}

export function stepSlide(direction: 1 | -1): void {
  const { slides } = useLoadedContent.getState();
  if (!slides) return;
  const slide = findAdjacentSlide(slides, useSession.getState().position.scrollPos, direction);
  if (slide) setScrollPos(slide.scrollPos);
  else leaveSectionRange(direction);
}

export function followLeader(): void {
  if (useSession.getState().role !== "follower") {
    stopAudienceOutput();
    beginSession("follower", null);
  }
  const { position } = useJoinedRoom.getState().topics;
  if (position) moveToPosition(position, true);
}

export function markScreenOpen(): void {
  useSession.setState({ closedAtMs: null });
}

export function markScreenClosed(): void {
  useSession.setState({ closedAtMs: Date.now() });
  if (useSession.getState().setlistId === null && !isSessionShared()) endPerformance();
}
