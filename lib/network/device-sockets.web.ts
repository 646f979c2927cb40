import type { Sockets } from "@worship/core/network/sockets";

/** Browsers have no raw TCP or UDP sockets. */
export const deviceSockets: Sockets | null = null;
