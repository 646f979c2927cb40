import { beforeEach, expect, test, vi } from "vitest";
import { asyncStorage } from "@/dev/libraries/storage";
import * as v from "valibot";
import { reportWriteFailure } from "../storage/write-failures";
import { createSettingsStore, waitForSettings } from "./create-settings-store";

vi.mock("@react-native-async-storage/async-storage", () => ({ default: asyncStorage }));
vi.mock("../storage/write-failures");

async function openStore() {
  const store = createSettingsStore("test", v.object({ capoFret: v.fallback(v.number(), 0) }));
  await waitForSettings();
  return store;
}

beforeEach(async () => {
  vi.restoreAllMocks();
  await asyncStorage.clear();
});

test("a value is read back at the next launch", async () => {
  await (await openStore()).setState({ capoFret: 3 });
  expect((await openStore()).getState()).toEqual({ capoFret: 3 });
});

test("unreadable storage gives the defaults", async () => {
  vi.spyOn(asyncStorage, "getItem").mockRejectedValue(new Error("Database is locked"));
  expect((await openStore()).getState()).toEqual({ capoFret: 0 });
});

test("a refused write is reported", async () => {
  const error = new Error("SQLITE_FULL");
  vi.spyOn(asyncStorage, "setItem").mockRejectedValue(error);
  await (await openStore()).setState({ capoFret: 3 });
  expect(reportWriteFailure).toHaveBeenCalledWith(error);
});
