import type { Position } from "../performance/live-set";
import { CONTACT_TIMEOUT_MS } from "./messages";

const SCROLL_WRITE_INTERVAL_MS = 1000;
const IDLE_WRITE_INTERVAL_MS = 4000;

interface PositionWriterOptions {
  /** The position that the room was created with. */
  readonly initialPosition: Position;
  /** May stay pending for as long as the device is offline. */
  readonly writePosition: (position: Position) => Promise<void>;
  readonly onConnectionChange: (isConnected: boolean) => void;
}

interface PositionWriter {
  publish(position: Position): void;
  stop(): void;
}

/**
 * Paces a remote room's writes: an item or key change at once, scrolling once a second, and a
 * heartbeat while idle. One write is in flight at a time, so an outage builds no backlog.
 */
export function createPositionWriter({
  initialPosition,
  writePosition,
  onConnectionChange,
}: PositionWriterOptions): PositionWriter {
  let latest = initialPosition;
  let written = initialPosition;
  let lastWriteMs = performance.now();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isWriting = false;
  let isStopped = false;

  function getWriteIntervalMs(): number {
    if (latest.currentItemId !== written.currentItemId) return 0;
    if (latest.transposeSemis !== written.transposeSemis) return 0;
    return latest.scrollPos === written.scrollPos
      ? IDLE_WRITE_INTERVAL_MS
      : SCROLL_WRITE_INTERVAL_MS;
  }

  function scheduleWrite(): void {
    if (isWriting || isStopped) return;
    clearTimeout(timer);
    const delayMs = lastWriteMs + getWriteIntervalMs() - performance.now();
    if (delayMs > 0) timer = setTimeout(writeLatest, delayMs);
    else void writeLatest();
  }

  async function writeLatest(): Promise<void> {
    isWriting = true;
    written = latest;
    lastWriteMs = performance.now();
    timer = setTimeout(() => onConnectionChange(false), CONTACT_TIMEOUT_MS);
    const isWritten = await writePosition(written).then(
      () => true,
      () => false,
    );
    clearTimeout(timer);
    isWriting = false;
    if (!isStopped) onConnectionChange(isWritten);
    scheduleWrite();
  }

  scheduleWrite();
  return {
    publish: (position) => {
      latest = position;
      scheduleWrite();
    },
    stop: () => {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
