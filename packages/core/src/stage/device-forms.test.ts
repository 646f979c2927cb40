import * as v from "valibot";
import { expect, it } from "vitest";
import { createKeyboardPresetFormSchema, createMixerFormSchema } from "./device-forms";

const MESSAGES = {
  invalidHost: "invalid host",
  describeRange: ({ min, max }) => `${min} to ${max}`,
};
const MIXER = { name: "Desk", brand: "x32", port: "10023", midiChannel: "1", faderLaw: "linear" };
const PRESET = { name: "Piano", model: "yamaha-cp", midiChannel: "1" };

it.each([" 192.168.1.20 ", "192.168.001.020", "१९२.१६८.१.२०", "192,168,1,20"])(
  "reads the host %j",
  (host) => {
    expect(v.parse(createMixerFormSchema(MESSAGES), { ...MIXER, host }).host).toBe("192.168.1.20");
  },
);

it.each(["", "192.168.1", "192.168.1.256", "192.168.1.20:10023", "mixer"])(
  "rejects the host %j",
  (host) => {
    expect(() => v.parse(createMixerFormSchema(MESSAGES), { ...MIXER, host })).toThrow(
      "invalid host",
    );
  },
);

it("keeps only the sound fields of the chosen keyboard", () => {
  const input = { ...PRESET, sound: { page: "2", slot: "8", scene: "" } };
  expect(v.parse(createKeyboardPresetFormSchema(MESSAGES), input).sound).toEqual({
    page: 2,
    slot: 8,
  });
});

it("names the range of a sound field", () => {
  const input = { ...PRESET, sound: { page: "2", slot: "9" } };
  expect(() => v.parse(createKeyboardPresetFormSchema(MESSAGES), input)).toThrow("1 to 8");
});
