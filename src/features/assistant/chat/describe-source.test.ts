import { expect, test } from "vitest";
import { describeSource } from "./describe-source";

test.each([
  ["https://example.org/", ""],
  ["https://example.org?next=/other", ""],
  ["https://example.org/articles/what_is-hope.html?page=2#top", "what is hope"],
  ["https://example.org/romans-5:1-5/", "romans 5:1-5"],
  ["https://example.org/wiki/%E0%A4%86%E0%A4%B6%E0%A4%BE", "आशा"],
  ["https://example.org/wiki/%E0%A4", ""],
])("%s has the page name %j", (url, pageName) => {
  expect(describeSource(url)).toEqual({ host: "example.org", pageName });
});
