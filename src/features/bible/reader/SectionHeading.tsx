import { useLingui } from "@lingui/react/macro";
import type { Translation } from "@worship/core/bible/bible";
import { SIZES, SPACING } from "@worship/tokens";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { openPassage } from "@/src/components/bible/open-passage";
import { getDirectionStyle } from "@/src/components/bible/VerseText";
import { IconButton } from "@/src/components/controls/IconButton";
import { Sheet } from "@/src/components/overlays/Sheet";
import { Text } from "@/src/components/text/Text";
import { PassageLink } from "../PassageLink";

interface SectionHeadingProps {
  readonly heading: string;
  readonly parallels: readonly string[] | undefined;
  readonly translation: Translation;
  readonly scale: number | undefined;
}

export function SectionHeading({
  heading,
  parallels,
  translation,
  scale,
}: SectionHeadingProps): ReactNode {
  const { t } = useLingui();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openParallel = (reference: string): void => {
    setIsSheetOpen(false);
    openPassage(reference, { translationId: translation.id });
  };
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
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <Sheet title={t`Parallel passages`} onClose={() => setIsSheetOpen(false)}>
          {parallels?.map((reference) => (
            <PassageLink
              key={reference}
              reference={reference}
              translationId={translation.id}
              onPress={() => openParallel(reference)}
            />
          ))}
        </Sheet>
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
