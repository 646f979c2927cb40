import type { Sockets } from "@worship/core/network/sockets";
import { type AudienceFrame, convertToTextFrame } from "@worship/core/slides/audience-frame";
import type { AudienceServer } from "@worship/core/slides/audience-server";
import { THEMES } from "@worship/tokens";
import { useEffect, useState } from "react";
import { readAssetBytes } from "@/lib/content/read-asset";
import { holdResource, type ReleaseResource } from "@/lib/network/hold-resource";
import { listenOnPort } from "@/lib/network/listen-on-port";
import { useListenerGeneration } from "@/lib/network/use-listener-generation";
import { useServices } from "@/lib/services/services";
import { FONT_ASSETS } from "@/src/components/text/font-assets";
import { useOutputStatus } from "./audience-store";

/** Short, because it is typed with a television's remote control. */
const PREFERRED_PORT = 8777;
const RETRY_DELAY_MS = 5000;

async function startServer(
  sockets: Sockets,
  onListening: (server: AudienceServer) => void,
): Promise<ReleaseResource> {
  const { createAudienceServer } = await import("@worship/core/slides/audience-server");
  const { isLocalNetworkDenied } = await import("@/lib/network/bonjour");
  const serverError = (await isLocalNetworkDenied()) ? "denied" : null;
  const server = createAudienceServer({
    colors: THEMES.night,
    readFont: () => readAssetBytes(FONT_ASSETS.DevanagariMedium),
  });
  const listener = await listenOnPort(sockets, PREFERRED_PORT, server).catch((error: unknown) => {
    server.close();
    throw error;
  });
  useOutputStatus.setState({ serverPort: listener.port, serverError });
  onListening(server);
  return () => {
    listener.close();
    server.close();
    useOutputStatus.setState({ serverPort: null, serverError: null });
  };
}

/** Serves `frame` to plain browsers on the local network while `isEnabled`. */
export function useBrowserServer(frame: AudienceFrame | null, isEnabled: boolean): void {
  const { sockets } = useServices();
  const generation = useListenerGeneration();
  const [server, setServer] = useState<AudienceServer | null>(null);
  useEffect(() => {
    if (!isEnabled || !sockets) return;
    return holdResource(() => startServer(sockets, setServer), {
      retryDelayMs: RETRY_DELAY_MS,
      onError: () => useOutputStatus.setState({ serverError: "failed" }),
    });
  }, [isEnabled, sockets, generation]);
  useEffect(() => {
    if (frame) server?.showFrame(convertToTextFrame(frame));
  }, [server, frame]);
}
