import fc from "fast-check";
import { expect, test } from "vitest";
import BACKUP from "@/lib/backup/fixtures/content-1.json";
import { removeInvalidRecords } from "./remove-invalid-records";

function replaceValue(table, column, value) {
  const [firstRow, ...otherRows] = BACKUP.tables[table];
  const rows = [{ ...firstRow, [column]: value }, ...otherRows];
  return { ...BACKUP, tables: { ...BACKUP.tables, [table]: rows } };
}

test("a released backup keeps every record", async () => {
  expect(await removeInvalidRecords(BACKUP)).toEqual({ ...BACKUP, invalidRecordCount: 0 });
});

test.each([
  ["songs", "tags", "[1]", "[]"],
  ["songs", "updatedAt", "yesterday", "1970-01-01T00:00:00.000Z"],
  ["annotations", "createdAt", undefined, "1970-01-01T00:00:00.000Z"],
  ["setlists", "serviceDate", "2027-02-31", null],
  ["setItems", "servingPeople", "[{}]", "[]"],
  ["readingPlans", "completedDays", "[0,", "[]"],
  ["flashcards", "schedule", '{"dueAt":1}', null],
  ["chats", "context", "John 3", null],
  ["messages", "sources", "null", "[]"],
  ["messages", "details", '{"answer":{}}', null],
])("a row of %s whose %s is %s is kept with %s", async (table, column, value, expected) => {
  const { tables } = await removeInvalidRecords(replaceValue(table, column, value));
  expect(tables).toEqual(replaceValue(table, column, expected).tables);
});

test.each([
  ["songs", "body", null],
  ["readingPlans", "days", '["TIT 1"]'],
  ["flashcards", "subject", '{"deck":"verses"}'],
  ["mixerProfiles", "brand", "unknown"],
  ["keyboardPresets", "sound", "[1]"],
  ["cues", "action", '[{"type":"mute","mixerId":"mixer-1","strip":"piano","isMuted":true}]'],
  ["cues", "action", '[{"type":"constructor"}]'],
])("a row of %s whose %s is %s is left out", async (table, column, value) => {
  const { tables } = await removeInvalidRecords(replaceValue(table, column, value));
  expect(tables[table]).toEqual(BACKUP.tables[table].slice(1));
});

test("rows that depend on an invalid row are counted with it", async () => {
  const backup = await removeInvalidRecords(replaceValue("cameras", "port", 0));
  expect(backup).toMatchObject({
    invalidRecordCount: 2,
    tables: { cameras: [], cameraPresets: [] },
  });
});

test("a settings store that is not JSON is left out", async () => {
  const { settings } = await removeInvalidRecords({ ...BACKUP, settings: { general: "{" } });
  expect(settings).toEqual({});
});

test("an invalid cue action removes no row of another table", async () => {
  await fc.assert(
    fc.asyncProperty(fc.json(), async (json) => {
      const { tables } = await removeInvalidRecords(replaceValue("cues", "action", `[${json}]`));
      expect(tables).toEqual({ ...BACKUP.tables, cues: [] });
    }),
  );
});
