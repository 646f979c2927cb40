import { DAILY_VERSE_GRADIENT, PRESSED_SCALES, RADII, SPACING } from "@worship/tokens";
import { LinearGradient } from "expo-linear-gradient";
import { type ReactNode, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from "react-native-reanimated";
import { Touchable } from "@/src/components/controls/Touchable";
import { Icon } from "@/src/components/text/Icon";
import { Text } from "@/src/components/text/Text";
import { ThemeContext } from "@/src/components/theme/use-theme";

export interface CardFace {
  readonly heading: string;
  readonly content: ReactNode;
  /** `content` as a screen reader speaks it. */
  readonly spokenText: string;
  /** Says what a press shows. */
  readonly hint: string;
}

interface FaceViewProps {
  readonly face: CardFace;
  readonly isBack: boolean;
  readonly isVisible: boolean;
}

const FLIP_DURATION_MS = 450;

function FaceView({ face, isBack, isVisible }: FaceViewProps): ReactNode {
  const hiddenAngle = isBack ? -180 : 180;
  const angle = useDerivedValue(() =>
    withTiming(isVisible ? 0 : hiddenAngle, { duration: FLIP_DURATION_MS }),
  );
  const flipStyle = useAnimatedStyle(() => ({
    opacity: Math.abs(angle.get()) < 90 ? 1 : 0,
    transform: [{ perspective: 1200 }, { rotateY: `${angle.get()}deg` }],
  }));
  return (
    <Animated.View aria-hidden={!isVisible} style={[styles.face, isBack && styles.back, flipStyle]}>
      <LinearGradient
        colors={DAILY_VERSE_GRADIENT}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.gradient}
      >
        <Text variant="eyebrow" color="textStrong">
          {face.heading}
        </Text>
        <View style={styles.content}>{face.content}</View>
        <View style={styles.hint}>
          <Icon name="rotate-3d-variant" size={18} color="textStrong" />
          <Text variant="supporting" color="textStrong" style={styles.hintText}>
            {face.hint}
          </Text>
        </View>
      </LinearGradient>
    </Animated.View>
  );
}

/** A two-sided card that turns over when pressed. It is as tall as its taller face. */
export function FlipCard({ front, back }: { front: CardFace; back: CardFace }): ReactNode {
  const [isFlipped, setIsFlipped] = useState(false);
  const [visibleFace, hiddenFace] = isFlipped ? [back, front] : [front, back];
  const flipCard = (): void => {
    setIsFlipped(!isFlipped);
    AccessibilityInfo.announceForAccessibility(hiddenFace.spokenText);
  };
  return (
    <ThemeContext value="dark">
      <Touchable
        aria-label={`${visibleFace.heading}. ${visibleFace.spokenText}`}
        accessibilityHint={visibleFace.hint}
        pressedScale={PRESSED_SCALES.button}
        onPress={flipCard}
        style={styles.card}
      >
        <FaceView face={front} isBack={false} isVisible={!isFlipped} />
        <FaceView face={back} isBack isVisible={isFlipped} />
      </Touchable>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row" },
  face: { width: "100%" },
  // Overlaps the front while staying in the row, so that both faces set the height.
  back: { marginLeft: "-100%" },
  gradient: { flexGrow: 1, gap: SPACING.md, padding: SPACING.xl, borderRadius: RADII.sheet },
  content: { flexGrow: 1, justifyContent: "center", gap: SPACING.sm },
  hint: { flexDirection: "row", alignItems: "center", justifyContent: "flex-end", gap: SPACING.sm },
  hintText: { flexShrink: 1 },
});
