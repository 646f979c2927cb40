import { setDayCompleted } from "@worship/core/plans/reading-plan";
import { afterEach, expect, it, vi } from "vitest";
import { createMemoryDatabase } from "@/dev/testing/memory-database";
import { startReadingPlan, updateReadingPlan } from "./plan-commands";
import { getReadingPlan, listReadingPlans } from "./plan-repository";

vi.mock("expo-crypto", () => ({ randomUUID: () => crypto.randomUUID() }));

const DRAFT = { title: 'आशा "hope"', days: [["PSA 23", "JHN 10:1-18"], ["ROM 8"]] };

afterEach(() => vi.useRealTimers());

it("stores a plan that starts on the local date", async () => {
  const database = await createMemoryDatabase();
  vi.setSystemTime(new Date(2027, 2, 14, 23, 59));
  const id = await startReadingPlan(database, DRAFT);
  expect(await listReadingPlans(database)).toEqual([
    { ...DRAFT, id, startDate: "2027-03-14", completedDays: [] },
  ]);
});

it("keeps both of two concurrent updates", async () => {
  const database = await createMemoryDatabase();
  const id = await startReadingPlan(database, DRAFT);
  await Promise.all(
    [1, 0].map((dayIndex) =>
      updateReadingPlan(database, id, (plan) => setDayCompleted(plan, dayIndex, true)),
    ),
  );
  expect((await getReadingPlan(database, id)).completedDays).toEqual([0, 1]);
});

it.each([{ days: [] }, { days: [[]] }, { days: [["Hezekiah 3"]] }])(
  "rejects the days $days",
  async ({ days }) => {
    await expect(
      startReadingPlan(await createMemoryDatabase(), { title: "Plan", days }),
    ).rejects.toThrow(RangeError);
  },
);
