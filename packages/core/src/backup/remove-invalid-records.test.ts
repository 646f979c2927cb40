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
  ["songs", "tags", "[1]"],
  ["songs", "updatedAt", "yesterday"],
  ["setlists", "serviceDate", "2027-02-31"],
  ["setItems", "servingPeople", "[{}]"],
  ["readingPlans", "days", '["TIT 1"]'],
  ["readingPlans", "completedDays", "[0,"],
  ["flashcards", "subject", '{"deck":"verses"}'],
  ["flashcards", "schedule", '{"dueAt":1}'],
  ["chats", "context", "John 3"],
  ["messages", "sources", "null"],
  ["messages", "details", '{"answer":{}}'],
  ["mixerProfiles", "brand", "unknown"],
  ["keyboardPresets", "sound", "[1]"],
  ["cues", "action", '[{"type":"mute","mixerId":"mixer-1","strip":"piano","isMuted":true}]'],
  ["cues", "action", '[{"type":"constructor"}]'],
])("a row of %s whose %s is %s is left out", async (table, column, value) => {
  const { tables } = await removeInvalidRecords(replaceValue(table, column, value));
  expect(tables[table]).toEqual(BACKUP.tables[table].slice(1));
});

test("rows that depend on an invalid row are counted with it", async () => {
  const backup = await removeInvalidRecords(replaceValue("chats", "context", "{"));
  expect(backup).toMatchObject({ invalidRecordCount: 2, tables: { chats: [], messages: [] } });
});

test("a settings store that is not JSON is left out", async () => {
  const { settings } = await removeInvalidRecords({ ...BACKUP, settings: { general: "{" } });
  expect(settings).toEqual({});
});

test("no JSON in a cue costs another table a row", async () => {
  await fc.assert(
    fc.asyncProperty(fc.json(), async (json) => {
      const { tables } = await removeInvalidRecords(replaceValue("cues", "action", `[${json}]`));
      expect(tables).toEqual({ ...BACKUP.tables, cues: [] });
    }),
  );
});
