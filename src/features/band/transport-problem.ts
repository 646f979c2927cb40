import { BluetoothError } from "@/lib/bluetooth/bluetooth-error";
import type { TransportProblem } from "./band-store";

export class TransportError extends Error {
  constructor(readonly kind: TransportProblem) {
    super(`Band transport failed to open: ${kind}`);
  }
}

export function getTransportProblem(error: unknown): TransportProblem {
  return error instanceof TransportError || error instanceof BluetoothError
    ? error.kind
    : "unavailable";
}
