import { SPACING } from "@worship/tokens";
import { Children, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

const MIN_FIELD_WIDTH = 140;

/** Lays short fields side by side, and wraps them when there is no room. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
