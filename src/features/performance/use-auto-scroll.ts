import { useEffect } from "react";
import {
  type AnimatedRef,
  type default as Animated,
  scrollTo,
  useAnimatedRef,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
} from "react-native-reanimated";

/** A larger gap between the tracked and the real offset means that the user scrolled, or the end. */
const RESYNC_DISTANCE = 6;
const MAX_FRAME_MS = 100;

/** Scrolls the returned view on the UI thread at `pixelsPerSecond`. Zero stops it. */
export function useAutoScroll(pixelsPerSecond: number): AnimatedRef<Animated.ScrollView> {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const realOffset = useScrollOffset(scrollRef);
  // Scroll views round their offset, so slow speeds need a fractional offset of their own.
  const trackedOffset = useSharedValue(0);
  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    const hasDrifted = Math.abs(realOffset.get() - trackedOffset.get()) > RESYNC_DISTANCE;
    const distance = (pixelsPerSecond * Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_MS)) / 1000;
    trackedOffset.set((hasDrifted ? realOffset.get() : trackedOffset.get()) + distance);
    scrollTo(scrollRef, 0, trackedOffset.get(), false);
  }, false);
  useEffect(() => frameCallback.setActive(pixelsPerSecond > 0), [frameCallback, pixelsPerSecond]);
  return scrollRef;
}
