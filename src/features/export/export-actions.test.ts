import { setupI18n } from "@lingui/core";
import { createLiveItem } from "@worship/core/performance/live-set";
import { expect, test, vi } from "vitest";
import { asyncStorage } from "@/dev/libraries/storage";
import { createMemoryDatabase } from "@/dev/testing/memory-database";
import { shareFile } from "@/lib/device/share-file";
import { generatedContent } from "@/scripts/content/generated-content";
import { exportCharts } from "./export-actions";
import { printHtml } from "./printer";

vi.mock("@react-native-async-storage/async-storage", () => ({ default: asyncStorage }));
vi.mock("expo-localization", () => ({ getLocales: () => [] }));
vi.mock("@/lib/content/bundled-content", () => ({ bundledContent: generatedContent }));
vi.mock("@lingui/core/macro", () => ({ msg: () => ({ id: "message" }) }));
vi.mock("@/lib/device/share-file", () => ({ shareFile: vi.fn() }));
vi.mock("./printer", () => ({ printHtml: vi.fn() }));

const i18n = setupI18n({ locale: "en", messages: { en: { message: ["message"] } } });
const database = await createMemoryDatabase();

function exportReading(translationId, format) {
  const item = createLiveItem({
    type: "verse",
    label: "Psalm",
    verseRef: "PSA 23:1",
    translationId,
  });
  return exportCharts(i18n, database, { setlist: { name: "Saturday" }, items: [item] }, format);
}

test("a printed reading is in its item's translation", async () => {
  await exportReading("ASV", "print");
  expect(printHtml.mock.lastCall[0]).toContain("Jehovah is my shepherd");
});

test("a reading shared as text is in its item's translation", async () => {
  await exportReading("ASV", "text");
  const [{ bytes }] = shareFile.mock.lastCall;
  expect(new TextDecoder().decode(bytes)).toContain("Jehovah is my shepherd");
});

test("a device that lacks the item's translation cites the default one", async () => {
  await exportReading("not_downloaded", "print");
  expect(printHtml.mock.lastCall[0]).toContain("Psalm 23:1 (WEB)");
});
