import { SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "./Card";

/** A card of list rows, which bring their own vertical padding. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.xs } });
