import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { createPosition, createSampleSet } from "@/dev/band/band-fixtures";
import { BLACK_FRAME } from "../slides/audience-frame";
import { createHostState, MAX_PEER_COUNT, reduceHost } from "./host-machine";
import { createMemberState, reduceMember } from "./member-machine";

const SET = createSampleSet(2);

function createHeartbeat(overrides = {}) {
  return {
    deviceId: "device",
    name: "Bass",
    role: "musician",
    dialedHost: "192.168.43.7",
    revisions: {},
    ...overrides,
  };
}

function createHost() {
  const host = {
    state: createHostState(),
    dispatch(event, nowMs = 0) {
      const { state, effects } = reduceHost(host.state, event, nowMs);
      host.state = state;
      return effects;
    },
    /** Returns the messages that answer the peer's first heartbeat. */
    join(peerId, overrides = {}, { nowMs = 0, address = "address-1" } = {}) {
      host.dispatch({ type: "connected", peerId, address }, nowMs);
      return host
        .dispatch({ type: "received", peerId, message: createHeartbeat(overrides) }, nowMs)
        .filter((effect) => effect.type === "send" && effect.peerId === peerId)
        .map(({ message }) => message);
    },
  };
  host.dispatch({
    type: "published",
    topics: { set: SET, position: createPosition(0), frame: BLACK_FRAME },
  });
  return host;
}

function guessWrongCode(host, peerId) {
  host.dispatch({ type: "connected", peerId, address: "address-1" });
  return host.dispatch({ type: "rejected", peerId, reason: "wrong-code" });
}

function createThrottledHost() {
  const host = createHost();
  for (const peerId of [1, 2, 3]) guessWrongCode(host, peerId);
  return host;
}

function createUpdate(revision, value = createPosition(revision)) {
  return { type: "received", message: { type: "update", topic: "position", revision, value } };
}

describe("the host", () => {
  test("sends a new musician the position before the set", () => {
    const topics = createHost()
      .join(1)
      .map(({ topic }) => topic);
    expect(topics).toEqual(["position", "members", "set"]);
  });

  test("sends a display only the frame", () => {
    const topics = createHost()
      .join(1, { role: "display" })
      .map(({ topic }) => topic);
    expect(topics).toEqual(["frame"]);
  });

  test("publishes nothing to a peer that has sent no heartbeat", () => {
    const host = createHost();
    host.dispatch({ type: "connected", peerId: 1, address: "address-1" });
    expect(host.dispatch({ type: "published", topics: { position: createPosition(1) } })).toEqual(
      [],
    );
  });

  test("admits nobody from an address right after its third wrong guess", () => {
    expect(createThrottledHost().join(4)).toEqual([]);
  });

  test("closes only the pending connections of an address that it blocks", () => {
    const host = createHost();
    host.join(0);
    for (const peerId of [1, 2]) {
      guessWrongCode(host, peerId);
      host.dispatch({ type: "disconnected", peerId });
    }
    host.dispatch({ type: "connected", peerId: 3, address: "address-1" });
    expect(guessWrongCode(host, 4)).toEqual([{ type: "close", peerId: 3 }]);
  });

  test("checks codes again after the delay", () => {
    expect(createThrottledHost().join(4, {}, { nowMs: 2000 })[0].type).toBe("update");
  });

  test("does not throttle another address", () => {
    expect(createThrottledHost().join(4, {}, { address: "address-2" })[0].type).toBe("update");
  });

  test("ignores an update that a member sends", () => {
    const host = createHost();
    host.join(1);
    host.dispatch({ ...createUpdate(99), peerId: 1 });
    expect(host.state.updates.position.value).toEqual(createPosition(0));
  });

  test("ignores arbitrary JSON", () => {
    const host = createHost();
    host.join(1);
    fc.assert(
      fc.property(fc.jsonValue(), (message) => {
        expect(host.dispatch({ type: "received", peerId: 1, message })).toEqual([]);
      }),
    );
  });

  test("lists a device once when it reconnects", () => {
    const host = createHost();
    host.join(1);
    host.join(2);
    expect(host.state.updates.members.value).toEqual([{ name: "Bass", role: "musician" }]);
  });

  test("removes a member after 10 s of silence", () => {
    const host = createHost();
    host.join(1);
    host.dispatch({ type: "tick" }, 10_000);
    expect(host.state.updates.members.value).toEqual([]);
  });

  test("learns its own address from a member", () => {
    const host = createHost();
    host.join(1);
    expect(host.state.dialedHost).toBe("192.168.43.7");
  });

  test("refuses connections above the limit", () => {
    const host = createHost();
    for (let peerId = 0; peerId <= MAX_PEER_COUNT; peerId++)
      host.dispatch({ type: "connected", peerId, address: `address-${peerId}` });
    expect(host.state.peers).toHaveLength(MAX_PEER_COUNT);
  });
});

describe("a member", () => {
  const connected = reduceMember(createMemberState(0), createUpdate(5), 0);

  test("drops a stale update", () => {
    expect(reduceMember(connected, createUpdate(4), 1).topics.position).toEqual(createPosition(5));
  });

  test("accepts a restarted host's low revision on a new link", () => {
    const relinked = reduceMember(connected, { type: "linkOpened" }, 1);
    expect(reduceMember(relinked, createUpdate(1), 2).topics.position).toEqual(createPosition(1));
  });

  test.each([
    { transposeSemis: 12 },
    { scrollPos: -1 },
    { scrollPos: "1" },
    { currentItemId: "x".repeat(129) },
  ])("drops a position with %o", (fields) => {
    const event = createUpdate(6, { ...createPosition(6), ...fields });
    expect(reduceMember(connected, event, 1)).toBe(connected);
  });

  test.each([
    [9999, "connected"],
    [10_000, "reconnecting"],
  ])("after %i ms of silence is %s", (nowMs, expectedStatus) => {
    expect(reduceMember(connected, { type: "tick" }, nowMs).status).toBe(expectedStatus);
  });

  test("keeps the last state while reconnecting", () => {
    expect(reduceMember(connected, { type: "tick" }, 60_000).topics).toBe(connected.topics);
  });

  test("stays connected while a long message is arriving", () => {
    const receiving = reduceMember(connected, { type: "bytesReceived" }, 9000);
    expect(reduceMember(receiving, { type: "tick" }, 15_000).status).toBe("connected");
  });
});

/** A host and three members whose messages wait in `inFlight` until a step delivers them. */
function createSimulation() {
  let host = createHost();
  let position = createPosition(0);
  let nextPeerId = 0;
  const inFlight = [];
  const members = [0, 1, 2].map(() => ({ peerId: -1, state: createMemberState(0) }));

  function dispatchToHost(event) {
    for (const { type, peerId, message } of host.dispatch(event)) {
      if (type !== "send") continue;
      inFlight.push(() => {
        const member = members.find((candidate) => candidate.peerId === peerId);
        if (member) member.state = reduceMember(member.state, { type: "received", message }, 0);
      });
    }
  }

  const steps = {
    publish(seed) {
      position = createPosition(seed);
      dispatchToHost({ type: "published", topics: { position } });
    },
    sendHeartbeat(seed) {
      const { peerId, state } = members[seed % 3];
      const message = createHeartbeat({
        deviceId: `device-${seed % 3}`,
        revisions: state.revisions,
      });
      inFlight.push(() => dispatchToHost({ type: "received", peerId, message }));
    },
    deliver: (seed) => inFlight.splice(seed % inFlight.length, 1)[0]?.(),
    repeat: (seed) => inFlight[seed % inFlight.length]?.(),
    drop: (seed) => inFlight.splice(seed % inFlight.length, 1),
    replaceLink(seed) {
      const member = members[seed % 3];
      member.peerId = nextPeerId++;
      member.state = reduceMember(member.state, { type: "linkOpened" }, 0);
      dispatchToHost({
        type: "connected",
        peerId: member.peerId,
        address: `address-${member.peerId}`,
      });
    },
    restartHost() {
      host = createHost();
      dispatchToHost({ type: "published", topics: { position } });
      [0, 1, 2].forEach(steps.replaceLink);
    },
  };
  steps.restartHost();
  return { steps, members, inFlight, getPosition: () => position };
}

test("one heartbeat brings every member to the host's state after any faults", () => {
  const stepName = fc.oneof(
    {
      weight: 12,
      arbitrary: fc.constantFrom(
        "publish",
        "sendHeartbeat",
        "deliver",
        "deliver",
        "repeat",
        "drop",
      ),
    },
    { weight: 1, arbitrary: fc.constantFrom("replaceLink", "restartHost") },
  );
  fc.assert(
    fc.property(
      fc.array(fc.tuple(stepName, fc.nat(1000)), { maxLength: 150, size: "max" }),
      (script) => {
        const { steps, members, inFlight, getPosition } = createSimulation();
        for (const [name, seed] of script) steps[name](seed);
        [0, 1, 2].forEach(steps.sendHeartbeat);
        while (inFlight.length > 0) steps.deliver(inFlight.length - 1);
        for (const { state } of members)
          expect(state.topics).toMatchObject({ position: getPosition(), set: SET });
      },
    ),
  );
});
