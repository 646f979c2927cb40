import type { FeatureSlots } from "@/src/components/slots/FeatureSlot";
import { AddVerseButton } from "./AddVerseButton";
import { BibleSettings } from "./BibleSettings";
import { LinkedVerses } from "./LinkedVerses";

export const slots: FeatureSlots = {
  order: 20,
  setlistAddActions: AddVerseButton,
  songFooter: LinkedVerses,
  settings: BibleSettings,
};
