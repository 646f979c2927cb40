import AsyncStorage from "@react-native-async-storage/async-storage";
import * as v from "valibot";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import { createJSONStorage, persist, type StateStorage } from "zustand/middleware";
import { reportWriteFailure } from "../storage/write-failures";

export const SETTINGS_KEY_PREFIX = "settings/";

const storage: StateStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value).catch(reportWriteFailure),
  removeItem: (key) => AsyncStorage.removeItem(key).catch(reportWriteFailure),
};

/** A settings store with its value type erased, for code that handles all of them. */
interface RegisteredSettings {
  /** Resolves when the stored values have been read, or could not be. */
  readonly hydration: Promise<void>;
  readonly rehydrate: () => Promise<void> | void;
}

const registeredSettings = new Map<string, RegisteredSettings>();

/** Resolves when every store created so far has read its stored values. */
export async function waitForSettings(): Promise<void> {
  await Promise.all([...registeredSettings.values()].map(({ hydration }) => hydration));
}

/** Makes every store read its stored values again, after a restore has written them. */
export async function reloadSettings(): Promise<void> {
  await Promise.all([...registeredSettings.values()].map(({ rehydrate }) => rehydrate()));
}

/**
 * Creates a zustand store that is persisted in async-storage. Change it with `setState`.
 * Every entry of `schema` must be a `v.fallback`, which supplies its default.
 */
export function createSettingsStore<Values extends object>(
  name: string,
  schema: v.GenericSchema<unknown, Values>,
): UseBoundStore<StoreApi<Values>> {
  const parseValues = (stored: unknown): Values =>
    v.parse(schema, typeof stored === "object" ? { ...stored } : {});
  let markHydrated: () => void;
  const hydration = new Promise<void>((resolve) => (markHydrated = resolve));
  const store = create<Values>()(
    persist(() => parseValues({}), {
      name: SETTINGS_KEY_PREFIX + name,
      version: 1,
      storage: createJSONStorage(() => storage),
      merge: parseValues,
      onRehydrateStorage: () => () => markHydrated(),
    }),
  );
  registeredSettings.set(name, { hydration, rehydrate: store.persist.rehydrate });
  return store;
}
