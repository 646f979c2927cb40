import { createPositionWriter } from "@worship/core/band/position-writer";
import type { Dialer } from "@worship/core/band/room-member";
import { type Position, START_POSITION } from "@worship/core/performance/live-set";
import type { FirebaseSettings } from "@/lib/cloud/firebase-settings";
import type { ReleaseResource } from "@/lib/network/hold-resource";
import { generateRoomCode, useBandSession, useHostedTopics, useHostStatus } from "./band-store";

function getHostedPosition(): Position {
  return useHostedTopics.getState().position ?? START_POSITION;
}

export async function hostRemoteRoom(settings: FirebaseSettings): Promise<ReleaseResource> {
  const preferredCode = useBandSession.getState().hosting?.remoteCode ?? generateRoomCode();
  const { claimRemoteRoom, signInToFirestore } = await import("@/lib/cloud/firebase-client");
  const client = await signInToFirestore(settings);
  const initialPosition = getHostedPosition();
  const room = await claimRemoteRoom(client, {
    preferredCode,
    createCode: generateRoomCode,
    position: initialPosition,
  });
  useBandSession.setState(({ hosting }) =>
    hosting?.remoteCode === preferredCode ? { hosting: { ...hosting, remoteCode: room.code } } : {},
  );
  const writer = createPositionWriter({
    initialPosition,
    writePosition: room.writePosition,
    onConnectionChange: (isConnected) =>
      useHostStatus.setState({ remote: isConnected ? "ready" : "unavailable" }),
  });
  writer.publish(getHostedPosition());
  const unsubscribe = useHostedTopics.subscribe(() => writer.publish(getHostedPosition()));

  return () => {
    unsubscribe();
    writer.stop();
    const { hosting } = useBandSession.getState();
    const isStillHosted =
      hosting?.remoteCode === room.code && hosting.transports.includes("remote");
    // If the delete fails, members see the room fall silent instead.
    if (!isStillHosted) room.deleteRoom().catch(() => undefined);
  };
}

export async function createSignedInDialer(
  settings: FirebaseSettings,
  code: string,
): Promise<Dialer> {
  const { createRemoteDialer, signInToFirestore } = await import("@/lib/cloud/firebase-client");
  return createRemoteDialer(() => signInToFirestore(settings), code);
}
