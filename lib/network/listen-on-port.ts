import { waitForTimeout } from "@worship/core/async/timers";
import type { Sockets, TcpServer, TcpServerHandlers } from "@worship/core/network/sockets";

const PORT_RELEASE_DELAY_MS = 300;

/** Listens on `preferredPort`, waiting once for a closing server to release it, else on any port. */
export async function listenOnPort(
  sockets: Sockets,
  preferredPort: number,
  handlers: TcpServerHandlers,
): Promise<TcpServer> {
  try {
    return await sockets.listenTcp(preferredPort, handlers);
  } catch {
    await waitForTimeout(PORT_RELEASE_DELAY_MS);
    return sockets.listenTcp(preferredPort, handlers).catch(() => sockets.listenTcp(0, handlers));
  }
}
