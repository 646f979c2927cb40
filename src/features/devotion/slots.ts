import type { FeatureSlots } from "@/src/components/slots/FeatureSlot";
import { PassageMenuRows } from "./PassageMenuRows";
import { ChapterSummaryCard } from "./study/ChapterSummaryCard";

export const slots: FeatureSlots = {
  order: 25,
  chapterFooter: ChapterSummaryCard,
  passageMenu: PassageMenuRows,
};
