import type { FeatureSlots } from "@/src/components/slots/FeatureSlot";
import { MemorizeVerseRow } from "./flashcards/MemorizeVerseRow";
import { PracticeSongRow } from "./practice/PracticeSongRow";

export const slots: FeatureSlots = {
  order: 30,
  songMenu: PracticeSongRow,
  passageMenu: MemorizeVerseRow,
};
