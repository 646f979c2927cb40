import { expect, it } from "vitest";
import { MIXER_BRANDS } from "./brands";
import { parseScene } from "./scenes";

it.each([
  ["x32", " १२ ", { sceneNumber: 12 }],
  ["yamaha-tf", "B 07", { group: "b", sceneNumber: 7 }],
  ["ui", "Default / Morning", { group: "Default", name: "Morning" }],
])("reads the %s scene %j", (brand, text, expected) => {
  expect(parseScene(MIXER_BRANDS[brand].scenes, text)).toMatchObject(expected);
});

it.each([
  ["x32", ""],
  ["xair", "65"],
  ["x32", "A5"],
  ["yamaha-tf", "5"],
  ["ui", "a/b\nSETD^m.mix^1"],
])("rejects the %s scene %j", (brand, text) => {
  expect(parseScene(MIXER_BRANDS[brand].scenes, text)).toBeNull();
});
