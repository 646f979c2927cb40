import { useLingui } from "@lingui/react/macro";
import type { Cue } from "@worship/core/stage/cues/cue";
import { PRESSED_SCALES, RADII, SPACING } from "@worship/tokens";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { IconButton } from "@/src/components/controls/IconButton";
import { Touchable } from "@/src/components/controls/Touchable";
import { BottomBar } from "@/src/components/layout/BottomBar";
import { Icon } from "@/src/components/text/Icon";
import { Text } from "@/src/components/text/Text";
import { createThemedStyles } from "@/src/components/theme/use-theme";
import { SceneRecallDialog } from "../mixer/SceneRecallDialog";
import { useStageLock } from "../use-stage-lock";
import { isRunUnfinished, stopRunningCues, useCueRuns } from "./cue-runs";

interface GoBarProps {
  /** Absent after the last cue. */
  readonly next?: { readonly cue: Cue; readonly name: string; readonly itemLabel: string };
  readonly onGo: (cue: Cue) => void;
}

/** Larger text in this fixed bar would leave no room for the cue list. */
const MAX_FONT_SCALE = 1.3;

function listSceneNames({ actions }: Cue): string[] {
  return actions.flatMap((action) => (action.type === "scene" ? action.scene : []));
}

export function GoBar({ next, onGo }: GoBarProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const isLocked = useStageLock();
  const isRunning = useCueRuns((runs) => Object.values(runs).some(isRunUnfinished));
  const [unconfirmedCue, setUnconfirmedCue] = useState<Cue | null>(null);

  return (
    <BottomBar style={styles.bar}>
      {next && !isLocked ? (
        <Touchable
          aria-label={t`Go: ${{ name: next.name }}`}
          pressedScale={PRESSED_SCALES.button}
          style={[styles.go, styles.armed]}
          onPress={() =>
            listSceneNames(next.cue).length > 0 ? setUnconfirmedCue(next.cue) : onGo(next.cue)
          }
        >
          <Text variant="hero" color="onPrimary" maxFontSizeMultiplier={1.2}>
            {t({ message: "Go", context: "cue list" })}
          </Text>
          <View style={styles.texts}>
            <Text
              variant="bodyStrong"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              color="onPrimary"
              numberOfLines={2}
            >
              {next.name}
            </Text>
            <Text
              variant="supporting"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              color="onPrimary"
              numberOfLines={1}
            >
              {next.itemLabel}
            </Text>
          </View>
        </Touchable>
      ) : (
        <View style={styles.go}>
          <Icon name={next ? "lock" : "check-all"} size={28} color="textMuted" />
          <View style={styles.texts}>
            <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE} numberOfLines={2}>
              {next?.name ?? t`End of the cue list`}
            </Text>
            <Text variant="supporting" maxFontSizeMultiplier={MAX_FONT_SCALE} color="textMuted">
              {next ? t`Unlock to run this cue` : t`Tap a cue to run it again`}
            </Text>
          </View>
        </View>
      )}
      <IconButton
        variant="tonal"
        icon="stop"
        label={t`Stop fades and waits`}
        disabled={!isRunning}
        onPress={stopRunningCues}
      />
      {unconfirmedCue && (
        <SceneRecallDialog
          sceneName={listSceneNames(unconfirmedCue).join(", ")}
          onCancel={() => setUnconfirmedCue(null)}
          onConfirm={() => {
            setUnconfirmedCue(null);
            onGo(unconfirmedCue);
          }}
        />
      )}
    </BottomBar>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  go: {
    flex: 1,
    minHeight: 84,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.lg,
    paddingHorizontal: 20,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.sheet,
    backgroundColor: colors.inset,
  },
  armed: { backgroundColor: colors.primary },
  texts: { flex: 1 },
}));
