import { randomBytes } from "node:crypto";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import {
  createPosition,
  createSampleSet,
  joinTestMember,
  ROOM_CODE,
} from "@/dev/band/band-fixtures";
import { createRandom } from "@/dev/testing/seeded-random";
import { deriveRoomKey, encryptDialer, encryptServer } from "./encrypted-stream";
import { createPacketServer, createPacketStream } from "./packet-stream";
import { createRoomHost } from "./room-host";

const SET = createSampleSet(8);
const PACKET_DURATION_MS = 8;
const ENCRYPTION = { roomKey: await deriveRoomKey(ROOM_CODE), getRandomBytes: randomBytes };
const OTHER_ENCRYPTION = { ...ENCRYPTION, roomKey: await deriveRoomKey("AAAAAA") };

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Like Bluetooth LE at its smallest MTU: 20 bytes a packet, and every member hears the host. */
function createRadio(lossRate, seed = 1) {
  const random = createRandom(seed);
  const streams = [];
  const payloads = [];
  let server;

  async function transmitPacket(packet, receivers) {
    payloads.push(packet.subarray(4));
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
      const host = createRoomHost(ROOM_CODE);
      host.publish(topics);
      const ownServer = createPacketServer(
        (packet) => transmitPacket(packet, server === ownServer ? streams : []),
        encryptServer(host, ENCRYPTION),
      );
      server = ownServer;
      return host;
    },
    payloads,
    openStream,
    dial: encryptDialer(openStream, ENCRYPTION),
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
    const members = [0, 1, 2].map(() => joinTestMember(radio.dial));
    await vi.advanceTimersByTimeAsync(300_000);
    expect(members.map(({ snapshot }) => snapshot.topics.set)).toEqual([SET, SET, SET]);
  },
);

test("an item change arrives within 1 s of simulated time", async () => {
  const radio = createRadio(0.1);
  const host = radio.startHost({ position: createPosition(0) });
  const member = joinTestMember(radio.dial);
  await vi.advanceTimersByTimeAsync(5000);
  host.publish({ position: createPosition(1) });
  await vi.advanceTimersByTimeAsync(1000);
  expect(member.snapshot.topics.position).toEqual(createPosition(1));
});

test("a member rejoins a host that was killed and restarted", async () => {
  const radio = createRadio(0.1);
  radio.startHost({ position: createPosition(0) });
  const member = joinTestMember(radio.dial);
  await vi.advanceTimersByTimeAsync(20_000);
  radio.startHost({ position: createPosition(1) });
  await vi.advanceTimersByTimeAsync(15_000);
  expect(member.snapshot.topics.position).toEqual(createPosition(1));
});

test.each([ROOM_CODE, "Guitar", "item-7"])("%s is never sent as plaintext", async (text) => {
  const radio = createRadio(0);
  radio.startHost({ position: createPosition(7) });
  const member = joinTestMember(radio.dial);
  await vi.advanceTimersByTimeAsync(5000);
  expect(member.snapshot.topics.position).toEqual(createPosition(7));
  expect(Buffer.concat(radio.payloads).includes(text)).toBe(false);
});

test("a member with another room's key is told that the code is wrong", async () => {
  const radio = createRadio(0.1);
  radio.startHost({ set: SET });
  const member = joinTestMember(encryptDialer(radio.openStream, OTHER_ENCRYPTION));
  await vi.advanceTimersByTimeAsync(5000);
  expect(member.snapshot).toEqual({ status: "wrong-code", topics: {} });
});

test("a member redials after a corrupt record", async () => {
  const radio = createRadio(0);
  const host = radio.startHost({ position: createPosition(0) });
  const openStream = vi.fn(radio.openStream);
  const member = joinTestMember(encryptDialer(openStream, ENCRYPTION));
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
