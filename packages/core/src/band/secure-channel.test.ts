import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import {
  createPosition,
  createTestKeyExchange,
  joinLocalTestMember,
  ROOM_CODE,
} from "@/dev/band/band-fixtures";
import { encodeMessage } from "./framing";
import { createRoomHost } from "./room-host";
import { createSecureDialer } from "./secure-channel";

const HELLO = createTestKeyExchange("AAAAAA").createHello();
const INCOMPATIBLE_REJECTION = encodeMessage({ type: "rejected", reason: "incompatible" });
/** Over Bluetooth, each side of protocol version 1 starts with 16 random bytes. */
const VERSION_1_SALT = new Uint8Array(16).fill(0x5a);

const onHostChange = vi.fn();
let host;

beforeEach(() => {
  vi.useFakeTimers();
  onHostChange.mockClear();
  host = createRoomHost(createTestKeyExchange(ROOM_CODE), onHostChange);
  host.publish({ position: createPosition(7) });
});
afterEach(() => vi.useRealTimers());

/** Returns the host's end of a connection that has received `chunks`. */
async function sendToHost(...chunks) {
  const connection = { remoteHost: "member", write: vi.fn(async () => {}), close: vi.fn() };
  chunks.forEach(host.onConnection(connection).onData);
  await vi.advanceTimersByTimeAsync(0);
  return connection;
}

/** An in-memory link to the host that records each direction's chunks. */
function createRecordingLink() {
  const memberChunks = [];
  const hostChunks = [];
  const createEndpoint = (chunks, getPeerHandlers) => ({
    remoteHost: "peer",
    close: () => void Promise.resolve().then(() => getPeerHandlers().onClose()),
    async write(bytes) {
      chunks.push(bytes);
      await Promise.resolve();
      getPeerHandlers().onData(bytes);
    },
  });
  async function dial(memberHandlers) {
    const hostHandlers = host.onConnection(createEndpoint(hostChunks, () => memberHandlers));
    return createEndpoint(memberChunks, () => hostHandlers);
  }
  return { memberChunks, hostChunks, dial };
}

async function joinWithCode(code) {
  const link = createRecordingLink();
  const member = joinLocalTestMember(link.dial, code);
  await vi.advanceTimersByTimeAsync(0);
  return { ...link, member };
}

test.each([ROOM_CODE, "Guitar", "item-7"])("%s is never sent as plaintext", async (text) => {
  const { member, memberChunks, hostChunks } = await joinWithCode(ROOM_CODE);
  expect(member.snapshot.topics.position).toEqual(createPosition(7));
  expect(Buffer.concat([...memberChunks, ...hostChunks]).includes(text)).toBe(false);
});

test("a member with a wrong code is told so and receives nothing", async () => {
  const { member } = await joinWithCode("AAAAAA");
  expect(member.snapshot).toEqual({ status: "wrong-code", topics: {} });
});

test("after three wrong codes the right one is accepted only after a delay", async () => {
  for (const code of ["AAAAAA", "BBBBBB", "CCCCCC"]) await joinWithCode(code);
  const { member } = await joinWithCode(ROOM_CODE);
  await vi.advanceTimersByTimeAsync(1900);
  expect(member.snapshot.status).toBe("connecting");
  await vi.advanceTimersByTimeAsync(600);
  expect(member.snapshot.status).toBe("connected");
});

test("a replayed connection is closed", async () => {
  const { memberChunks } = await joinWithCode(ROOM_CODE);
  expect((await sendToHost(...memberChunks)).close).toHaveBeenCalled();
});

test.each([
  ["the identity element", "00".repeat(32)],
  ["no group element", "ff".repeat(32)],
  ["too short", "ab"],
])("a public key that is %s gives no ciphers", (_, publicKey) => {
  const keyExchange = createTestKeyExchange(ROOM_CODE);
  const hostHello = keyExchange.createHello();
  expect(keyExchange.deriveCiphers({ ...HELLO, publicKey }, hostHello)).toBeNull();
});

test("the host sends only its hello to a peer that has not proved the code", async () => {
  const { write } = await sendToHost(encodeMessage(HELLO));
  host.announceEnd();
  expect(write).toHaveBeenCalledOnce();
});

test("the host closes a connection that sends an oversized message", async () => {
  const keyExchange = createTestKeyExchange(ROOM_CODE);
  const dial = createSecureDialer(createRecordingLink().dial, keyExchange);
  const onClose = vi.fn();
  const connection = await dial({ onData() {}, onClose });
  await connection.write(encodeMessage("x".repeat(5000)));
  await vi.advanceTimersByTimeAsync(0);
  expect(onClose).toHaveBeenCalled();
});

describe.each([
  ["version 1 over Wi-Fi", encodeMessage({ version: 1, code: ROOM_CODE, name: "Bass" })],
  ["version 1 over Bluetooth", VERSION_1_SALT],
  ["a later version", encodeMessage({ ...HELLO, version: HELLO.version + 1 })],
])("a member with %s", (_, firstChunk) => {
  test("is sent the plaintext rejection", async () => {
    expect((await sendToHost(firstChunk)).write.mock.calls).toEqual([[INCOMPATIBLE_REJECTION]]);
  });

  test("is reported to the host's user", async () => {
    await sendToHost(firstChunk);
    expect(onHostChange.mock.lastCall[0].hasIncompatiblePeer).toBe(true);
  });
});

test.each([
  ["a rejection", INCOMPATIBLE_REJECTION],
  ["the salt of version 1", VERSION_1_SALT],
])("a host that answers with %s is reported as incompatible", async (_, reply) => {
  const member = joinLocalTestMember(async ({ onData }) => ({
    remoteHost: "host",
    write: async () => onData(reply),
    close() {},
  }));
  await vi.advanceTimersByTimeAsync(0);
  expect(member.snapshot.status).toBe("incompatible");
});
