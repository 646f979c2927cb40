import * as v from "valibot";
import { expect, it } from "vitest";
import { createActionFormSchema } from "./cue-forms";

const MIXERS = [{ id: "mixer-1", brand: "x32" }];
const MESSAGES = {
  missingVideo: "missing video",
  describeRange: ({ min, max }) => `${min} to ${max}`,
  describeInvalidScene: ({ min, max }) => `scene ${min} to ${max}`,
};

function listErrorMessages(values) {
  const { issues = [] } = v.safeParse(
    createActionFormSchema(values.type, MIXERS, MESSAGES),
    values,
  );
  return issues.map(({ message }) => message);
}

it("accepts a scene that the mixer has", () => {
  expect(listErrorMessages({ type: "scene", mixerId: "mixer-1", scene: "99" })).toEqual([]);
});

it("names the mixer's scene range when the scene is outside it", () => {
  expect(listErrorMessages({ type: "scene", mixerId: "mixer-1", scene: "100" })).toEqual([
    "scene 0 to 99",
  ]);
});

it("asks only for a mixer when a scene action's mixer was deleted", () => {
  expect(listErrorMessages({ type: "scene", mixerId: "deleted", scene: "4" })).toEqual([
    "required",
  ]);
});

it("asks for a video when none is chosen", () => {
  expect(listErrorMessages({ type: "video", videoId: "", fileName: "" })).toEqual([
    "missing video",
  ]);
});
