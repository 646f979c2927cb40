import { MAX_WIDTHS, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

interface ScrollContentProps {
  readonly maxWidth?: number;
  /** False skips the keyboard tracking, which is slow to mount. */
  readonly hasTextFields?: boolean;
  readonly children: ReactNode;
}

/** A scrolling, centred column that keeps the focused field above the keyboard. */
export function ScrollContent({
  maxWidth = MAX_WIDTHS.content,
  hasTextFields = true,
  children,
}: ScrollContentProps): ReactNode {
  const column = <View style={[styles.column, { maxWidth }]}>{children}</View>;
  if (!hasTextFields) return <ScrollView keyboardShouldPersistTaps="handled">{column}</ScrollView>;
  return (
    <KeyboardAwareScrollView bottomOffset={SPACING.xl} keyboardShouldPersistTaps="handled">
      {column}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  column: {
    width: "100%",
    alignSelf: "center",
    gap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
});
