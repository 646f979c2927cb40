import { expect, it } from "vitest";
import { decodeReference } from "./reference";
import { toggleSelection } from "./verse-selection";

it.each([
  ["", "JHN 3:16", "JHN 3:16"],
  ["JHN 3:16", "JHN 3:18", "JHN 3:16-18"],
  ["JHN 3:16", "JHN 3:14", "JHN 3:14-16"],
  ["JHN 3:16", "JHN 3:16", ""],
  ["JHN 3:16-18", "JHN 3:16", "JHN 3:17-18"],
  ["JHN 3:16-18", "JHN 3:18", "JHN 3:16-17"],
  ["JHN 3:16-20", "JHN 3:18", "JHN 3:16-18"],
  ["JHN 3:16", "JHN 4:1", "JHN 4:1"],
])("changes the selection %j after a tap on %s to %j", (selection, tapped, expected) => {
  expect(toggleSelection(decodeReference(selection), decodeReference(tapped))).toEqual(
    decodeReference(expected),
  );
});
