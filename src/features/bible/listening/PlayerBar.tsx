import { useLingui } from "@lingui/react/macro";
import type { Translation } from "@worship/core/bible/bible";
import {
  createReference,
  formatReference,
  type Reference,
  type VerseLocation,
} from "@worship/core/bible/reference";
import { MAX_WIDTHS, RADII, SIZES, SPACING } from "@worship/tokens";
import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { readAloudPlayer, useReadAloud } from "@/lib/bible/use-read-aloud";
import { useReferenceLanguage } from "@/src/components/bible/use-reference-language";
import { IconButton } from "@/src/components/controls/IconButton";
import { Touchable } from "@/src/components/controls/Touchable";
import { Text } from "@/src/components/text/Text";
import { FloatingBar } from "../reader/FloatingBar";
import { ServiceErrorNotice } from "../ServiceErrorNotice";

interface PlayerBarProps {
  readonly translation: Translation;
  readonly position: VerseLocation;
  readonly onOpenReference: (reference: Reference) => void;
  readonly onOpenOptions: () => void;
}

const CLOCK_INTERVAL_MS = 5000;
const MAX_FONT_SCALE = 1.3;

function TimeLeft({ deadline }: { deadline: number }): ReactNode {
  const { t } = useLingui();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  const minutes = Math.max(1, Math.ceil((deadline - now) / 60_000));
  return (
    <Text variant="label" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {t`Stops in ${minutes} min`}
    </Text>
  );
}

export function PlayerBar({
  translation,
  position,
  onOpenReference,
  onOpenOptions,
}: PlayerBarProps): ReactNode {
  const { t } = useLingui();
  const { status, sleepTimer, deadline, error } = useReadAloud();
  const reference = createReference(position.book, position.chapter, position.verse);
  const isPlaying = status === "playing";
  return (
    <View style={styles.player}>
      {error ? (
        <ServiceErrorNotice
          error={error}
          fallbackMessage={t`The voice stopped. Press play to go on, or choose another voice.`}
        />
      ) : null}
      <FloatingBar>
        <IconButton
          variant="filled"
          icon={isPlaying ? "pause" : "play"}
          label={isPlaying ? t`Pause reading` : t`Resume reading`}
          onPress={isPlaying ? readAloudPlayer.pause : readAloudPlayer.resume}
        />
        <Touchable
          testID="spoken-reference"
          accessibilityHint={t`Show this verse`}
          onPress={() => onOpenReference(reference)}
          style={styles.status}
        >
          <Text
            variant="button"
            color="textStrong"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {formatReference(reference, useReferenceLanguage(translation))}
          </Text>
          {deadline !== null && <TimeLeft key={deadline} deadline={deadline} />}
          {sleepTimer === "chapter-end" && (
            <Text variant="label" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {t`End of chapter`}
            </Text>
          )}
        </Touchable>
        <IconButton
          variant={sleepTimer ? "tonal" : "plain"}
          icon="timer-cog-outline"
          label={t`Sleep timer, speed and voice`}
          onPress={onOpenOptions}
        />
        <IconButton icon="stop" label={t`Stop reading`} onPress={readAloudPlayer.stop} />
      </FloatingBar>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { width: "100%", maxWidth: MAX_WIDTHS.dialog, gap: SPACING.xs },
  status: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: "center",
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.row,
  },
});
