import { useLingui } from "@lingui/react/macro";
import { SPACING } from "@worship/tokens";
import { type ReactNode, useEffect, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Text } from "@/src/components/text/Text";
import { AudienceView, useAudienceFrame } from "@/src/features/audience";
import { ConnectionBadge, useBandSession } from "@/src/features/band";
import { EndPerformanceRow } from "./EndPerformanceRow";

const CONTROLS_TIMEOUT_MS = 6000;

/** A joined device that shows only the words. Its controls appear briefly after a tap. */
export function AudienceDeviceView(): ReactNode {
  const { t } = useLingui();
  const frame = useAudienceFrame();
  const isRemote = useBandSession(({ membership }) => membership?.transport === "remote");
  const [showsControls, setShowsControls] = useState(true);
  useEffect(() => {
    if (!showsControls) return;
    const timeout = setTimeout(() => setShowsControls(false), CONTROLS_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [showsControls]);
  return (
    <>
      <View style={styles.picture}>
        <AudienceView frame={frame} />
        <Pressable
          role="button"
          aria-label={t`Show the controls`}
          onPress={() => setShowsControls(!showsControls)}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {showsControls && (
        <View style={styles.controls}>
          <View style={styles.badge}>
            <ConnectionBadge />
          </View>
          {frame?.type !== "slide" && (
            <Text variant="supporting" color="textMuted">
              {isRemote
                ? t`Words appear for sets that are on this device.`
                : t`Words appear when the leader turns on “Show the words”.`}
            </Text>
          )}
          <EndPerformanceRow />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1 },
  controls: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  badge: { alignItems: "flex-start" },
});
