import { randomBytes } from "node:crypto";
import { createRoomCode } from "@worship/core/band/room-code";
import { deleteApp } from "firebase/app";
import { doc, getDoc } from "firebase/firestore";
import { afterAll, expect, onTestFinished, test, vi } from "vitest";
import { createPosition, joinTestMember } from "@/dev/band/band-fixtures";
import { createEmulatorClient } from "@/dev/band/emulator-client";
import { claimRemoteRoom, createRemoteDialer } from "./remote-room";

const POLL_OPTIONS = { timeout: 20_000 };
const hostClient = await createEmulatorClient();
const memberClient = await createEmulatorClient();

afterAll(() =>
  Promise.all([hostClient, memberClient].map(({ firestore }) => deleteApp(firestore.app))),
);

const createCode = () => createRoomCode(randomBytes);

function claimRoom(client = hostClient, preferredCode = createCode()) {
  return claimRemoteRoom(client, { preferredCode, createCode, position: createPosition(0) });
}

function joinRemoteRoom(code) {
  const member = joinTestMember(createRemoteDialer(async () => memberClient, code));
  onTestFinished(member.leave);
  return member;
}

test("a room has exactly the five fields", async () => {
  const { code } = await claimRoom();
  const snapshot = await getDoc(doc(memberClient.firestore, "rooms", code));
  expect(Object.keys(snapshot.data()).sort()).toEqual([
    "currentItemId",
    "hostDevice",
    "scrollPos",
    "transposeSemis",
    "updatedAt",
  ]);
});

test("a member follows the host's last write", async () => {
  const room = await claimRoom();
  const member = joinRemoteRoom(room.code);
  await Promise.all([1, 2, 3].map((index) => room.writePosition(createPosition(index, 0.5))));
  await expect
    .poll(() => member.snapshot.topics.position, POLL_OPTIONS)
    .toEqual(createPosition(3, 0.5));
});

test("a code that another host holds is replaced", async () => {
  const { code } = await claimRoom();
  expect((await claimRoom(memberClient, code)).code).not.toBe(code);
});

test("a restarted host keeps its code", async () => {
  const { code } = await claimRoom();
  expect((await claimRoom(hostClient, code)).code).toBe(code);
});

test("deleting the room ends it for a member", async () => {
  const room = await claimRoom();
  const member = joinRemoteRoom(room.code);
  await expect.poll(() => member.snapshot.status, POLL_OPTIONS).toBe("connected");
  await room.deleteRoom();
  await expect.poll(() => member.snapshot.status, POLL_OPTIONS).toBe("ended");
});

test("a code without a room is reported as wrong", async () => {
  const member = joinRemoteRoom(createCode());
  await expect.poll(() => member.snapshot.status, POLL_OPTIONS).toBe("wrong-code");
});

test("redialling a silent host's room is not contact", async () => {
  const { code } = await claimRoom();
  const dial = createRemoteDialer(async () => memberClient, code);
  const onData = vi.fn();
  const firstConnection = await dial({ onData });
  await expect.poll(() => onData, POLL_OPTIONS).toHaveBeenCalled();
  firstConnection.close();
  const secondConnection = await dial({ onData });
  // This read shares the subscription's target, so it resolves after the repeated snapshot.
  await getDoc(doc(memberClient.firestore, "rooms", code));
  secondConnection.close();
  expect(onData).toHaveBeenCalledOnce();
});
