import { MAX_WIDTHS, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

interface LampstandPageProps {
  readonly candle: ReactNode;
  /** A row of controls below the scrolling content. */
  readonly controls: ReactNode;
  readonly children: ReactNode;
}

export const LAMPSTAND_CANDLE_SIZE = 132;

/** Centres the text between a candle and the controls. */
export function LampstandPage({ candle, controls, children }: LampstandPageProps): ReactNode {
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        {candle}
        <View style={styles.text}>{children}</View>
      </ScrollView>
      {controls}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: "center", paddingHorizontal: SPACING.xl },
  text: {
    flexGrow: 1,
    width: "100%",
    maxWidth: MAX_WIDTHS.content,
    justifyContent: "center",
    gap: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
});
