import { afterEach, expect, test, vi } from "vitest";
import { expoCrypto } from "@/dev/libraries/device";
import { getRandomBytes } from "./random-bytes";

vi.mock("expo-crypto", () => expoCrypto);

afterEach(() => vi.restoreAllMocks());

test("every byte comes from the system's generator", () => {
  vi.spyOn(expoCrypto, "getRandomValues").mockImplementation((values) => values.fill(7));
  expect(getRandomBytes(3)).toEqual(Uint8Array.of(7, 7, 7));
});

test("a missing generator throws instead of giving weak bytes", () => {
  vi.spyOn(expoCrypto, "getRandomValues").mockThrow(new Error("Unavailable"));
  expect(() => getRandomBytes(3)).toThrow("Unavailable");
});
