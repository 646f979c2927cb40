import { SIZES, SPACING } from "@worship/tokens";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FeatureSlot } from "@/src/components/slots/FeatureSlot";
import { TranslationNotice } from "../translations/TranslationNotice";
import type { ChapterContent } from "./use-chapter";

/** The cards of other features, then the notice of each translation. */
export const ChapterEnd = memo(function ChapterEnd({
  content,
}: {
  content: ChapterContent;
}): ReactNode {
  const { book, chapter, translations } = content;
  return (
    <View style={styles.end}>
      <FeatureSlot name="chapterFooter" props={{ book, chapter }} />
      {translations.map((translation) => (
        <TranslationNotice key={translation.id} translation={translation} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  end: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.xxxl + 2 * SIZES.row,
  },
});
