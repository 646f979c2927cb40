import { useLingui } from "@lingui/react/macro";
import { SPACING } from "@worship/tokens";
import { type ReactNode, useState } from "react";
import { Pressable, StyleSheet } from "react-native";
import { playHaptic } from "@/lib/device/haptics";
import { hideToast, showToast } from "@/src/components/overlays/toast";
import { Text } from "@/src/components/text/Text";
import { Candle, FLAME_HOLD_DURATION_MS } from "./Candle";

/** A candle that starts prayer when held. A tap offers the same action to those who cannot hold. */
export function PrayerFlame({ size, onPray }: { size: number; onPray: () => void }): ReactNode {
  const { t } = useLingui();
  const [isHeld, setIsHeld] = useState(false);
  const actionLabel = t`Start prayer`;
  const startPrayer = (): void => {
    hideToast();
    playHaptic("longPress");
    onPray();
  };
  return (
    <Pressable
      role="button"
      accessibilityActions={[
        { name: "activate", label: actionLabel },
        { name: "longpress", label: actionLabel },
      ]}
      onAccessibilityAction={startPrayer}
      delayLongPress={FLAME_HOLD_DURATION_MS}
      onLongPress={startPrayer}
      onPressIn={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      onPress={() =>
        showToast(t`Hold a little longer.`, { label: actionLabel, onPress: startPrayer })
      }
      style={styles.flame}
    >
      <Candle size={size} isHeld={isHeld} />
      <Text variant="supporting" color="textMuted" selectable={false} style={styles.hint}>
        {t`Hold the flame to pray`}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  flame: { alignSelf: "center", alignItems: "center", gap: SPACING.xs },
  hint: { textAlign: "center" },
});
