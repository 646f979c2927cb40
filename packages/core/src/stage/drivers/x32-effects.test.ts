import { expect, it } from "vitest";
import { createControlTravel } from "../mixer/control-travel";
import { encodeValue } from "../mixer/driver";
import { getEffectParameterIndex, getEffectSlot } from "../mixer/effects";
import { createDriver } from "./create-driver";
import { decodeOsc } from "./osc";
import { EFFECT_TYPES } from "./x32-effects";

function findControl(typeNumber, controlName) {
  return EFFECT_TYPES.get(typeNumber).controls.find(({ name }) => name === controlName);
}

it.each([
  ["x32", "fxReturn/2", 0, "decay", 1, "/fx/1/par/02", 0.5],
  ["x32", "fxReturn/3", 10, "delayTime", 3000, "/fx/2/par/02", 1],
  ["x32", "fxReturn/8", 7, "highCut", 2000, "/fx/4/par/10", 0.5],
  ["xair", "fxReturn/3", 26, "repeats", 25, "/fx/3/par/03", 0.25],
  ["xair", "fxReturn/4", 10, "rightRepeats", 40, "/fx/4/par/11", 0.4],
])(
  "on %s %s, type %d writes its %s to the documented address",
  (brand, strip, typeNumber, controlName, value, address, expectedWire) => {
    const driver = createDriver(brand);
    const { parameterNumber, scale } = findControl(typeNumber, controlName);
    const index = getEffectParameterIndex(getEffectSlot(driver.effectRack, strip), parameterNumber);
    const { packet } = encodeValue(driver, `main/1/fxParameter/${index}`, scale.encode(value));
    expect(decodeOsc(packet)).toEqual({ address, args: [expect.closeTo(expectedWire, 5)] });
  },
);

it("gives a channel no effect slot", () => {
  expect(getEffectSlot(createDriver("x32").effectRack, "channel/1")).toBeNull();
});

it("nudges a delay time by 5 ms", () => {
  expect(createControlTravel(findControl(10, "delayTime")).nudgeValue(400, 1)).toBe(405);
});
