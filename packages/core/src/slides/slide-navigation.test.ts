import { describe, expect, test } from "vitest";
import { buildSongSlides } from "./build-slides";
import { findAdjacentSlide, findResumeSlide, findSlide } from "./slide-navigation";

function buildSlides(body) {
  return buildSongSlides({ title: "Hymn", artist: null, hymnNumber: null, body });
}

test.each([
  [0, 0],
  [0.49, 0],
  [0.5, 1],
  [1, 2],
  [99, 2],
])("position %d shows slide %i", (scrollPos, expectedIndex) => {
  const slides = buildSlides(`${"Sing praise\n".repeat(8)}\nAmen`);
  expect(findSlide(slides, scrollPos)).toBe(slides[expectedIndex]);
});

describe("in a song whose order omits verses 2 and 4", () => {
  const slides = buildSlides(
    "{x_order: V1 V3}\nVerse 1\nOne\n\nVerse 2\nTwo\n\nTwo continued\n\nVerse 3\nThree\n\nVerse 4\nFour",
  );
  const getScrollPos = (line) => slides.find(({ slide }) => slide.lines[0] === line).scrollPos;

  test.each([
    ["One", 1, "Three"],
    ["Three", 1, undefined],
    ["Two", 1, "Two continued"],
    ["Two continued", 1, undefined],
    ["Four", -1, undefined],
  ])("the slide adjacent to %j in direction %i is %j", (line, direction, expected) => {
    expect(findAdjacentSlide(slides, getScrollPos(line), direction)?.slide.lines[0]).toBe(expected);
  });

  test.each([
    ["One", 1, "Three"],
    ["One", -1, "One"],
    ["Three", 1, undefined],
  ])("an order left at %j resumes in direction %i at %j", (line, direction, expected) => {
    expect(findResumeSlide(slides, getScrollPos(line), direction)?.slide.lines[0]).toBe(expected);
  });
});
