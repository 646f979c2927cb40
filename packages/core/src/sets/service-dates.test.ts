import { expect, test } from "vitest";
import { suggestServiceDate } from "./service-dates";

const FRIDAY = new Date(2027, 0, 8);

test.each([
  ["the coming Saturday without services", [], "2027-01-09"],
  ["the weekday of a past service", ["2026-12-20"], "2027-01-10"],
  ["a week after a planned service", ["2026-12-20", "2027-01-13", null], "2027-01-20"],
])("suggests %s", (_, dates, expected) => {
  expect(
    suggestServiceDate(
      dates.map((serviceDate) => ({ serviceDate })),
      FRIDAY,
    ),
  ).toBe(expected);
});
