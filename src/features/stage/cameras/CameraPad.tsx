import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { CameraMove, CameraSession } from "@worship/core/stage/camera/camera-session";
import { RADII, SPACING } from "@worship/tokens";
import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { AppState, StyleSheet, View } from "react-native";
import { IconButton } from "@/src/components/controls/IconButton";
import { SegmentedControl } from "@/src/components/controls/SegmentedControl";
import { Card } from "@/src/components/layout/Card";
import type { IconName } from "@/src/components/text/Icon";
import { reportStageError } from "../stage-errors";
import { useStageLock } from "../use-stage-lock";

const MOVE_BUTTONS: Record<CameraMove, { icon: IconName; label: MessageDescriptor }> = {
  upLeft: { icon: "arrow-top-left", label: msg`Turn up and left` },
  up: { icon: "arrow-up", label: msg`Tilt up` },
  upRight: { icon: "arrow-top-right", label: msg`Turn up and right` },
  left: { icon: "arrow-left", label: msg`Pan left` },
  right: { icon: "arrow-right", label: msg`Pan right` },
  downLeft: { icon: "arrow-bottom-left", label: msg`Turn down and left` },
  down: { icon: "arrow-down", label: msg`Tilt down` },
  downRight: { icon: "arrow-bottom-right", label: msg`Turn down and right` },
  in: { icon: "magnify-plus-outline", label: msg`Zoom in` },
  out: { icon: "magnify-minus-outline", label: msg`Zoom out` },
};
const BUTTON_SIZE = 60;
/** A screen reader cannot hold a button, so its activation moves the camera for this long. */
const NUDGE_DURATION_MS = 300;

/** Stops the camera when the pad is locked, left, unmounted or sent to the background. */
function useStopOnLeave(session: CameraSession): void {
  const isFocused = useIsFocused();
  const isLocked = useStageLock();
  useEffect(() => {
    if (!isFocused || isLocked) return;
    const stopCamera = (): void => void session.stopMoving().catch(reportStageError);
    const subscription = AppState.addEventListener("change", stopCamera);
    return () => {
      subscription.remove();
      stopCamera();
    };
  }, [session, isFocused, isLocked]);
}

export function CameraPad({ session }: { session: CameraSession }): ReactNode {
  const { t } = useLingui();
  const isLocked = useStageLock();
  const [speed, setSpeed] = useState(0.35);
  useStopOnLeave(session);
  const startMove = (move: CameraMove): void =>
    void session.startMoving(move, speed).catch(reportStageError);
  const stopMove = (): void => void session.stopMoving().catch(reportStageError);

  const renderMoveButtons = (...moves: CameraMove[]): ReactNode =>
    moves.map((move) => (
      <IconButton
        key={move}
        variant="tonal"
        icon={MOVE_BUTTONS[move].icon}
        label={t(MOVE_BUTTONS[move].label)}
        disabled={isLocked}
        style={styles.button}
        onPressIn={() => startMove(move)}
        onPressOut={stopMove}
        accessibilityActions={[{ name: "activate" }]}
        onAccessibilityAction={() => {
          if (isLocked) return;
          startMove(move);
          setTimeout(stopMove, NUDGE_DURATION_MS);
        }}
      />
    ));

  return (
    <Card style={styles.card}>
      <View style={styles.controls}>
        <View style={styles.pad}>
          {renderMoveButtons("upLeft", "up", "upRight", "left")}
          <IconButton
            icon="home-outline"
            label={t`Home position`}
            disabled={isLocked}
            style={styles.button}
            onPress={() => void session.moveHome().catch(reportStageError)}
          />
          {renderMoveButtons("right", "downLeft", "down", "downRight")}
        </View>
        <View style={styles.zoom}>{renderMoveButtons("in", "out")}</View>
      </View>
      <SegmentedControl
        label={t`Camera speed`}
        options={[
          { value: 0.12, label: t({ message: "Slow", context: "camera speed" }) },
          { value: 0.35, label: t({ message: "Medium", context: "camera speed" }) },
          { value: 0.8, label: t({ message: "Fast", context: "camera speed" }) },
        ]}
        value={speed}
        onChange={setSpeed}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  controls: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xl,
  },
  pad: {
    width: 3 * BUTTON_SIZE + 2 * SPACING.sm + 1,
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACING.sm,
  },
  zoom: { gap: SPACING.sm },
  button: { width: BUTTON_SIZE, height: BUTTON_SIZE, borderRadius: RADII.card },
});
