import Papa from "papaparse";
import { expect, test } from "vitest";
import { createTestSong } from "@/dev/testing/sample-songs";
import { formatUsageReport } from "./usage-report";

async function getReportRow(fields) {
  const csv = await formatUsageReport(
    [{ song: createTestSong(fields), serviceDates: ["2027-01-02", "2027-01-09"] }],
    ["Title"],
  );
  return Papa.parse(csv, { delimiter: ",", newline: "\r\n" }).data[1];
}

test("a row holds the licence details and the use count", async () => {
  expect(
    await getReportRow({ title: 'Holy, "Holy"', body: "{ccli: 1156}\n{copyright: Public domain}" }),
  ).toEqual(['Holy, "Holy"', "", "", "1156", "Public domain", "2", "2027-01-02 2027-01-09"]);
});

test.each(["=1+1", "@SUM(A1)", "-2\n+3"])(
  "the title %j stays text in a spreadsheet",
  async (title) => {
    expect((await getReportRow({ title }))[0]).toBe(`'${title}`);
  },
);
