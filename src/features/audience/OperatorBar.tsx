import { useLingui } from "@lingui/react/macro";
import { RADII, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/src/components/controls/Button";
import { IconButton } from "@/src/components/controls/IconButton";
import { useIsWide } from "@/src/components/layout/use-is-wide";
import { Icon } from "@/src/components/text/Icon";
import { createThemedStyles } from "@/src/components/theme/use-theme";
import {
  setAudienceBlack,
  showAudienceLyrics,
  useAudienceContent,
  useAudienceFrame,
  useAudienceOutput,
} from "./audience-store";
import { AudienceView } from "./AudienceView";

/** The operator's preview of the audience display, with its slide and black buttons. */
export function OperatorBar({
  onStepSlide,
}: {
  onStepSlide: (direction: 1 | -1) => void;
}): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const isWide = useIsWide();
  const frame = useAudienceFrame();
  const isBlack = useAudienceOutput((output) => output.isBlack);
  const { cueFrames, cueFrameIndex } = useAudienceContent();

  function stepSlide(direction: 1 | -1): void {
    if (cueFrames.length === 0) onStepSlide(direction);
    else if (cueFrames[cueFrameIndex + direction])
      useAudienceContent.setState({ cueFrameIndex: cueFrameIndex + direction });
    else showAudienceLyrics();
  }

  return (
    <View style={styles.bar}>
      <IconButton icon="chevron-left" label={t`Previous slide`} onPress={() => stepSlide(-1)} />
      <View
        role="group"
        aria-label={t`What the audience sees`}
        style={[styles.preview, isWide && styles.widePreview]}
      >
        {frame?.type === "video" ? (
          <View style={styles.videoMark}>
            <Icon name="movie-open-play-outline" />
          </View>
        ) : (
          <AudienceView frame={frame} />
        )}
      </View>
      <IconButton icon="chevron-right" label={t`Next slide`} onPress={() => stepSlide(1)} />
      <IconButton
        variant={isBlack ? "filled" : "tonal"}
        icon={isBlack ? "eye-outline" : "eye-off-outline"}
        label={isBlack ? t`End the black screen` : t`Black screen`}
        onPress={() => setAudienceBlack(!isBlack)}
      />
      {cueFrames.length > 0 && (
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
  widePreview: { width: 240 },
  videoMark: { flex: 1, alignItems: "center", justifyContent: "center" },
}));
