import { SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "./Card";
import { Section } from "./Section";

/** A heading over a card of list rows, which bring their own vertical padding. */
export function RowSection({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Section title={title}>
      <Card style={styles.card}>{children}</Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.xs } });
