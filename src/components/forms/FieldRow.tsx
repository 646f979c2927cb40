import { SPACING } from "@worship/tokens";
import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** Lays short fields side by side, and wraps them when there is no room. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  cell: { flexGrow: 1, flexBasis: 140 },
});
