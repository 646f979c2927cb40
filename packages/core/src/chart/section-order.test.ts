import { expect, test } from "vitest";
import { parseChart } from "./parse-chart";
import { getSungOrder } from "./section-order";

test("a stated order includes the second stanza of a section", () => {
  const chart = parseChart("{x_order: C V1 C}\nVerse 1:\nOne\n\nTwo\n\nChorus:\nThree");
  expect(getSungOrder(chart)).toEqual([2, 0, 1, 2]);
});

test("an order finds a custom label by its initial", () => {
  const chart = parseChart(
    "{x_order: H V1}\nVerse 1:\nOne\n\n{start_of_part: Hook}\nTwo\n{end_of_part}",
  );
  expect(getSungOrder(chart)).toEqual([1, 0]);
});

test("an order finds a refrain as the chorus", () => {
  const chart = parseChart("{x_order: Chorus, Verse 1}\nVerse 1:\nOne\n\nRefrain:\nTwo");
  expect(getSungOrder(chart)).toEqual([1, 0]);
});

test("an order of mostly unknown names is ignored", () => {
  const chart = parseChart("{x_order: Dm7 C G}\nVerse 1:\nOne\n\nChorus:\nTwo");
  expect(getSungOrder(chart)).toEqual([0, 1]);
});
