export interface SocketAddress {
  readonly host: string;
  readonly port: number;
}

export interface TcpHandlers {
  /** A chunk may hold part of a message, or several. */
  readonly onData: (bytes: Uint8Array) => void;
  /** Called once when the connection ends for any reason, including a local `close`. */
  readonly onClose: () => void;
}

export interface TcpConnection {
  readonly remoteHost: string;
  /** Resolves once the system has taken the bytes or the connection has ended. Never rejects. */
  write(bytes: Uint8Array): Promise<void>;
  /** Closes at once. Await the last `write` first if it must arrive. */
  close(): void;
}

export interface TcpServerHandlers {
  readonly onConnection: (connection: TcpConnection) => TcpHandlers;
}

export interface TcpServer {
  readonly port: number;
  /** Stops listening. Accepted connections stay open. */
  close(): void;
}

export type UdpListener = (bytes: Uint8Array, sender: SocketAddress) => void;

export interface UdpSocket {
  readonly port: number;
  /** A datagram that cannot be sent is dropped, like one lost on the network. */
  send(bytes: Uint8Array, recipient: SocketAddress): void;
  close(): void;
}

/** The app's raw sockets. A `port` of 0 asks the system for a free one. */
export interface Sockets {
  /** Rejects when the connection is refused or is not open within CONNECT_TIMEOUT_MS. */
  connectTcp(address: SocketAddress, handlers: TcpHandlers): Promise<TcpConnection>;
  listenTcp(port: number, handlers: TcpServerHandlers): Promise<TcpServer>;
  openUdp(port: number, onMessage: UdpListener): Promise<UdpSocket>;
  /** Routes the WebSockets and requests that `openSocket` starts like the sockets above. */
  openOnLocalNetwork?<Socket>(openSocket: () => Promise<Socket>): Promise<Socket>;
  /** Returns this device's IPv4 address on the local network, or null when it is unknown. */
  getLocalHost(): Promise<string | null>;
}

export const CONNECT_TIMEOUT_MS = 5000;
