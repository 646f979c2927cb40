import { useLingui } from "@lingui/react/macro";
import { SPACING } from "@worship/tokens";
import { type ReactNode, useEffect, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { Chip } from "@/src/components/controls/Chip";
import { setScrollPos } from "./session-commands";
import { useSession } from "./session-store";

interface SectionButtonsProps {
  /** One entry per section. A section with an empty label gets no button. */
  readonly labels: readonly string[];
  /** The sung order omits the sections from this index on. */
  readonly sungSectionCount?: number;
}

export function SectionButtons({
  labels,
  sungSectionCount = labels.length,
}: SectionButtonsProps): ReactNode {
  const { t } = useLingui();
  const isMotionReduced = useReducedMotion();
  const currentIndex = useSession(({ position }) => Math.floor(position.scrollPos));
  const scrollRef = useRef<ScrollView>(null);
  const offsetsRef = useRef<number[]>([]);
  useEffect(() => {
    const offset = offsetsRef.current[currentIndex];
    if (offset !== undefined)
      scrollRef.current?.scrollTo({
        x: Math.max(0, offset - SPACING.xxxl),
        animated: !isMotionReduced,
      });
  }, [currentIndex, isMotionReduced]);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.buttons}
    >
      {labels.map((label, index) =>
        label ? (
          <View
            key={index}
            onLayout={({ nativeEvent }) => {
              offsetsRef.current[index] = nativeEvent.layout.x;
            }}
          >
            <Chip
              label={label}
              icon={index < sungSectionCount ? undefined : "plus"}
              aria-label={index < sungSectionCount ? label : t`${label}, not in the sung order`}
              aria-current={index === currentIndex}
              isSelected={index === currentIndex}
              onPress={() => setScrollPos(index)}
            />
          </View>
        ) : null,
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACING.sm, paddingHorizontal: SPACING.lg } });
