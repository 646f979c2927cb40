import { afterEach, beforeEach, expect, test, vi } from "vitest";
import {
  createPosition,
  createSampleSet,
  createTestHost,
  joinLocalTestMember,
} from "@/dev/band/band-fixtures";
import { createRandom } from "@/dev/testing/seeded-random";
import { createPacketServer, createPacketStream } from "./packet-stream";

const SET = createSampleSet(8);
const PACKET_DURATION_MS = 8;

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Like Bluetooth LE at its smallest MTU: 20 bytes a packet, and every member hears the host. */
function createRadio(lossRate, seed = 1) {
  const random = createRandom(seed);
  const streams = [];
  let server;

  async function transmitPacket(packet, receivers) {
    await new Promise((resolve) => setTimeout(resolve, PACKET_DURATION_MS));
    for (const receiver of receivers) {
      const deliverPacket = () => receiver.receivePacket(packet.slice(0, 20));
      if (random() >= lossRate) deliverPacket();
      if (random() < lossRate / 5) setTimeout(deliverPacket, random() * 100);
    }
  }

  async function openStream(handlers) {
    const streamId = 300 + streams.length;
    streams.push(
      createPacketStream(streamId, (packet) => transmitPacket(packet, [server]), handlers),
    );
    return streams.at(-1);
  }

  return {
    startHost(topics) {
      const host = createTestHost();
      host.publish(topics);
      const ownServer = createPacketServer(
        (packet) => transmitPacket(packet, server === ownServer ? streams : []),
        host,
      );
      server = ownServer;
      return host;
    },
    dial: openStream,
  };
}

test.each([
  [0, 1],
  [0.1, 2],
  [0.3, 3],
  [0.3, 4],
])(
  "three members receive a whole set at a 20-byte MTU with loss rate %d (seed %i)",
  async (lossRate, seed) => {
    const radio = createRadio(lossRate, seed);
    radio.startHost({ set: SET, position: createPosition(0) });
    const members = [0, 1, 2].map(() => joinLocalTestMember(radio.dial));
    await vi.advanceTimersByTimeAsync(300_000);
    expect(members.map(({ snapshot }) => snapshot.topics.set)).toEqual([SET, SET, SET]);
  },
);

test("an item change arrives within 1 s of simulated time", async () => {
  const radio = createRadio(0.1);
  const host = radio.startHost({ position: createPosition(0) });
  const member = joinLocalTestMember(radio.dial);
  await vi.advanceTimersByTimeAsync(5000);
  host.publish({ position: createPosition(1) });
  await vi.advanceTimersByTimeAsync(1000);
  expect(member.snapshot.topics.position).toEqual(createPosition(1));
});

test("a member rejoins a host that was killed and restarted", async () => {
  const radio = createRadio(0.1);
  radio.startHost({ position: createPosition(0) });
  const member = joinLocalTestMember(radio.dial);
  await vi.advanceTimersByTimeAsync(20_000);
  radio.startHost({ position: createPosition(1) });
  await vi.advanceTimersByTimeAsync(15_000);
  expect(member.snapshot.topics.position).toEqual(createPosition(1));
});

test("a member with another room's code is told that it is wrong", async () => {
  const radio = createRadio(0.1);
  radio.startHost({ set: SET });
  const member = joinLocalTestMember(radio.dial, "AAAAAA");
  await vi.advanceTimersByTimeAsync(5000);
  expect(member.snapshot).toEqual({ status: "wrong-code", topics: {} });
});

test("a member redials after a corrupt record", async () => {
  const radio = createRadio(0);
  const host = radio.startHost({ position: createPosition(0) });
  const openStream = vi.fn(radio.dial);
  const member = joinLocalTestMember(openStream);
  await vi.advanceTimersByTimeAsync(2000);
  openStream.mock.lastCall[0].onData(new Uint8Array(32));
  host.publish({ position: createPosition(1) });
  await vi.advanceTimersByTimeAsync(2000);
  expect(openStream).toHaveBeenCalledTimes(2);
  expect(member.snapshot.topics.position).toEqual(createPosition(1));
});

test("a stream closes when no packet is acknowledged", async () => {
  const onClose = vi.fn();
  const stream = createPacketStream(1, () => Promise.reject(new Error("Out of range")), {
    onData() {},
    onClose,
  });
  void stream.write(new Uint8Array(100));
  await vi.advanceTimersByTimeAsync(11_000);
  expect(onClose).toHaveBeenCalledOnce();
});
