import { useLingui } from "@lingui/react/macro";
import { RADII, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/src/components/controls/Button";
import { IconButton } from "@/src/components/controls/IconButton";
import { Icon } from "@/src/components/text/Icon";
import { Text } from "@/src/components/text/Text";
import { createThemedStyles } from "@/src/components/theme/use-theme";
import {
  setAudienceBlack,
  showAudienceLyrics,
  useAudienceContent,
  useAudienceFrame,
  useAudienceOutput,
} from "./audience-store";
import { AudienceView } from "./AudienceView";

interface OperatorBarProps {
  /** Puts a full-width preview above the buttons instead of between them. */
  readonly isLarge: boolean;
  readonly onStepSlide: (direction: 1 | -1) => void;
}

/** The operator's preview of the audience display, with its slide and black buttons. */
export function OperatorBar({ isLarge, onStepSlide }: OperatorBarProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const frame = useAudienceFrame();
  const isBlack = useAudienceOutput((output) => output.isBlack);
  const hasVideo = useAudienceContent((content) => content.videoFrame !== null);
  const stepSlide = hasVideo ? showAudienceLyrics : onStepSlide;

  const preview = (
    <View
      role="group"
      aria-label={t`What the audience sees`}
      style={[styles.preview, isLarge && styles.largePreview]}
    >
      {frame?.type === "video" ? (
        <View style={styles.videoMark}>
          <Icon name="movie-open-play-outline" />
          <Text variant="supporting">{t`Video`}</Text>
        </View>
      ) : (
        <AudienceView frame={frame} />
      )}
    </View>
  );

  return (
    <View style={[styles.bar, isLarge && styles.largeBar]}>
      {isLarge && preview}
      <IconButton icon="chevron-left" label={t`Previous slide`} onPress={() => stepSlide(-1)} />
      {!isLarge && preview}
      <IconButton icon="chevron-right" label={t`Next slide`} onPress={() => stepSlide(1)} />
      <IconButton
        variant={isBlack ? "filled" : "tonal"}
        icon={isBlack ? "eye-outline" : "eye-off-outline"}
        label={isBlack ? t`End the black screen` : t`Black screen`}
        onPress={() => setAudienceBlack(!isBlack)}
      />
      {hasVideo && (
        <Button variant="text" label={t`Back to the words`} onPress={showAudienceLyrics} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: SPACING.xs,
    paddingTop: SPACING.sm,
  },
  preview: {
    width: 176,
    aspectRatio: 16 / 9,
    overflow: "hidden",
    borderRadius: RADII.chip,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  largeBar: { columnGap: SPACING.xl, rowGap: SPACING.sm, padding: SPACING.md },
  largePreview: { width: "100%" },
  videoMark: { flex: 1, alignItems: "center", justifyContent: "center" },
}));
