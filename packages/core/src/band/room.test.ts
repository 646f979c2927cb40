import { afterEach, beforeEach, expect, test, vi } from "vitest";
import {
  createPosition,
  createReadingSet,
  createSampleSet,
  createTestHost,
  joinLocalTestMember,
} from "@/dev/band/band-fixtures";

let host;

beforeEach(() => {
  vi.useFakeTimers();
  host = createTestHost();
  host.publish({ set: createSampleSet(3), position: createPosition(0) });
});
afterEach(() => vi.useRealTimers());

/** An in-memory link. A cut link loses bytes silently, and a stalled one never finishes a host write. */
function createLink() {
  const link = {
    isCut: false,
    isStalled: false,
    stalledWrites: [],
    async dial(memberHandlers) {
      if (link.isCut) throw new Error("The link is cut");
      const close = () =>
        void Promise.resolve().then(() => {
          if (link.isCut) return;
          memberHandlers.onClose();
          hostHandlers.onClose();
        });
      const deliver = async (getHandlers, bytes) => {
        await Promise.resolve();
        if (!link.isCut) getHandlers().onData(bytes);
      };
      const hostHandlers = host.onConnection({
        remoteHost: "member",
        close,
        async write(bytes) {
          if (link.isStalled) await new Promise((resolve) => link.stalledWrites.push(resolve));
          await deliver(() => memberHandlers, bytes);
        },
      });
      return { remoteHost: "host", close, write: (bytes) => deliver(() => hostHandlers, bytes) };
    },
  };
  return link;
}

async function joinOverLink() {
  const link = createLink();
  const member = joinLocalTestMember(link.dial);
  await vi.advanceTimersByTimeAsync(0);
  return { link, member };
}

test("a member receives the translation id of a verse item", async () => {
  host.publish({ set: createReadingSet("NPIULB") });
  const { member } = await joinOverLink();
  expect(member.snapshot.topics.set.items[0].translationId).toBe("NPIULB");
});

test("an idle host never makes a member reconnect", async () => {
  const { member } = await joinOverLink();
  member.onChange = vi.fn();
  await vi.advanceTimersByTimeAsync(600_000);
  expect(member.onChange).not.toHaveBeenCalled();
});

test("a member reads reconnecting 10 s after the link is cut", async () => {
  const { link, member } = await joinOverLink();
  link.isCut = true;
  await vi.advanceTimersByTimeAsync(10_000);
  expect(member.snapshot.status).toBe("reconnecting");
});

test("a member catches up by itself when a cut link returns", async () => {
  const { link, member } = await joinOverLink();
  link.isCut = true;
  host.publish({ position: createPosition(2) });
  await vi.advanceTimersByTimeAsync(60_000);
  link.isCut = false;
  await vi.advanceTimersByTimeAsync(1000);
  expect(member.snapshot).toMatchObject({
    status: "connected",
    topics: { position: createPosition(2) },
  });
});

test("a member follows a restarted host", async () => {
  const { member } = await joinOverLink();
  for (const scrollPos of [1, 2, 3]) host.publish({ position: createPosition(0, scrollPos) });
  host.close();
  host = createTestHost();
  host.publish({ position: createPosition(1) });
  await vi.advanceTimersByTimeAsync(1000);
  expect(member.snapshot.topics.position).toEqual(createPosition(1));
});

test("a member is told when the host ends the room", async () => {
  const { member } = await joinOverLink();
  host.announceEnd();
  host.close();
  await vi.advanceTimersByTimeAsync(0);
  expect(member.snapshot.status).toBe("ended");
});

test("a stalled member does not delay another", async () => {
  const stalled = await joinOverLink();
  const { member } = await joinOverLink();
  stalled.link.isStalled = true;
  host.publish({ position: createPosition(1) });
  await vi.advanceTimersByTimeAsync(0);
  expect(member.snapshot.topics.position).toEqual(createPosition(1));
});

test("a stalled member skips superseded positions", async () => {
  const { link, member } = await joinOverLink();
  const receivedPositions = [];
  member.onChange = () => receivedPositions.push(member.snapshot.topics.position);
  link.isStalled = true;
  for (let index = 1; index <= 1000; index++) host.publish({ position: createPosition(index) });
  link.isStalled = false;
  link.stalledWrites.forEach((resolve) => resolve());
  await vi.advanceTimersByTimeAsync(0);
  expect(receivedPositions).toEqual([createPosition(1), createPosition(1000)]);
});

test("no timer remains after the host and its member stop", async () => {
  const { member } = await joinOverLink();
  member.leave();
  host.close();
  await vi.advanceTimersByTimeAsync(0);
  expect(vi.getTimerCount()).toBe(0);
});
