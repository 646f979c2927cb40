import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { LinkRow } from "@/src/components/layout/LinkRow";
import { RowSection } from "@/src/components/layout/RowSection";

export function PedalSettings(): ReactNode {
  const { t } = useLingui();
  return (
    <RowSection title={t`Performance`}>
      <LinkRow icon="keyboard-outline" title={t`Pedals and keys`} href="/settings/pedals" />
    </RowSection>
  );
}
