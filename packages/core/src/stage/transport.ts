import {
  CONNECT_TIMEOUT_MS,
  type SocketAddress,
  type Sockets,
  type TcpHandlers,
} from "../network/sockets";
import { decodeUtf8, encodeUtf8 } from "./bytes";

/** A two-way link to one device. */
export interface Transport {
  readonly send: (packet: Uint8Array) => void;
  readonly close: () => void;
}

export type TransportOpener = (
  sockets: Sockets,
  address: SocketAddress,
  handlers: TcpHandlers,
) => Promise<Transport>;

const openUdpTransport: TransportOpener = async (sockets, address, { onData }) => {
  const socket = await sockets.openUdp(0, (datagram, sender) => {
    if (sender.host === address.host) onData(datagram);
  });
  return { send: (packet) => socket.send(packet, address), close: () => socket.close() };
};

const openTcpTransport: TransportOpener = async (sockets, address, handlers) => {
  const connection = await sockets.connectTcp(address, handlers);
  return { send: (packet) => void connection.write(packet), close: () => connection.close() };
};

function connectWebSocket(url: string, { onData, onClose }: TcpHandlers): Promise<Transport> {
  return new Promise((resolve, reject) => {
    const webSocket = new WebSocket(url);
    const abortConnection = (): void => {
      clearTimeout(timeout);
      webSocket.onopen = () => webSocket.close();
      webSocket.close();
      reject(new Error(`WebSocket ${url} did not open`));
    };
    const timeout = setTimeout(abortConnection, CONNECT_TIMEOUT_MS);
    webSocket.onclose = abortConnection;
    webSocket.onerror = () => webSocket.close();
    webSocket.onopen = () => {
      clearTimeout(timeout);
      webSocket.onclose = onClose;
      webSocket.onmessage = ({ data }) => onData(encodeUtf8(String(data)));
      resolve({
        send: (packet) => {
          if (webSocket.readyState === WebSocket.OPEN) webSocket.send(decodeUtf8(packet));
        },
        close: () => webSocket.close(),
      });
    };
  });
}

async function fetchSocketIoSessionId(authority: string): Promise<string> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), CONNECT_TIMEOUT_MS);
  try {
    const response = await fetch(`http://${authority}/socket.io/1/`, { signal: controller.signal });
    return encodeURIComponent((await response.text()).split(":")[0]!);
  } finally {
    clearTimeout(timeout);
  }
}

/** Tries the bare address, then the Socket.IO 0.9 handshake that some Ui firmware needs. */
async function connectUiSocket(authority: string, handlers: TcpHandlers): Promise<Transport> {
  try {
    return await connectWebSocket(`ws://${authority}`, handlers);
  } catch {
    const sessionId = await fetchSocketIoSessionId(authority);
    return connectWebSocket(`ws://${authority}/socket.io/1/websocket/${sessionId}`, handlers);
  }
}

const openWebSocketTransport: TransportOpener = async (sockets, address, handlers) => {
  // The probe keeps the platform's WebSocket and fetch to hosts that `sockets` may reach.
  const probe = await sockets.connectTcp(address, {
    onData: () => undefined,
    onClose: () => undefined,
  });
  probe.close();
  const openSocket = (): Promise<Transport> =>
    connectUiSocket(`${address.host}:${address.port}`, handlers);
  return sockets.openOnLocalNetwork?.(openSocket) ?? openSocket();
};

export const TRANSPORT_OPENERS = {
  udp: openUdpTransport,
  tcp: openTcpTransport,
  websocket: openWebSocketTransport,
};
