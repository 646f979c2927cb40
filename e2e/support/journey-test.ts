import { mergeTests } from "@playwright/test";
import { test as multiDeviceTest } from "./multi-device-test";
import { test as stageTest } from "./stage-test";

/** Also fails on any console error, and on a connection to the socket bridge. */
export const test = mergeTests(multiDeviceTest, stageTest).extend({
  contextOptions: { reducedMotion: "no-preference" },
  allowsSocketBridge: [false, { option: true }],
  allowsConsoleErrors: [false, { option: true }],
});

export { expect } from "./test";
