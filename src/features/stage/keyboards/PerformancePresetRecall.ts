import { parseUnplannedId } from "@worship/core/performance/live-set";
import type { KeyboardPreset } from "@worship/core/stage/devices";
import { useEffect } from "react";
import {
  getSetItemPresetId,
  getSongPresetId,
  listStageDevices,
} from "@/lib/stage/device-repository";
import type { SqlReader } from "@/lib/storage/database";
import { useDatabase } from "@/lib/storage/use-database";
import { useRunningPerformance } from "@/src/features/performance";
import { reportStageError } from "../stage-errors";
import { useStageSettings } from "../use-stage-settings";
import { recallKeyboardPreset } from "./recall-keyboard-preset";

async function findItemPreset(
  reader: SqlReader,
  itemId: string,
): Promise<KeyboardPreset | undefined> {
  const unplannedItem = parseUnplannedId(itemId);
  const presetId = await (unplannedItem?.type === "song"
    ? getSongPresetId(reader, unplannedItem.songId)
    : getSetItemPresetId(reader, itemId));
  return (await listStageDevices(reader)).keyboardPresets.find(({ id }) => id === presetId);
}

/** Recalls a song's keyboard preset when the performance reaches it, if the user has asked for that. */
export function PerformancePresetRecall(): null {
  const database = useDatabase();
  const itemId = useRunningPerformance((performance) => performance?.current?.id);
  useEffect(() => {
    if (!itemId || !useStageSettings.getState().followsPerformance) return;
    findItemPreset(database, itemId)
      .then((preset) => preset && recallKeyboardPreset(preset))
      .catch(reportStageError);
  }, [database, itemId]);
  return null;
}
