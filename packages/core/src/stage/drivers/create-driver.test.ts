import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { MIXER_BRAND_IDS } from "../mixer/brands";
import { CONTROL_FACTS, createControlTravel } from "../mixer/control-travel";
import { createDriver } from "./create-driver";

describe.each(MIXER_BRAND_IDS)("the %s tables", (brand) => {
  const { byKey, byAddress } = createDriver(brand).parameters;
  const controls = [...byKey.values()].filter(
    ({ strip, name, index }) => strip.endsWith("/1") && index <= 1 && name in CONTROL_FACTS,
  );

  it("give each parameter its own address", () => {
    expect(byAddress.size).toBe(byKey.size);
  });

  it("decode an encoded value to one that encodes the same", () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...controls),
        fc.double({ min: 0.01, max: 1, noNaN: true }),
        ({ scale }, fraction) => {
          const wire = scale.encode(
            scale.range.min + fraction * (scale.range.max - scale.range.min),
          );
          expect(Number(scale.encode(scale.decode(wire)))).toBeCloseTo(Number(wire), 5);
        },
      ),
    );
  });

  it.each([
    [-Infinity, 1, 10],
    [10, -1, -Infinity],
  ])("let a fader be nudged from %d to its other end", (startDb, direction, expectedDb) => {
    const fader = byKey.get("channel/1/fader/0");
    const { nudgeValue } = createControlTravel(fader);
    let levelDb = startDb;
    for (let step = 0; step < 60; step++)
      levelDb = fader.scale.decode(fader.scale.encode(nudgeValue(levelDb, direction)));
    expect(levelDb).toBeCloseTo(expectedDb, 1);
  });
});

it("has no Qu address with the shutdown ID", () => {
  const ids = [...createDriver("qu").parameters.byAddress.keys()].map((address) =>
    Number(address.split("/")[1]),
  );
  expect(ids).not.toContain(0x5f);
});
