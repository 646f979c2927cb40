import { SIZES, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../text/Text";
import { VoiceOverAnnouncement } from "../text/VoiceOverAnnouncement";
import { Spinner } from "./Spinner";

interface ActivityRowProps {
  readonly message: string;
  /** A button after the message. */
  readonly children?: ReactNode;
}

/** A spinner beside the name of a running task, which screen readers announce. */
export function ActivityRow({ message, children }: ActivityRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <Spinner />
      <View aria-live="polite" style={styles.message}>
        <Text>{message}</Text>
      </View>
      {children}
      <VoiceOverAnnouncement speaksOnMount text={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
  },
  message: { flex: 1 },
});
