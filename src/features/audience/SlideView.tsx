import { SLIDE_METRICS, type Slide } from "@worship/core/slides/audience-frame";
import { type ColorRole, THEMES } from "@worship/tokens";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/src/components/text/Text";

const { widthEm, heightEm, lineHeightEm, secondaryScale, creditScale } = SLIDE_METRICS;

interface SlideTextProps {
  readonly text: string;
  readonly fontSize: number;
  readonly color: ColorRole;
  readonly maxLineCount?: number;
}

function SlideText({ text, fontSize, color, maxLineCount }: SlideTextProps): ReactNode {
  if (!text || fontSize <= 0) return null;
  return (
    <Text
      variant="bodyStrong"
      allowFontScaling={false}
      numberOfLines={maxLineCount}
      style={[
        styles.text,
        { fontSize, lineHeight: fontSize * lineHeightEm, color: THEMES.night[color] },
      ]}
    >
      {text}
    </Text>
  );
}

/** Fills its parent. The text size depends on the screen alone, never on the amount of text. */
export function SlideView({ slide }: { slide: Slide }): ReactNode {
  const [fontSize, setFontSize] = useState(0);
  return (
    <View
      style={styles.slide}
      onLayout={({ nativeEvent: { layout } }) =>
        setFontSize(Math.min(layout.width / widthEm, layout.height / heightEm))
      }
    >
      <View
        testID="slide-words"
        style={[styles.words, { gap: fontSize / 3, paddingHorizontal: fontSize }]}
      >
        <SlideText text={slide.lines.join("\n")} fontSize={fontSize} color="textStrong" />
        <SlideText
          text={slide.secondaryLines.join("\n")}
          fontSize={fontSize * secondaryScale}
          color="accent"
        />
      </View>
      <View style={{ padding: fontSize * creditScale }}>
        <SlideText
          text={slide.credit}
          fontSize={fontSize * creditScale}
          color="textMuted"
          maxLineCount={2}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slide: { flex: 1, overflow: "hidden", backgroundColor: THEMES.night.page },
  words: { flex: 1, justifyContent: "center" },
  text: { textAlign: "center" },
});
