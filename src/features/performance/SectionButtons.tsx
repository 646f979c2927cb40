import { SPACING } from "@worship/tokens";
import { type ReactNode, useEffect, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Chip } from "@/src/components/controls/Chip";
import { setScrollPos } from "./session-commands";
import { useSession } from "./session-store";

/** `labels` has one entry per section. A section with an empty label gets no button. */
export function SectionButtons({ labels }: { labels: readonly string[] }): ReactNode {
  const currentIndex = useSession(({ position }) => Math.floor(position.scrollPos));
  const scrollRef = useRef<ScrollView>(null);
  const offsetsRef = useRef<number[]>([]);
  useEffect(() => {
    const offset = offsetsRef.current[currentIndex];
    if (offset !== undefined)
      scrollRef.current?.scrollTo({ x: Math.max(0, offset - SPACING.xxxl) });
  }, [currentIndex]);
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
