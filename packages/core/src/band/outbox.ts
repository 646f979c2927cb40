import type { TcpConnection } from "../network/sockets";

export interface Outbox {
  /** Queues `bytes`, replacing any unsent message with the same `key`. */
  enqueue(key: string, bytes: Uint8Array): void;
  /** Closes the connection once the queue is empty, or after FLUSH_TIMEOUT_MS. */
  close(): void;
}

export const FLUSH_TIMEOUT_MS = 1000;

/** Writes one message at a time. A slow receiver skips superseded messages, so memory is bounded. */
export function createOutbox(connection: TcpConnection): Outbox {
  const queue = new Map<string, Uint8Array>();
  let bytesInFlight: Uint8Array | null = null;
  let closeTimeout: ReturnType<typeof setTimeout> | null = null;

  async function drainQueue(): Promise<void> {
    if (bytesInFlight) return;
    while (queue.size > 0) {
      const [key, bytes] = queue.entries().next().value!;
      queue.delete(key);
      bytesInFlight = bytes;
      await connection.write(bytes);
    }
    bytesInFlight = null;
    if (closeTimeout === null) return;
    clearTimeout(closeTimeout);
    connection.close();
  }

  return {
    enqueue: (key, bytes) => {
      if (closeTimeout !== null || bytes === bytesInFlight) return;
      queue.set(key, bytes);
      void drainQueue();
    },
    close: () => {
      closeTimeout ??= setTimeout(() => connection.close(), FLUSH_TIMEOUT_MS);
      void drainQueue();
    },
  };
}
