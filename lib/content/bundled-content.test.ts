import { readdirSync } from "node:fs";
import { expect, test } from "vitest";

/** React Native's rule: lower case, with no extension and no punctuation but underscores. */
function getAndroidResourceName(path) {
  return path
    .replace(/\.\w+$/, "")
    .toLowerCase()
    .replace(/[/\\]/g, "_")
    .replace(/\W/g, "");
}

test("every generated asset has its own Android resource name", () => {
  const names = readdirSync("assets/generated", { recursive: true })
    .filter((path) => /\.(bible|idx|data)$/.test(path))
    .map(getAndroidResourceName);
  expect(names).not.toEqual([]);
  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});
