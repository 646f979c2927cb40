import { afterEach, beforeEach, expect, test, vi } from "vitest";
import {
  answerProbes,
  createAnnouncement,
  createLocalDialer,
  DISCOVERY_DURATION_MS,
  probeForRooms,
} from "./discovery";

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** In-memory UDP. `listeners` is the network that the devices share. */
function createDevice(listeners, host, reportedHost) {
  return {
    getLocalHost: async () => reportedHost,
    async openUdp(port, onMessage) {
      listeners.set(`${host}:${port}`, onMessage);
      return {
        port,
        send: (bytes, recipient) =>
          listeners.get(`${recipient.host}:${recipient.port}`)?.(bytes, { host, port }),
        close: () => listeners.delete(`${host}:${port}`),
      };
    },
  };
}

test("a member finds a hotspot host that does not know its own address", async () => {
  const listeners = new Map();
  await answerProbes(createDevice(listeners, "192.168.87.143", null), () =>
    createAnnouncement("Saturday", "K7MQ2X", 5000),
  );
  const rooms = probeForRooms(createDevice(listeners, "192.168.87.20", "192.168.87.20"));
  await vi.advanceTimersByTimeAsync(DISCOVERY_DURATION_MS);
  expect(await rooms).toEqual([
    { name: "Saturday", codePrefix: "K7", host: "192.168.87.143", port: 5000 },
  ]);
});

test("the dialer finds the room by its code when the known address fails", async () => {
  const connectTcp = async ({ host }) => {
    if (host === "old-host") throw new Error("Connection refused");
    return { remoteHost: host };
  };
  const dial = createLocalDialer(
    { connectTcp },
    {
      code: "K7MQ2X",
      address: { host: "old-host", port: 1 },
      findRooms: async () => [
        { codePrefix: "AB", host: "other-band", port: 1 },
        { codePrefix: "K7", host: "new-host", port: 1 },
      ],
    },
  );
  expect(await dial({})).toEqual({ remoteHost: "new-host" });
});
