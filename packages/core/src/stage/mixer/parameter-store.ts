import { createKeyedListeners } from "../keyed-listeners";
import { StageError } from "../stage-error";
import { type EncodedWrite, encodeValue, type MixerDriver, type Packet } from "./driver";
import { createParameterKey, type ParameterKey, type ParameterValue } from "./model";

const READ_BATCH_INTERVAL_MS = 20;
const DEFAULT_READ_BATCH_SIZE = 16;
const CONFIRM_INTERVAL_MS = 100;
const MAX_CONFIRM_ATTEMPTS = 10;
/** How many intervals a write hides the echoes of earlier ones, on a desk that cannot be read. */
const ECHO_HOLD_INTERVALS = 3;

interface PendingWrite extends EncodedWrite {
  readonly timer: ReturnType<typeof setInterval>;
  readonly settle: (isConfirmed: boolean) => void;
  attemptCount: number;
  /** The desk's latest value since the write. */
  deskValue?: ParameterValue;
}

/** The app's copy of a desk's values. */
export interface ParameterStore {
  /** Returns undefined until the desk has sent the value on this connection. */
  readonly getValue: (key: ParameterKey) => ParameterValue | undefined;
  /** Reads `key` and keeps it current. Returns a function that unsubscribes. */
  readonly watchValue: (key: ParameterKey, listener: () => void) => () => void;
  /** Throws a StageError before sending, or resolves with whether the desk took the value. */
  readonly writeValue: (key: ParameterKey, value: ParameterValue) => Promise<boolean>;
  readonly receiveValue: (key: ParameterKey, value: ParameterValue) => void;
  readonly refreshWatchedValues: (scope: "all" | "unknown") => void;
  /** Stops resending the writes that the desk has not confirmed. */
  readonly cancelWrites: () => void;
  /** Forgets every queued read, unconfirmed write and value, except the strips' names. */
  readonly reset: () => void;
}

function matchesWrite(
  { parameter: { scale }, wire }: EncodedWrite,
  value: ParameterValue,
): boolean {
  const deskWire = scale.encode(value);
  if (typeof wire === "string" || typeof deskWire === "string") return wire === deskWire;
  const defaultTolerance = scale.isInteger ? 0 : 0.011 * Math.max(1, Math.abs(wire));
  return Math.abs(wire - deskWire) <= (scale.tolerance ?? defaultTolerance);
}

export function createParameterStore(
  driver: MixerDriver,
  send: (packets: readonly Packet[]) => void,
): ParameterStore {
  const values = new Map<ParameterKey, ParameterValue>();
  const watchers = createKeyedListeners<ParameterKey>();
  const pendingWrites = new Map<ParameterKey, PendingWrite>();
  const readQueue = new Set<ParameterKey>();
  let readTimer: ReturnType<typeof setTimeout> | undefined;
  // A datagram can be lost, so a value stays trustworthy only while it is watched and polled.
  const isLossy = driver.transport === "udp";

  /** The app never writes a name, so a cached one is safe to show until the desk answers again. */
  function isName(key: ParameterKey): boolean {
    return driver.parameters.byKey.get(key)?.name === "name";
  }

  function encodeRead(key: ParameterKey): Packet[] {
    const parameter = driver.parameters.byKey.get(key);
    const packet = parameter && driver.encodeRead?.(parameter);
    return packet ? [packet] : [];
  }

  function sendReadBatch(): void {
    const batch = [...readQueue].slice(0, driver.readBatchSize ?? DEFAULT_READ_BATCH_SIZE);
    batch.forEach((key) => readQueue.delete(key));
    readTimer = batch.length > 0 ? setTimeout(sendReadBatch, READ_BATCH_INTERVAL_MS) : undefined;
    send(batch.flatMap(encodeRead));
  }

  function enqueueRead(key: ParameterKey): void {
    if (encodeRead(key).length === 0) return;
    readQueue.add(key);
    readTimer ??= setTimeout(sendReadBatch, 0);
  }

  function storeValue(key: ParameterKey, value: ParameterValue | undefined): void {
    if (values.get(key) === value || (isLossy && !watchers.hasListeners(key))) return;
    if (value === undefined) values.delete(key);
    else values.set(key, value);
    watchers.notify(key);
  }

  function settleWrite(key: ParameterKey, isConfirmed: boolean): void {
    const write = pendingWrites.get(key);
    pendingWrites.delete(key);
    clearInterval(write?.timer);
    write?.settle(isConfirmed);
  }

  function cancelWrites(): void {
    for (const key of [...pendingWrites.keys()]) settleWrite(key, false);
  }

  /** Reads a written value back, and over UDP sends it again until the desk has it. */
  function confirmWrite(key: ParameterKey): void {
    const write = pendingWrites.get(key)!;
    const readPackets = encodeRead(key);
    write.attemptCount++;
    if (readPackets.length === 0) {
      if (write.attemptCount < ECHO_HOLD_INTERVALS) return;
      settleWrite(key, true);
      if (write.deskValue !== undefined) storeValue(key, write.deskValue);
    } else if (write.attemptCount > MAX_CONFIRM_ATTEMPTS) {
      settleWrite(key, false);
      storeValue(key, write.deskValue);
    } else {
      send(isLossy && write.attemptCount > 1 ? [write.packet, ...readPackets] : readPackets);
    }
  }

  function getConditionKey(key: ParameterKey): ParameterKey | undefined {
    const parameter = driver.parameters.byKey.get(key);
    return parameter?.condition && createParameterKey(parameter.strip, parameter.condition.name);
  }

  function watchValue(key: ParameterKey, listener: () => void): () => void {
    const conditionKey = getConditionKey(key);
    const unwatchCondition = conditionKey && watchValue(conditionKey, listener);
    if (!watchers.hasListeners(key)) enqueueRead(key);
    const unsubscribe = watchers.subscribe(key, listener);
    return () => {
      unsubscribe();
      unwatchCondition?.();
      if (watchers.hasListeners(key)) return;
      readQueue.delete(key);
      if (!driver.pushesState && !isName(key)) values.delete(key);
    };
  }

  return {
    getValue: (key) => values.get(key),
    watchValue,
    writeValue: (key, value) => {
      const write = encodeValue(driver, key, value);
      const conditionKey = getConditionKey(key);
      if (!values.has(key)) throw new StageError("not-read");
      if (conditionKey && values.get(conditionKey) !== write.parameter.condition?.value)
        throw new StageError("unsupported");
      settleWrite(key, true);
      return new Promise((settle) => {
        const timer = setInterval(() => confirmWrite(key), CONFIRM_INTERVAL_MS);
        pendingWrites.set(key, { ...write, timer, settle, attemptCount: 0 });
        send([write.packet]);
        storeValue(key, write.parameter.scale.decode(write.wire));
      });
    },
    receiveValue: (key, value) => {
      const write = pendingWrites.get(key);
      if (write) {
        write.deskValue = value;
        // Until the read-back, this may be the echo of an earlier point of the same drag.
        if (write.attemptCount === 0 || !matchesWrite(write, value)) return;
        settleWrite(key, true);
      }
      storeValue(key, value);
    },
    refreshWatchedValues: (scope) => {
      for (const key of watchers.listKeys())
        if (scope === "all" || !values.has(key)) enqueueRead(key);
    },
    cancelWrites,
    reset: () => {
      clearTimeout(readTimer);
      readTimer = undefined;
      readQueue.clear();
      for (const key of [...values.keys()]) if (!isName(key)) values.delete(key);
      cancelWrites();
      for (const key of watchers.listKeys()) watchers.notify(key);
    },
  };
}
