import { once } from "node:events";
import { createEsvBible } from "@worship/core/bible/online/esv-api";
import { createOnlineBible, fetchCatalog } from "@worship/core/bible/online/free-use-api";
import { createBibleSearch } from "@worship/core/bible/search/search-bible";
import { afterAll, beforeAll, beforeEach, describe, expect, it } from "vitest";
import { createBibleApiServer, DEV_ESV_KEYS } from "@/dev/bible/bible-api-server";
import { generatedContent } from "@/scripts/content/generated-content";
import { createMemoryDatabase } from "@/dev/testing/memory-database";
import {
  createDownloadedBible,
  deleteDownload,
  listDownloadedTranslations,
} from "./download-repository";
import { startDownload, useDownloads } from "./use-downloads";

const JOHN_3 = { book: "JHN", chapter: 3 };
const server = createBibleApiServer();
let baseUrl, translationsById, database;
let requestCount = 0;

beforeAll(async () => {
  await once(server.on("request", () => requestCount++).listen(0, "127.0.0.1"), "listening");
  baseUrl = `http://127.0.0.1:${server.address().port}`;
  translationsById = Object.fromEntries(
    (await fetchCatalog(baseUrl)).map(({ translation }) => [translation.id, translation]),
  );
});

beforeEach(async () => {
  database = await createMemoryDatabase();
  requestCount = 0;
});

afterAll(() => void server.close());

describe("reading online", () => {
  it("reads a catalog entry's language and direction", () => {
    expect(translationsById.heb_sample).toMatchObject({
      lang: "he",
      direction: "rtl",
      storage: "online",
    });
  });

  it("reads a chapter", async () => {
    const verses = await createOnlineBible(baseUrl, translationsById.eng_gospels).readChapter(
      JOHN_3,
    );
    expect(verses[15].text).toContain("For God so loved the world");
  });

  it("returns no verses for a chapter that a partial Bible lacks", async () => {
    expect(
      await createOnlineBible(baseUrl, translationsById.hin_sample).readChapter({
        book: "PSA",
        chapter: 1,
      }),
    ).toEqual([]);
  });

  it("reports an HTML page", async () => {
    await expect(
      createOnlineBible(baseUrl, translationsById.eng_html).readChapter(JOHN_3),
    ).rejects.toMatchObject({ kind: "bad-response" });
  });

  it("reports a closed port as offline", async () => {
    const closedServer = createBibleApiServer();
    await once(closedServer.listen(0, "127.0.0.1"), "listening");
    const { port } = closedServer.address();
    await once(closedServer.close(), "close");
    await expect(fetchCatalog(`http://127.0.0.1:${port}`)).rejects.toMatchObject({
      kind: "offline",
    });
  });
});

describe("downloading", () => {
  it("makes a translation searchable", async () => {
    await startDownload(database, baseUrl, translationsById.eng_gospels);
    const [translation] = await listDownloadedTranslations(database);
    const { verseIds } = await createBibleSearch(generatedContent)(
      createDownloadedBible(database, translation),
      "so loved the world",
    );
    expect(verseIds[0]).toBe(43_003_016);
  });

  it.each([
    ["eng_html", "bad-response"],
    ["eng_dropped", "broken-download"],
    ["eng_incomplete", "broken-download"],
  ])("installs nothing of %s", async (translationId, kind) => {
    await startDownload(database, baseUrl, translationsById[translationId]);
    expect(useDownloads.getState()[translationId]).toMatchObject({
      status: "failed",
      error: { kind },
    });
    expect(await listDownloadedTranslations(database)).toEqual([]);
  });

  it("installs nothing when a write fails", async () => {
    await database.write([], (transaction) =>
      transaction.run(
        "CREATE TRIGGER simulateFullDisk BEFORE INSERT ON downloadedChapters WHEN new.book = 'JHN' BEGIN SELECT raise(FAIL, 'full'); END",
      ),
    );
    expect(await startDownload(database, baseUrl, translationsById.eng_gospels)).toBe(false);
    expect(await listDownloadedTranslations(database)).toEqual([]);
  });

  it("installs nothing after a cancellation", async () => {
    const download = startDownload(database, baseUrl, translationsById.eng_gospels);
    useDownloads.getState().eng_gospels.cancel();
    expect([await download, useDownloads.getState().eng_gospels]).toEqual([false, undefined]);
  });

  it("removes a translation's chapters with it", async () => {
    await startDownload(database, baseUrl, translationsById.hin_sample);
    await deleteDownload(database, "hin_sample");
    expect(await database.query("SELECT * FROM downloadedChapters")).toEqual([]);
  });
});

describe("the ESV", () => {
  const createBible = (key = DEV_ESV_KEYS.accepted) => createEsvBible(baseUrl, key);

  it("splits a chapter into verses", async () => {
    expect((await createBible().readChapter(JOHN_3))[15]).toMatchObject({
      verse: 16,
      text: expect.stringMatching(/^For God.*life\.$/),
    });
  });

  it.each([
    ["wrong-key", "refused-key"],
    [DEV_ESV_KEYS.throttled, "throttled"],
  ])("reports the key %s as %s", async (key, kind) => {
    await expect(createBible(key).readChapter(JOHN_3)).rejects.toMatchObject({ kind });
  });

  it("sends at most 60 requests a minute", async () => {
    const bible = createBible();
    await Promise.allSettled(
      Array.from({ length: 70 }, (_, index) =>
        bible.readChapter({ book: "PSA", chapter: index + 1 }),
      ),
    );
    expect(requestCount).toBe(60);
  });

  it.each([
    ["keeps a chapter within the limits", "JHN", [1, 2, 1], 2],
    ["keeps at most half a book", "RUT", [1, 2, 1], 3],
    ["keeps at most 500 verses", "PSA", [119, 78, 89, 18, 106, 105, 107, 37, 119], 9],
  ])("%s", async (_, book, chapters, expectedRequestCount) => {
    const bible = createBible();
    for (const chapter of chapters) await bible.readChapter({ book, chapter });
    expect(requestCount).toBe(expectedRequestCount);
  });
});
