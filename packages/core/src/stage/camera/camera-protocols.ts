import { listOrdinals } from "../numbers";

interface ProtocolFacts {
  readonly label: string;
  readonly transport: "udp" | "tcp";
  readonly defaultPort: number;
  readonly maxTiltSpeed: number;
  /** The numbers that the camera's own remote shows. Raw cameras reserve 90 to 99 for commands. */
  readonly presetNumbers: readonly number[];
  /** Added to a preset number to give its wire value. */
  readonly wirePresetOffset: number;
}

const RAW_FACTS = {
  maxTiltSpeed: 0x14,
  presetNumbers: [...listOrdinals(254).filter((number) => number < 90 || number > 99), 0],
  wirePresetOffset: 0,
};

export const CAMERA_PROTOCOL_IDS = ["sony", "raw-tcp", "raw-udp"] as const;

export type CameraProtocol = (typeof CAMERA_PROTOCOL_IDS)[number];

export const CAMERA_PROTOCOLS: Record<CameraProtocol, ProtocolFacts> = {
  sony: {
    label: "Sony VISCA",
    transport: "udp",
    defaultPort: 52381,
    maxTiltSpeed: 0x17,
    presetNumbers: listOrdinals(100),
    wirePresetOffset: -1,
  },
  "raw-tcp": { ...RAW_FACTS, label: "PTZOptics VISCA (TCP)", transport: "tcp", defaultPort: 5678 },
  "raw-udp": { ...RAW_FACTS, label: "PTZOptics VISCA (UDP)", transport: "udp", defaultPort: 1259 },
};
