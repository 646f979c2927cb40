export type BluetoothErrorKind = "denied" | "poweredOff" | "unsupported";

export class BluetoothError extends Error {
  constructor(readonly kind: BluetoothErrorKind) {
    super(`Bluetooth is unavailable: ${kind}`);
    this.name = "BluetoothError";
  }
}
