import type { KeyboardPreset, StageDevices } from "@worship/core/stage/devices";
import { type TableDefinition, upsertRows } from "../storage/bulk-rows";
import type { Database, SqlReader } from "../storage/database";

export type DeviceKind = keyof StageDevices;
export type Device<Kind extends DeviceKind> = StageDevices[Kind][number];

export const DEVICE_TABLES: { readonly [Kind in DeviceKind]: TableDefinition<Device<Kind>> } = {
  mixers: {
    name: "mixerProfiles",
    primaryKey: ["id"],
    columns: ["id", "name", "brand", "host", "port", "midiChannel", "faderLaw", "lastSeen"],
  },
  cameras: {
    name: "cameras",
    primaryKey: ["id"],
    columns: ["id", "name", "protocol", "host", "port"],
  },
  cameraPresets: {
    name: "cameraPresets",
    primaryKey: ["id"],
    columns: ["id", "cameraId", "name", "presetNumber"],
  },
  keyboardPresets: {
    name: "keyboardPresets",
    primaryKey: ["id"],
    columns: ["id", "name", "model", "midiChannel", "sound"],
  },
};

/** Lists come in the order of creation, so that buttons stay where the operator learned them. */
export async function listStageDevices(reader: SqlReader): Promise<StageDevices> {
  const listRows = <Row>(kind: DeviceKind): Promise<Row[]> =>
    reader.query<Row>(`SELECT * FROM ${DEVICE_TABLES[kind].name} ORDER BY rowid`);
  const presetRows = await listRows<Omit<KeyboardPreset, "sound"> & { sound: string }>(
    "keyboardPresets",
  );
  return {
    mixers: await listRows("mixers"),
    cameras: await listRows("cameras"),
    cameraPresets: await listRows("cameraPresets"),
    keyboardPresets: presetRows.map((row) => ({ ...row, sound: JSON.parse(row.sound) })),
  };
}

export function saveDevice<Kind extends DeviceKind>(
  database: Database,
  kind: Kind,
  device: Device<Kind>,
): Promise<void> {
  const table: TableDefinition<Device<Kind>> = DEVICE_TABLES[kind];
  return database.write([table.name], (transaction) => upsertRows(transaction, table, [device]));
}

export function markMixerSeen(database: Database, mixerId: string): Promise<void> {
  return database.write(["mixerProfiles"], (transaction) =>
    transaction.run("UPDATE mixerProfiles SET lastSeen = ? WHERE id = ?", [
      new Date().toISOString(),
      mixerId,
    ]),
  );
}

export async function getSongPresetId(reader: SqlReader, songId: string): Promise<string | null> {
  const [row] = await reader.query<{ presetId: string }>(
    "SELECT presetId FROM songKeyboardPresets WHERE songId = ?",
    [songId],
  );
  return row?.presetId ?? null;
}

export function setSongPresetId(
  database: Database,
  songId: string,
  presetId: string | null,
): Promise<void> {
  return database.write(["songKeyboardPresets"], (transaction) =>
    presetId === null
      ? transaction.run("DELETE FROM songKeyboardPresets WHERE songId = ?", [songId])
      : transaction.run("REPLACE INTO songKeyboardPresets (songId, presetId) VALUES (?, ?)", [
          songId,
          presetId,
        ]),
  );
}

export async function getSetItemPresetId(
  reader: SqlReader,
  setItemId: string,
): Promise<string | null> {
  const [row] = await reader.query<{ presetId: string }>(
    "SELECT presetId FROM songKeyboardPresets JOIN setItems USING (songId) WHERE setItems.id = ?",
    [setItemId],
  );
  return row?.presetId ?? null;
}
