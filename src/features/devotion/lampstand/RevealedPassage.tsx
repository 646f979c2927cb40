import { useLingui } from "@lingui/react/macro";
import { formatCitation, type Passage } from "@worship/core/bible/passage";
import { splitIntoWords } from "@worship/core/devotion/lampstand";
import { BREAKPOINTS, SPACING } from "@worship/tokens";
import { type ReactNode, useEffect } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  clamp,
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { Text } from "@/src/components/text/Text";

interface RevealedItemProps {
  readonly index: number;
  /** The number of items revealed so far, with a fraction for the one that is fading in. */
  readonly progress: SharedValue<number>;
  readonly children: ReactNode;
}

const WORD_DURATION_MS = 420;
const WORD_GAP = 5;

/** Above this many characters, a passage is set smaller so that it fits a phone. */
const LONG_PASSAGE_LENGTH = 170;
const TEXT_SCALES = { long: 1.15, short: 1.5, tablet: 1.9 };

function RevealedItem({ index, progress, children }: RevealedItemProps): ReactNode {
  const style = useAnimatedStyle(() => ({ opacity: clamp(progress.get() - index, 0, 1) }));
  return (
    <Animated.View testID="revealed-item" style={[styles.item, style]}>
      {children}
    </Animated.View>
  );
}

/** Fades a passage in word by word, then its citation. A press, or reduced motion, shows it at once. */
export function RevealedPassage({ passage }: { passage: Passage }): ReactNode {
  const { t } = useLingui();
  const { text, translation } = passage;
  const words = splitIntoWords(text);
  const itemCount = words.length + 1;
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(isMotionReduced ? itemCount : 0);
  useEffect(() => {
    progress.set(
      withTiming(itemCount, { duration: itemCount * WORD_DURATION_MS, easing: Easing.linear }),
    );
  }, [itemCount, progress]);

  const { width, height, fontScale } = useWindowDimensions();
  const phoneScale = text.length > LONG_PASSAGE_LENGTH ? TEXT_SCALES.long : TEXT_SCALES.short;
  const scale = Math.min(width, height) >= BREAKPOINTS.tablet ? TEXT_SCALES.tablet : phoneScale;
  const citation = formatCitation(passage);
  return (
    <Pressable
      role="button"
      aria-label={`${text} ${citation}`}
      accessibilityHint={t`Shows the whole verse`}
      accessibilityLanguage={translation.lang}
      onPress={() => progress.set(itemCount)}
      style={styles.passage}
    >
      <View
        style={[
          styles.words,
          { columnGap: WORD_GAP * scale * fontScale },
          translation.direction === "rtl" && styles.rightToLeft,
        ]}
      >
        {words.map((word, index) => (
          <RevealedItem key={index} index={index} progress={progress}>
            <Text variant="verse" color="textStrong" scale={scale}>
              {word}
            </Text>
          </RevealedItem>
        ))}
      </View>
      <RevealedItem index={words.length} progress={progress}>
        <Text variant="button" color="accent" style={styles.citation}>
          {citation}
        </Text>
      </RevealedItem>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  passage: { gap: SPACING.lg },
  words: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  rightToLeft: { flexDirection: "row-reverse" },
  item: { maxWidth: "100%" },
  citation: { textAlign: "center" },
});
