import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { LinkRow } from "@/src/components/layout/LinkRow";
import type { SlotProps } from "@/src/components/slots/FeatureSlot";

export function PassageMenuRows({
  reference,
  translationId,
  closeMenu,
}: SlotProps["passageMenu"]): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <LinkRow
        icon="book-search-outline"
        title={t`Study this passage`}
        href={{ pathname: "/study", params: { ref: reference } }}
        closeMenu={closeMenu}
      />
      <LinkRow
        icon="candle"
        title={t`Open in Lampstand`}
        href={{ pathname: "/lampstand", params: { ref: reference, translation: translationId } }}
        closeMenu={closeMenu}
      />
    </>
  );
}
