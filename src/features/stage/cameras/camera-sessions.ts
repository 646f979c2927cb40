import type { Sockets } from "@worship/core/network/sockets";
import { type CameraSession, createCameraSession } from "@worship/core/stage/camera/camera-session";
import type { Camera } from "@worship/core/stage/devices";

const sessionsByCameraId = new Map<string, { address: string; session: CameraSession }>();

/** The pad and the cues share one session for each camera, because Sony numbers its messages. */
export function getCameraSession(sockets: Sockets, camera: Camera): CameraSession {
  const address = `${camera.protocol} ${camera.host}:${camera.port}`;
  const existing = sessionsByCameraId.get(camera.id);
  if (existing?.address === address) return existing.session;
  void existing?.session.close();
  const session = createCameraSession(sockets, camera);
  sessionsByCameraId.set(camera.id, { address, session });
  return session;
}

/** Closes the camera's socket. Its next command opens another. */
export function closeCameraSession(cameraId: string): void {
  void sessionsByCameraId.get(cameraId)?.session.close();
}
