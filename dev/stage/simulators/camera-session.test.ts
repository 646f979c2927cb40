import { CAMERA_PROTOCOL_IDS } from "@worship/core/stage/camera/camera-protocols";
import { createCameraSession } from "@worship/core/stage/camera/camera-session";
import { describe, expect, it, onTestFinished } from "vitest";
import { LOOPBACK_HOST, loopbackSockets } from "../../sockets/loopback-sockets";
import { startSimulatedCamera } from "./simulated-camera";

async function connectCamera(protocol) {
  const camera = await startSimulatedCamera(protocol);
  const session = createCameraSession(loopbackSockets, {
    protocol,
    host: LOOPBACK_HOST,
    port: camera.port,
  });
  onTestFinished(() => session.close().then(camera.close));
  return { camera, session };
}

describe.each(CAMERA_PROTOCOL_IDS)("a %s camera", (protocol) => {
  it("pans until it is stopped", async () => {
    const { camera, session } = await connectCamera(protocol);
    await session.startMoving("left", 0.5);
    expect(camera.state.isPanning).toBe(true);
    await session.stopMoving();
    expect(camera.state.isPanning).toBe(false);
  });

  it("never starts a move that was released before the link opened", async () => {
    const { session } = await connectCamera(protocol);
    await Promise.all([
      expect(session.startMoving("up", 1)).rejects.toThrow("cancelled"),
      session.stopMoving(),
    ]);
  });

  it("stops zooming when the session closes", async () => {
    const { camera, session } = await connectCamera(protocol);
    await session.startMoving("in", 0.5);
    await session.close();
    expect(camera.state.isZooming).toBe(false);
  });

  it("recalls a preset by the number on its remote", async () => {
    const { camera, session } = await connectCamera(protocol);
    await session.recallPreset(3);
    expect(camera.state.recalledPresets).toEqual([protocol === "sony" ? 2 : 3]);
  });
});

it("resets the sequence after a Sony camera restarts", async () => {
  const { camera, session } = await connectCamera("sony");
  await session.checkConnection();
  camera.setReachable(false);
  camera.setReachable(true);
  await session.storePreset(1);
  expect(camera.state.storedPresets).toEqual([0]);
});

it("refuses a preset number that a raw camera reserves for its menu", async () => {
  const { session } = await connectCamera("raw-tcp");
  await expect(session.recallPreset(95)).rejects.toThrow("unsupported");
});

it("reports a camera that does not answer", async () => {
  const { camera, session } = await connectCamera("raw-udp");
  camera.setReachable(false);
  await expect(session.checkConnection()).rejects.toThrow("no-reply");
});
