import type { FeatureSlots } from "@/src/components/slots/FeatureSlot";
import { ExportLibraryRow, ShareServiceRow } from "./MenuRows";
import { ShareRow } from "./ShareRow";

export const slots: FeatureSlots = {
  order: 70,
  songMenu: ShareRow,
  setlistMenu: ShareServiceRow,
  libraryMenu: ExportLibraryRow,
};
