import { createHymnId, getHymn, HYMNAL_PATH } from "@worship/core/hymnal/hymnal";
import { createSetItemFields } from "@worship/core/sets/setlist";
import { beforeEach, describe, expect, test } from "vitest";
import { generatedContent } from "@/scripts/content/generated-content";
import { createMemoryDatabase } from "@/dev/testing/memory-database";
import { createTestSong } from "@/dev/testing/sample-songs";
import { saveSetItems } from "../sets/set-item-repository";
import { saveSetlist } from "../sets/setlist-repository";
import { getSong, listSongSummaries, saveSongs } from "../songs/song-repository";
import { deleteWithUndo } from "../storage/undoable-delete";
import { addHymnal, getHymnalStatus } from "./hymnal-commands";

const HYMN_COUNT = 3;
const FIRST_HYMN_ID = createHymnId(1);
const SECOND_HYMN_ID = createHymnId(2);
const EDIT_TIME = "2030-01-01T00:00:00.000Z";
const hymns = (await generatedContent.readJson(HYMNAL_PATH)).slice(0, HYMN_COUNT);
const content = { readJson: async () => hymns };
let database;

function saveSong(song) {
  return database.write(["songs"], (transaction) => saveSongs(transaction, [song]));
}

async function editSong(songId, changes) {
  await saveSong({ ...(await getSong(database, songId)), ...changes, updatedAt: EDIT_TIME });
}

function createSetlist(setlistId, songIds) {
  const setlist = {
    id: setlistId,
    name: setlistId,
    serviceDate: null,
    startTime: null,
    notes: "",
    createdAt: EDIT_TIME,
  };
  const items = songIds.map((songId, position) => ({
    ...createSetItemFields({ type: "song", songId, label: "", durationSec: 60 }),
    id: `${setlistId}-${position}`,
    setlistId,
    position,
  }));
  return database.write(["setlists", "setItems"], async (transaction) => {
    await saveSetlist(transaction, setlist);
    await saveSetItems(transaction, items);
  });
}

async function removeHymnal() {
  const { removableIds } = await getHymnalStatus(database, content);
  return deleteWithUndo(database, "songs", removableIds);
}

async function listSongIds() {
  return (await listSongSummaries(database)).map(({ id }) => id);
}

beforeEach(async () => {
  database = await createMemoryDatabase();
});

test("a fixed id resolves to its hymn before the hymnal is added", async () => {
  const hymn = await getHymn(generatedContent, "48594d4e-414c-8000-8000-000000000012");
  expect(hymn).toMatchObject({ title: "Blessed Assurance", source: "hymnal" });
});

test.each(["other-song", createHymnId(999)])("the id %s resolves to no hymn", async (songId) => {
  expect(await getHymn(generatedContent, songId)).toBeNull();
});

test("every bundled hymn is removable after it is added", async () => {
  await addHymnal(database, generatedContent);
  expect((await getHymnalStatus(database, generatedContent)).removableIds).toHaveLength(64);
});

test("concurrent additions save each hymn once", async () => {
  const additions = [addHymnal(database, content), addHymnal(database, content)];
  expect((await Promise.all(additions)).sort()).toEqual([0, HYMN_COUNT]);
});

describe("after the hymnal is added", () => {
  beforeEach(async () => {
    await addHymnal(database, content);
  });

  test("the library holds every hymn", async () => {
    expect(await listSongIds()).toHaveLength(HYMN_COUNT);
  });

  test("adding again adds nothing", async () => {
    expect(await addHymnal(database, content)).toBe(0);
  });

  test("adding again keeps an edit", async () => {
    await editSong(FIRST_HYMN_ID, { body: "[G]Edited" });
    await addHymnal(database, content);
    expect(await getSong(database, FIRST_HYMN_ID)).toMatchObject({ body: "[G]Edited" });
  });

  test("adding again restores only a deleted hymn", async () => {
    await deleteWithUndo(database, "songs", FIRST_HYMN_ID);
    expect(await addHymnal(database, content)).toBe(1);
  });

  test("removal keeps the user's own songs", async () => {
    const song = createTestSong({ title: "Amazing Grace", hymnNumber: "Hymnal 5" });
    await saveSong(song);
    await removeHymnal();
    expect(await listSongIds()).toEqual([song.id]);
  });

  test.each([{ body: "[G]Edited" }, { title: "Renamed" }, { tempo: 50 }, { tags: ["Youth"] }])(
    "removal keeps a hymn with the edit %o",
    async (changes) => {
      await editSong(FIRST_HYMN_ID, changes);
      await removeHymnal();
      expect(await listSongIds()).toEqual([FIRST_HYMN_ID]);
    },
  );

  test("saving a hymn unchanged is not an edit", async () => {
    await editSong(FIRST_HYMN_ID, {});
    expect(await getHymnalStatus(database, content)).toMatchObject({ editedCount: 0 });
  });

  test("the status counts each setlist that would lose a hymn once", async () => {
    await editSong(FIRST_HYMN_ID, { tempo: 50 });
    await createSetlist("edited-only", [FIRST_HYMN_ID]);
    await createSetlist("two-removable", [SECOND_HYMN_ID, createHymnId(3)]);
    expect(await getHymnalStatus(database, content)).toMatchObject({ setlistCount: 1 });
  });

  test("undoing the removal restores set items", async () => {
    await createSetlist("morning", [FIRST_HYMN_ID, SECOND_HYMN_ID]);
    const undoRemoval = await removeHymnal();
    await undoRemoval();
    expect(await database.query("SELECT id FROM setItems")).toHaveLength(2);
  });
});
