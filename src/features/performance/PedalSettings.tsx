import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { Card } from "@/src/components/layout/Card";
import { LinkRow } from "@/src/components/layout/LinkRow";
import { Section } from "@/src/components/layout/Section";

export function PedalSettings(): ReactNode {
  const { t } = useLingui();
  return (
    <Section title={t`Performance`}>
      <Card>
        <LinkRow icon="keyboard-outline" title={t`Pedals and keys`} href="/settings/pedals" />
      </Card>
    </Section>
  );
}
