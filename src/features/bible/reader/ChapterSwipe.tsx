import type { Translation } from "@worship/core/bible/bible";
import { SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

/** A handler is undefined at that end of the Bible. */
export interface ChapterTurns {
  readonly onPrevious: (() => void) | undefined;
  readonly onNext: (() => void) | undefined;
}

interface ChapterSwipeProps extends ChapterTurns {
  readonly direction: Translation["direction"];
  readonly children: ReactNode;
}

const TURN_DISTANCE = 64;

/** Turns the chapter on a sideways swipe, in the page order of the translation. */
export function ChapterSwipe({
  direction,
  onPrevious,
  onNext,
  children,
}: ChapterSwipeProps): ReactNode {
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SPACING.xl, SPACING.xl])
    .failOffsetY([-SPACING.lg, SPACING.lg])
    .onEnd(({ translationX }, isCompleted) => {
      if (!isCompleted || Math.abs(translationX) < TURN_DISTANCE) return;
      const isForward = direction === "rtl" ? translationX > 0 : translationX < 0;
      (isForward ? onNext : onPrevious)?.();
    });
  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View collapsable={false} style={styles.fill}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
