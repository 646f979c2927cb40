import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { LinkRow } from "@/src/components/layout/LinkRow";
import type { SlotProps } from "@/src/components/slots/FeatureSlot";

export function ServiceCuesRow({ plan, closeMenu }: SlotProps["setlistMenu"]): ReactNode {
  const { t } = useLingui();
  return (
    <LinkRow
      icon="playlist-play"
      title={t`Cue list`}
      href={{ pathname: "/setlist/[id]/cues", params: { id: plan.setlist.id } }}
      closeMenu={closeMenu}
    />
  );
}
