import { expect, it } from "vitest";
import { getLinkedVerses, setLinkedVerses } from "./linked-verses";

it("reads typed references as stored ones", () => {
  expect(getLinkedVerses("{x_verses: John 3:16, 18; भजन २३}\r\n[G]La")).toEqual([
    "JHN 3:16",
    "JHN 3:18",
    "PSA 23",
  ]);
});

it("keeps an entry that is not a reference", () => {
  expect(getLinkedVerses("{x_verses: Sirach 2:1; PSA 23}")).toEqual(["Sirach 2:1", "PSA 23"]);
});

it("replaces the directive and no other line", () => {
  expect(setLinkedVerses("{ccli: 1}\n{x_verses: PSA 23}\n\n  [G]La", ["JHN 3:16", "PSA 1"])).toBe(
    "{x_verses: JHN 3:16; PSA 1}\n{ccli: 1}\n\n  [G]La",
  );
});

it("removes the directive with its last entry", () => {
  expect(setLinkedVerses("{x_verses: PSA 23}\n[G]La", [])).toBe("[G]La");
});
