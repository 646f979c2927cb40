import fc from "fast-check";
import { afterEach, describe, expect, it, vi } from "vitest";
import { formatIsoDate } from "../sets/service-dates";
import { getPlanDayDate, getPlanProgress, setDayCompleted, shiftPlan } from "./reading-plan";

const DAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

function createPlan(completedDays = [], startDate = "2027-01-01") {
  const days = DAY_INDEXES.map((index) => [`JHN ${index + 1}`]);
  return { id: "plan", title: "John", days, startDate, completedDays };
}

afterEach(() => vi.unstubAllEnvs());

describe("getPlanProgress", () => {
  it.each([
    ["the first day", [], "2027-01-01", 0, 0],
    ["two missed days", [0], "2027-01-04", 3, 2],
    ["a date before the start", [], "2026-12-31", 0, 0],
    ["a date after the end", [0, 1], "2027-06-01", 2, 5],
    ["a finished plan", DAY_INDEXES, "2027-01-03", null, 0],
  ])("handles %s", (_, completedDays, today, currentDayIndex, missedDayCount) => {
    expect(getPlanProgress(createPlan(completedDays), today)).toEqual({
      currentDayIndex,
      missedDayCount,
    });
  });

  it.each([
    ["America/New_York", "2027-03-12", "2027-03-16"],
    ["America/New_York", "2027-11-05", "2027-11-09"],
    ["America/Santiago", "2027-09-05", "2027-09-09"],
    ["Australia/Lord_Howe", "2027-10-01", "2027-10-05"],
    ["Asia/Kathmandu", "2028-02-26", "2028-03-01"],
    ["Pacific/Kiritimati", "2027-12-30", "2028-01-03"],
  ])("counts four days in %s from %s to %s", (timeZone, startDate, today) => {
    vi.stubEnv("TZ", timeZone);
    const plan = createPlan([], startDate);
    expect(getPlanProgress(plan, today).currentDayIndex).toBe(4);
    expect(formatIsoDate(getPlanDayDate(plan, 4))).toBe(today);
  });

  it.each([
    ["Asia/Kathmandu", 2],
    ["America/Los_Angeles", 1],
  ])("follows the local date of one instant in %s", (timeZone, expectedDayIndex) => {
    vi.stubEnv("TZ", timeZone);
    const today = formatIsoDate(new Date("2027-01-02T18:20:00Z"));
    expect(getPlanProgress(createPlan(), today).currentDayIndex).toBe(expectedDayIndex);
  });
});

describe("setDayCompleted", () => {
  it("records a day once", () => {
    expect(setDayCompleted(createPlan([1, 3]), 1, true).completedDays).toEqual([1, 3]);
  });

  it("clears a day", () => {
    expect(setDayCompleted(createPlan([1, 3]), 1, false).completedDays).toEqual([3]);
  });
});

describe("shiftPlan", () => {
  it("moves the first unread day to today", () => {
    expect(shiftPlan(createPlan([0, 1]), "2027-01-06")).toEqual(createPlan([0, 1], "2027-01-04"));
  });

  it("follows a skipped day with the next unread day", () => {
    const { days, startDate } = shiftPlan(createPlan([0, 2, 3]), "2027-01-05");
    expect(startDate).toBe("2027-01-02");
    expect(days.slice(3).flat()).toEqual(["JHN 2", "JHN 5", "JHN 6", "JHN 7"]);
  });

  it("leaves no missed day and loses no reading or progress", () => {
    const listCompletedReadings = ({ days, completedDays }) =>
      completedDays.map((index) => days[index]);
    fc.assert(
      fc.property(fc.subarray(DAY_INDEXES), fc.nat(400), (completedDays, elapsedDayCount) => {
        const plan = createPlan(completedDays);
        const today = formatIsoDate(getPlanDayDate(plan, elapsedDayCount));
        const shiftedPlan = shiftPlan(plan, today);
        expect(getPlanProgress(shiftedPlan, today).missedDayCount).toBe(0);
        expect([...shiftedPlan.days].sort()).toEqual(plan.days);
        expect(listCompletedReadings(shiftedPlan)).toEqual(listCompletedReadings(plan));
      }),
    );
  });
});
