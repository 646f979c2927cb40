import { expect, test } from "vitest";
import { parseChart } from "./parse-chart";
import { getSungOrder } from "./section-order";

test("a stated order includes the second stanza of a section", () => {
  const chart = parseChart("{x_order: C V1 C}\nVerse 1:\nOne\n\nTwo\n\nChorus:\nThree");
  expect(getSungOrder(chart)).toEqual([2, 0, 1, 2]);
});
