import type { FeatureSlots } from "@/src/components/slots/FeatureSlot";
import { AddHymnalButton } from "./AddHymnalButton";
import { HymnalMenuRows } from "./HymnalMenuRows";

export const slots: FeatureSlots = {
  order: 10,
  libraryEmptyActions: AddHymnalButton,
  libraryMenu: HymnalMenuRows,
};
