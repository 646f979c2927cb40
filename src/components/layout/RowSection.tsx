import type { ReactNode } from "react";
import { RowCard } from "./RowCard";
import { Section } from "./Section";

/** A heading over a card of list rows. */
export function RowSection({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Section title={title}>
      <RowCard>{children}</RowCard>
    </Section>
  );
}
