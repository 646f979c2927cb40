import type { UseQueryResult } from "@tanstack/react-query";
import type { KeyboardPreset, StageDevices } from "@worship/core/stage/devices";
import { useDatabaseQuery } from "../storage/use-database";
import { DEVICE_TABLES, getSongPresetId, listStageDevices } from "./device-repository";

export function useStageDevices(): UseQueryResult<StageDevices> {
  return useDatabaseQuery({
    queryKey: ["stage-devices"],
    tables: Object.values(DEVICE_TABLES).map(({ name }) => name),
    load: listStageDevices,
  });
}

export function useSongKeyboardPreset(songId: string): KeyboardPreset | undefined {
  const { data: presetId } = useDatabaseQuery({
    queryKey: ["song-keyboard-preset", songId],
    tables: ["songKeyboardPresets"],
    load: (database) => getSongPresetId(database, songId),
  });
  return useStageDevices().data?.keyboardPresets.find(({ id }) => id === presetId);
}
