import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";
import type * as Sqlite from "expo-sqlite";
import { createStandIn } from "./stand-in";

const items = new Map<string, string>();

export const asyncStorage = createStandIn<AsyncStorageStatic>({
  getItem: async (key) => items.get(key) ?? null,
  setItem: async (key, value) => void items.set(key, value),
  removeItem: async (key) => void items.delete(key),
  getAllKeys: async () => [...items.keys()],
  multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
  clear: async () => items.clear(),
});

const secrets = new Map<string, string>();

export const expoSecureStore = createStandIn<typeof import("expo-secure-store")>({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getItemAsync: async (key) => secrets.get(key) ?? null,
  setItemAsync: async (key, value) => void secrets.set(key, value),
  deleteItemAsync: async (key) => void secrets.delete(key),
});

function createDatabase(databasePath: string): Sqlite.SQLiteDatabase {
  return createStandIn({ databasePath, getAllAsync: async () => [], async closeAsync() {} });
}

export const expoSqlite = createStandIn<typeof Sqlite>({
  openDatabaseAsync: async (name) => createDatabase(name),
  deserializeDatabaseAsync: async () => createDatabase(":memory:"),
  async backupDatabaseAsync() {},
});
