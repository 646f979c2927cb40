import { expect, test } from "vitest";
import { UI_LANGUAGES } from "../text/ui-language";
import { createTemplateItems, findInsertionIndex, insertItems } from "./service-template";

const TEMPLATE = createTemplateItems("en");

function getPrecedingLabel(items, type) {
  return items[findInsertionIndex(items, type) - 1].label;
}

test.each([
  ["song", "Opening prayer"],
  ["verse", "Scripture reading"],
  ["segment", "Sermon"],
])("a %s added to the template follows %s", (type, expectedLabel) => {
  expect(getPrecedingLabel(TEMPLATE, type)).toBe(expectedLabel);
});

test.each(UI_LANGUAGES)("a template stored in %s is recognised", (language) => {
  expect(findInsertionIndex(createTemplateItems(language), "song")).toBe(2);
});

test("a second song follows the first", () => {
  const items = insertItems(TEMPLATE, [{ type: "song", label: "First song" }]);
  expect(getPrecedingLabel(items, "song")).toBe("First song");
});

test("without an opening prayer, a song precedes the closing prayer", () => {
  expect(getPrecedingLabel(TEMPLATE.slice(2), "song")).toBe("Sermon");
});

test("without a closing prayer, a song is last", () => {
  expect(getPrecedingLabel(TEMPLATE.slice(0, 3), "song")).toBe("Testimonies");
});
