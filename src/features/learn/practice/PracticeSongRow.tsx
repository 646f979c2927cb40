import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { LinkRow } from "@/src/components/layout/LinkRow";
import type { SlotProps } from "@/src/components/slots/FeatureSlot";

export function PracticeSongRow({ song, closeMenu }: SlotProps["songMenu"]): ReactNode {
  const { t } = useLingui();
  return (
    <LinkRow
      icon="repeat"
      title={t`Practise`}
      href={{ pathname: "/song/[id]/practice", params: { id: song.id } }}
      closeMenu={closeMenu}
    />
  );
}
