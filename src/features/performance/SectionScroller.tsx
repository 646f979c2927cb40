import {
  convertOffsetToPosition,
  convertPositionToOffset,
  getPageOffset,
  type ScrollGeometry,
} from "@worship/core/performance/scroll-geometry";
import { SPACING } from "@worship/tokens";
import { type ReactNode, useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { type NativeScrollEvent, type NativeSyntheticEvent, StyleSheet, View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { setScrollPos } from "./session-commands";
import { useSession } from "./session-store";
import { useAutoScroll } from "./use-auto-scroll";
import { usePedals } from "./use-pedals";

interface SectionScrollerProps {
  readonly sections: readonly ReactNode[];
  /** The session's scrollPos at the top of the first section. */
  readonly startIndex?: number;
  readonly columnCount?: number;
  readonly pixelsPerSecond?: number;
  readonly onToggleScroll?: () => void;
}

/** Space after the last section, so that it can scroll up to the reading line. */
const END_SPACE_FRACTION = 0.75;

/** Scrolls to the session's position, and moves that position when the user or auto-scroll scrolls. */
export function SectionScroller({
  sections,
  startIndex = 0,
  columnCount = 1,
  pixelsPerSecond = 0,
  onToggleScroll,
}: SectionScrollerProps): ReactNode {
  const [heightsByIndex, setHeightsByIndex] = useState<Record<number, number>>({});
  const [viewportHeight, setViewportHeight] = useState(0);
  const [isDragging, setIsDragging] = useState(false);
  const scrollRef = useAutoScroll(isDragging ? 0 : pixelsPerSecond);
  /** Where the view is, or where its current animation will end. */
  const offsetRef = useRef(0);
  /** False from a scroll that this component starts until the user's next touch or wheel turn. */
  const isUserScrollRef = useRef(false);
  /** True while the session's listeners are told of a position that the view already shows. */
  const isReportingRef = useRef(false);
  const isMotionReduced = useReducedMotion();
  const sectionCount = sections.length;
  const isAutoScrolling = pixelsPerSecond > 0;
  const geometry = useMemo((): ScrollGeometry => {
    const sectionHeights = Array.from(
      { length: sectionCount },
      (_, index) => heightsByIndex[index] ?? 0,
    );
    return { sectionHeights, columnCount, viewportHeight };
  }, [heightsByIndex, sectionCount, columnCount, viewportHeight]);

  function scrollToOffset(offset: number, isAnimated: boolean): void {
    offsetRef.current = offset;
    isUserScrollRef.current = false;
    scrollRef.current?.scrollTo({
      y: offset,
      animated: isAnimated && !isAutoScrolling && !isMotionReduced,
    });
  }

  function reportPosition(scrollPos: number): void {
    isReportingRef.current = true;
    setScrollPos(scrollPos);
    isReportingRef.current = false;
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    if (!isUserScrollRef.current && !isAutoScrolling) return;
    offsetRef.current = nativeEvent.contentOffset.y;
    const scrollPos = startIndex + convertOffsetToPosition(geometry, offsetRef.current);
    const distance = scrollPos - useSession.getState().position.scrollPos;
    if (isUserScrollRef.current ? distance !== 0 : distance > 0) reportPosition(scrollPos);
  }

  function turnPage(direction: 1 | -1): boolean {
    // An unmeasured chart would count as ended, and the pedal would skip the item.
    if (heightsByIndex[sectionCount - 1] === undefined) return true;
    const offset = getPageOffset(geometry, offsetRef.current, direction);
    if (offset === null) return false;
    scrollToOffset(offset, true);
    reportPosition(startIndex + convertOffsetToPosition(geometry, offset));
    return true;
  }

  const showSessionPosition = useEffectEvent((isAnimated: boolean) => {
    const { scrollPos } = useSession.getState().position;
    if (!isReportingRef.current)
      scrollToOffset(convertPositionToOffset(geometry, scrollPos - startIndex), isAnimated);
  });
  useEffect(() => {
    if (geometry.viewportHeight > 0) showSessionPosition(false);
  }, [geometry]);
  useEffect(
    () =>
      useSession.subscribe(({ position }, previous) => {
        if (position !== previous.position) showSessionPosition(true);
      }),
    [],
  );
  usePedals({ turnPage, toggleScroll: onToggleScroll });

  const markUserScroll = (): void => {
    isUserScrollRef.current = true;
  };
  // Browsers send these instead of onScrollBeginDrag.
  const browserInputProps = { onWheel: markUserScroll, onTouchMove: markUserScroll };

  return (
    <Animated.ScrollView
      {...browserInputProps}
      ref={scrollRef}
      testID="performance-scroll"
      tabIndex={0}
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      onScroll={handleScroll}
      onScrollBeginDrag={() => {
        markUserScroll();
        setIsDragging(true);
      }}
      onScrollEndDrag={() => setIsDragging(false)}
      style={styles.viewport}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: viewportHeight * END_SPACE_FRACTION },
      ]}
    >
      {sections.map((section, index) => (
        <View
          key={index}
          testID="performance-section"
          style={[styles.section, { width: `${100 / columnCount}%` }]}
          onLayout={({ nativeEvent: { layout } }) =>
            setHeightsByIndex((heights) => ({ ...heights, [index]: layout.height }))
          }
        >
          {section}
        </View>
      ))}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-start" },
  section: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
});
