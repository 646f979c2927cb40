import fc from "fast-check";
import { expect, test } from "vitest";
import { formatActionUrl } from "./action-url";
import { ACTION_NAMES, parseAction } from "./actions";

function parseActionUrl(url) {
  const { pathname, searchParams } = new URL(url);
  return parseAction({ ...Object.fromEntries(searchParams), name: pathname.slice(1) });
}

test.each(["john 3 16", "यूहन्ना ३:१६", "JHN 3:16"])(
  "the spoken reference %s is normalised",
  (ref) => {
    expect(parseAction({ name: "open-passage", ref })).toEqual({
      name: "open-passage",
      ref: "JHN 3:16",
    });
  },
);

test.each([
  ["an unknown name", { name: "delete-everything" }],
  ["an inherited property as the name", { name: "constructor" }],
  ["a missing parameter", { name: "open-song" }],
  ["a blank parameter", { name: "open-song", song: "  " }],
  ["a repeated parameter", { name: "open-song", song: ["a", "b"] }],
  ["an oversized parameter", { name: "open-song", song: "a".repeat(201) }],
  ["a passage that does not exist", { name: "read-aloud", ref: "John 30:1" }],
  ["a malformed room code", { name: "join-room", code: "12" }],
])("%s is rejected", (_, parameters) => {
  expect(parseAction(parameters)).toBeNull();
});

test("a song title survives its link", () => {
  const titles = fc
    .string({ unit: "grapheme" })
    .map((title) => title.trim())
    .filter(Boolean);
  fc.assert(
    fc.property(titles, (song) => {
      const action = { name: "open-song", song };
      expect(parseActionUrl(formatActionUrl(action))).toEqual(action);
    }),
  );
});

test("arbitrary parameters give the named action or null", () => {
  const parameters = fc.dictionary(fc.constantFrom("song", "ref", "code"), fc.anything());
  fc.assert(
    fc.property(fc.constantFrom(...ACTION_NAMES), parameters, (name, values) => {
      expect([name, undefined]).toContain(parseAction({ ...values, name })?.name);
    }),
  );
});
