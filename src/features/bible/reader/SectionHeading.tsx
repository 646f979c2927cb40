import { useLingui } from "@lingui/react/macro";
import type { Translation } from "@worship/core/bible/bible";
import { SIZES, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { getDirectionStyle } from "@/src/components/bible/VerseText";
import { IconButton } from "@/src/components/controls/IconButton";
import { Text } from "@/src/components/text/Text";
import type { ParallelPassages } from "./ParallelPassagesSheet";

interface SectionHeadingProps {
  readonly heading: string;
  readonly parallels: readonly string[] | undefined;
  readonly translation: Translation;
  readonly scale: number | undefined;
  readonly onOpenParallels: (passages: ParallelPassages) => void;
}

export function SectionHeading({
  heading,
  parallels,
  translation,
  scale,
  onOpenParallels,
}: SectionHeadingProps): ReactNode {
  const { t } = useLingui();
  return (
    <View style={styles.row}>
      <Text
        role="heading"
        aria-level={2}
        variant="bodyStrong"
        color="textStrong"
        scale={scale}
        style={[styles.heading, getDirectionStyle(translation)]}
      >
        {heading}
      </Text>
      {parallels && (
        <IconButton
          icon="link-variant"
          label={t`Parallel passages`}
          onPress={() => onOpenParallels({ references: parallels, translationId: translation.id })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.lg,
  },
  heading: { flex: 1 },
});
