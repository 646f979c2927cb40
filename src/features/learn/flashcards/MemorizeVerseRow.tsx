import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { ListRow } from "@/src/components/layout/ListRow";
import type { SlotProps } from "@/src/components/slots/FeatureSlot";
import { useAddMemoryVerse } from "./use-add-memory-verse";

export function MemorizeVerseRow({
  reference,
  translationId,
  closeMenu,
}: SlotProps["passageMenu"]): ReactNode {
  const { t } = useLingui();
  const addMemoryVerse = useAddMemoryVerse();
  return (
    <ListRow
      icon="cards-outline"
      title={t`Memorise`}
      onPress={() => {
        addMemoryVerse(reference, translationId);
        closeMenu();
      }}
    />
  );
}
