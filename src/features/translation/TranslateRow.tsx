import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { LinkRow } from "@/src/components/layout/LinkRow";
import type { SlotProps } from "@/src/components/slots/FeatureSlot";

export function TranslateRow({ song, closeMenu }: SlotProps["songMenu"]): ReactNode {
  const { t } = useLingui();
  return (
    <LinkRow
      icon="translate"
      title={t`Translate lyrics`}
      href={{ pathname: "/song/[id]/translate", params: { id: song.id } }}
      closeMenu={closeMenu}
    />
  );
}
