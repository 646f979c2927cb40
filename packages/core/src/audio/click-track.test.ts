import { expect, test } from "vitest";
import { renderClickLoop } from "./click-track";

function findOnsetIndexes(samples) {
  const onsetIndexes = [];
  let lastSoundIndex = -Infinity;
  samples.forEach((sample, index) => {
    if (sample === 0) return;
    if (index - lastSoundIndex > 100) onsetIndexes.push(index - 1);
    lastSoundIndex = index;
  });
  return onsetIndexes;
}

test.each([41, 67, 73, 97, 131, 233])(
  "at %i BPM the click is within 1 ms after ten minutes",
  (beatsPerMinute) => {
    const { samples, sampleRate } = renderClickLoop({ beatsPerMinute, beatsPerBar: 3 });
    const onsetIndexes = findOnsetIndexes(samples);
    const beatIndex = beatsPerMinute * 10;
    const loopCount = Math.floor(beatIndex / onsetIndexes.length);
    const sampleIndex = loopCount * samples.length + onsetIndexes[beatIndex % onsetIndexes.length];
    expect(Math.abs(sampleIndex / sampleRate - 600)).toBeLessThan(0.001);
  },
);
