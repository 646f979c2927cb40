import { startSimulatedCamera } from "../../dev/stage/simulators/simulated-camera";
import { startSimulatedDesk } from "../../dev/stage/simulators/simulated-desk";
import { test as base } from "./test";

/** Each test starts its own devices on free ports, so tests never see each other's changes. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
  simulators: async ({}, runTest) => {
    const devices = [];
    const trackDevice = (device) => {
      devices.push(device);
      return device;
    };
    await runTest({
      startDesk: (brand) => startSimulatedDesk(brand).then(trackDevice),
      startCamera: (protocol) => startSimulatedCamera(protocol).then(trackDevice),
    });
    devices.forEach((device) => device.close());
  },
});

export { expect } from "./test";
