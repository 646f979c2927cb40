import { buildVerseSlides } from "@worship/core/slides/build-slides";
import { beforeEach, expect, test, vi } from "vitest";
import { asyncStorage } from "@/dev/libraries/storage";
import { createMemoryDatabase } from "@/dev/testing/memory-database";
import { generatedContent } from "@/scripts/content/generated-content";
import { useBibleSettings } from "@/lib/bible/use-bible-settings";
import { loadLivePassage } from "./use-live-passage";
import { usePerformanceSettings } from "./use-performance-settings";

vi.mock("@react-native-async-storage/async-storage", () => ({ default: asyncStorage }));
vi.mock("expo-localization", () => ({ getLocales: () => [] }));
vi.mock("@/lib/content/bundled-content", () => ({ bundledContent: generatedContent }));

const database = await createMemoryDatabase();

beforeEach(() => {
  useBibleSettings.setState({ defaultTranslationId: "ASV" });
  usePerformanceSettings.setState({ secondTranslationId: null });
});

async function loadFirstSlide(translationId) {
  const passage = await loadLivePassage(database, { verseRef: "PSA 23:1", translationId });
  return buildVerseSlides(passage.verses)[0].slide;
}

test("a verse item is projected in its own translation", async () => {
  expect(await loadFirstSlide("KJV")).toMatchObject({
    lines: ["The LORD is my shepherd; I shall not want."],
    credit: "Psalm 23:1 (KJV)",
  });
});

test("an item without a translation is projected in the default one", async () => {
  expect((await loadFirstSlide(null)).credit).toBe("Psalm 23:1 (ASV)");
});

test("a device that lacks the item's translation reads and credits its default one", async () => {
  expect(await loadFirstSlide("not_downloaded")).toMatchObject({
    lines: ["Jehovah is my shepherd; I shall not want."],
    credit: "Psalm 23:1 (ASV)",
  });
});

test("the second translation follows the item's own", async () => {
  usePerformanceSettings.setState({ secondTranslationId: "WEB" });
  expect((await loadFirstSlide("KJV")).credit).toBe("Psalm 23:1 (KJV) · Psalm 23:1 (WEB)");
});

test("an item in the second translation is paired with the default one", async () => {
  usePerformanceSettings.setState({ secondTranslationId: "KJV" });
  expect((await loadFirstSlide("KJV")).credit).toBe("Psalm 23:1 (KJV) · Psalm 23:1 (ASV)");
});
