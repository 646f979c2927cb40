import { CAMERA_PROTOCOL_IDS, CAMERA_PROTOCOLS } from "@worship/core/stage/camera/camera-protocols";
import { MIXER_BRAND_IDS, MIXER_BRANDS } from "@worship/core/stage/mixer/brands";
import { LOOPBACK_HOST } from "../sockets/loopback-sockets";
import { startSimulatedCamera } from "../stage/simulators/simulated-camera";
import { startSimulatedDesk } from "../stage/simulators/simulated-desk";

const FIRST_DESK_PORT = 8201;
const FIRST_CAMERA_PORT = 8231;

export function startServer(): Promise<string[]> {
  // Desks take every second port, because a Wing also listens on the port below its own.
  const deskLines = MIXER_BRAND_IDS.map(async (brand, index) => {
    const { port } = await startSimulatedDesk(brand, FIRST_DESK_PORT + 2 * index);
    return `Simulated ${MIXER_BRANDS[brand].label}: ${LOOPBACK_HOST} port ${port}`;
  });
  const cameraLines = CAMERA_PROTOCOL_IDS.map(async (protocol, index) => {
    const { port } = await startSimulatedCamera(protocol, FIRST_CAMERA_PORT + index);
    return `Simulated ${CAMERA_PROTOCOLS[protocol].label} camera: ${LOOPBACK_HOST} port ${port}`;
  });
  return Promise.all([...deskLines, ...cameraLines]);
}
