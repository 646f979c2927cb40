import { waitForDelay } from "@worship/core/stage/delay";
import { createDriver } from "@worship/core/stage/drivers/create-driver";
import { planFeedbackCut } from "@worship/core/stage/feedback/feedback-cut";
import { MIXER_BRAND_IDS, MIXER_BRANDS } from "@worship/core/stage/mixer/brands";
import { applyChanges, fadeStrip, waitUntilOnline } from "@worship/core/stage/mixer/mixer-commands";
import { openMixerSession } from "@worship/core/stage/mixer/mixer-session";
import { parseScene } from "@worship/core/stage/mixer/scenes";
import { describe, expect, test, vi } from "vitest";
import { WebSocket } from "ws";
import { LOOPBACK_HOST, loopbackSockets } from "../../sockets/loopback-sockets";
import { startSimulatedDesk } from "./simulated-desk";

// Node 20 has no global WebSocket.
vi.stubGlobal("WebSocket", WebSocket);

const FADER = "channel/1/fader/0";
const HOWL = { frequencyHz: 2500, levelDb: -8, prominenceDb: 30 };

function waitFor(assertion) {
  return vi.waitFor(assertion, { timeout: 20_000, interval: 20 });
}

const it = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Vitest requires the destructuring.
  connect: async ({}, runTest) => {
    const resources = [];
    await runTest(async (brand, options = {}) => {
      const desk = await startSimulatedDesk(brand);
      const session = openMixerSession({
        sockets: loopbackSockets,
        address: { host: LOOPBACK_HOST, port: desk.port },
        driver: createDriver(brand),
        isLocked: () => false,
        ...options,
      });
      resources.push(session, desk);
      session.watchValue(FADER, () => undefined);
      if (!options.driver) await waitFor(() => expect(session.getValue(FADER)).toBeCloseTo(-10, 1));
      return { desk, session };
    });
    resources.forEach((resource) => resource.close());
  },
});

describe.concurrent.each(MIXER_BRAND_IDS)("a session with a simulated %s", (brand) => {
  const driver = createDriver(brand);

  it("writes a mute and nothing else", async ({ connect }) => {
    const { desk, session } = await connect(brand);
    await applyChanges(session, [["channel/2/mute/0", true]]);
    await waitFor(() => expect(desk.getValue("channel/2/mute/0")).toBe(true));
    expect(new Set(desk.writes.map(({ key }) => key))).toEqual(new Set(["channel/2/mute/0"]));
  });

  it("follows a change made at the desk", async ({ connect }) => {
    const { desk, session } = await connect(brand);
    desk.changeValue(FADER, 5);
    await waitFor(() => expect(session.getValue(FADER)).toBeCloseTo(5, 1));
  });

  it("recalls a scene", async ({ connect }) => {
    const { desk, session } = await connect(brand);
    const { scenes } = MIXER_BRANDS[brand];
    const sceneText = { numbered: "12", banked: "B12", named: "Show/Morning" }[scenes.type];
    await session.recallScene(parseScene(scenes, sceneText));
    await waitFor(() => expect(desk.recalledScenes).toEqual([sceneText]));
  });

  if (driver.meteredKinds.length > 0)
    it("receives meters", async ({ connect }) => {
      const { session } = await connect(brand);
      const levelDb = await new Promise((resolve) =>
        session.watchMeter(`${driver.meteredKinds[0]}/2`, resolve),
      );
      expect(Math.abs(levelDb + 22)).toBeLessThan(13);
    });

  if (driver.hasSpectrum)
    it("receives a spectrum with the howl in its bin", async ({ connect }) => {
      const { desk, session } = await connect(brand);
      let loudestHz = 0;
      desk.setHowl(1000);
      session.watchSpectrum(({ levelsDb, frequenciesHz }) => {
        loudestHz = frequenciesHz[levelsDb.indexOf(Math.max(...levelsDb))];
      });
      await waitFor(() => expect(Math.abs(loudestHz - 1000)).toBeLessThan(40));
    });
});

describe.concurrent("safety", () => {
  it("refuses a write while locked", async ({ connect }) => {
    const { session } = await connect("x32", { isLocked: () => true });
    expect(() => session.writeValue(FADER, 0)).toThrow("locked");
  });

  it("refuses to write a value that it has not read", async ({ connect }) => {
    const { session } = await connect("x32");
    expect(() => session.writeValue("channel/9/fader/0", 0)).toThrow("not-read");
  });

  it("refuses a Wing EQ band while another EQ model is loaded", async ({ connect }) => {
    const { desk, session } = await connect("wing");
    desk.changeValue("channel/1/eqModel/0", "SOUL");
    await expect(applyChanges(session, [["channel/1/eqGain/1", 3]])).rejects.toThrow("unsupported");
  });

  it.for(["x32", "sq", "ui"])(
    "replays no write after %s reconnects",
    async (brand, { connect }) => {
      const { desk, session } = await connect(brand);
      desk.setReachable(false);
      void session.writeValue(FADER, 10);
      await waitFor(() => expect(session.getState().status).toBe("reconnecting"));
      desk.changeValue(FADER, -30);
      desk.setReachable(true);
      await waitFor(() => expect(session.getValue(FADER)).toBeCloseTo(-30, 1));
      expect(desk.writes).toEqual([]);
    },
  );

  it("resends a last value that the network lost", async ({ connect }) => {
    let isDropping = false;
    const openUdp = async (...args) => {
      const socket = await loopbackSockets.openUdp(...args);
      return { ...socket, send: (...sendArgs) => isDropping || socket.send(...sendArgs) };
    };
    const { desk, session } = await connect("x32", { sockets: { ...loopbackSockets, openUdp } });
    isDropping = true;
    const confirmation = session.writeValue(FADER, 0);
    isDropping = false;
    expect(await confirmation).toBe(true);
    expect(desk.getValue(FADER)).toBe(0);
  });

  it("does not take another brand's bytes for an answer", async ({ connect }) => {
    const { session } = await connect("qu", { driver: createDriver("yamaha-tf") });
    await expect(waitUntilOnline(session)).rejects.toThrow("offline");
  });

  it("keeps a strip's name after its last watcher unsubscribes", async ({ connect }) => {
    const { session } = await connect("x32");
    const unwatch = session.watchValue("channel/1/name/0", () => undefined);
    await waitFor(() => expect(session.getValue("channel/1/name/0")).toBeDefined());
    unwatch();
    expect(session.getValue("channel/1/name/0")).toBe("Pastor");
  });

  it("lists only the strips of the connected model", async ({ connect }) => {
    const { session } = await connect("yamaha-clql");
    expect(session.getState().strips.filter((strip) => strip.startsWith("channel"))).toHaveLength(
      32,
    );
  });
});

describe.concurrent("fadeStrip", () => {
  it("descends to the target", async ({ connect }) => {
    const { desk, session } = await connect("x32");
    await fadeStrip(session, { strip: "channel/1", targetDb: -Infinity, durationMs: 300 });
    const levels = desk.writes.map(({ value }) => value);
    expect([levels[0], levels.at(-1)]).toEqual([-10, -Infinity]);
    expect(levels.every((level, index) => index === 0 || level <= levels[index - 1])).toBe(true);
  });

  it("stops when the user takes the fader", async ({ connect }) => {
    const { desk, session } = await connect("x32");
    const fade = fadeStrip(session, { strip: "channel/1", targetDb: -60, durationMs: 30_000 });
    await waitForDelay(100);
    await Promise.all([session.writeValue(FADER, 0), expect(fade).rejects.toThrow("cancelled")]);
    expect(desk.getValue(FADER)).toBe(0);
  });
});

describe.concurrent("planFeedbackCut", () => {
  it("writes nothing by itself", async ({ connect }) => {
    const { desk, session } = await connect("x32");
    await planFeedbackCut(session, "main/1", HOWL);
    expect(desk.writes).toEqual([]);
  });

  it("takes the first band that is not in use", async ({ connect }) => {
    const { desk, session } = await connect("x32");
    desk.changeValue("main/1/eqType/1", "lowCut");
    desk.changeValue("main/1/eqGain/2", 3);
    const { changes } = await planFeedbackCut(session, "main/1", HOWL);
    expect(Object.fromEntries(changes)).toEqual({
      "main/1/eqFrequency/3": 2500,
      "main/1/eqQ/3": 8,
      "main/1/eqGain/3": -6,
    });
  });

  it("deepens its earlier cut at the same frequency", async ({ connect }) => {
    const { session } = await connect("x32");
    await applyChanges(session, (await planFeedbackCut(session, "main/1", HOWL)).changes);
    const { changes } = await planFeedbackCut(session, "main/1", HOWL);
    expect(changes).toEqual([["main/1/eqGain/1", expect.closeTo(-12)]]);
  });

  it("refuses to switch on a bypassed EQ that holds a boost", async ({ connect }) => {
    const { desk, session } = await connect("x32");
    desk.changeValue("main/1/eqOn/0", false);
    desk.changeValue("main/1/eqGain/4", 9);
    await expect(planFeedbackCut(session, "main/1", HOWL)).rejects.toThrow("no-free-band");
  });
});
