import { createOutbox, type Outbox } from "../band/outbox";
import type { TcpConnection, TcpServerHandlers } from "../network/sockets";
import { BLACK_FRAME, type TextFrame } from "./audience-frame";
import {
  AUDIENCE_SCRIPT,
  type AudienceColors,
  EVENTS_PATH,
  FONT_PATH,
  renderAudiencePage,
  SCRIPT_PATH,
} from "./audience-page";

export interface AudienceServer extends TcpServerHandlers {
  showFrame(frame: TextFrame): void;
  close(): void;
}

interface AudienceServerOptions {
  readonly colors: AudienceColors;
  /** Returns a Devanagari font, which many televisions lack. */
  readonly readFont: () => Promise<Uint8Array>;
}

const MAX_CONNECTION_COUNT = 64;
const MAX_REQUEST_LENGTH = 8192;
const REQUEST_TIMEOUT_MS = 30_000;
const REPEAT_INTERVAL_MS = 4000;

const textEncoder = new TextEncoder();

function encodeHead(status: string, contentType: string, contentLength?: number): Uint8Array {
  const lines = [
    `HTTP/1.1 ${status}`,
    `Content-Type: ${contentType}`,
    ...(contentLength === undefined ? [] : [`Content-Length: ${contentLength}`]),
    "Content-Security-Policy: default-src 'self'; style-src 'unsafe-inline'",
    "X-Content-Type-Options: nosniff",
    "Cache-Control: no-store",
    "Connection: close",
  ];
  return textEncoder.encode(`${lines.join("\r\n")}\r\n\r\n`);
}

function encodeEvent(frame: TextFrame): Uint8Array {
  return textEncoder.encode(`retry: 1000\ndata: ${JSON.stringify(frame)}\n\n`);
}

/** The client closes after `Content-Length` bytes. Closing here could discard unsent ones. */
function sendResponse(
  connection: TcpConnection,
  contentType: string,
  body: Uint8Array | string,
  status: string = "200 OK",
): void {
  const bytes = typeof body === "string" ? textEncoder.encode(body) : body;
  void connection.write(encodeHead(status, contentType, bytes.length));
  void connection.write(bytes);
}

function sendNotFound(connection: TcpConnection): void {
  sendResponse(connection, "text/plain", "Not found", "404 Not Found");
}

/** A read-only HTTP server: one static page, and the current frame as server-sent events. */
export function createAudienceServer({ colors, readFont }: AudienceServerOptions): AudienceServer {
  const connections = new Set<TcpConnection>();
  const eventStreams = new Map<TcpConnection, Outbox>();
  let currentEvent = encodeEvent(BLACK_FRAME);
  const broadcastFrame = (): void =>
    eventStreams.forEach((outbox) => outbox.enqueue("frame", currentEvent));
  const repeatTimer = setInterval(broadcastFrame, REPEAT_INTERVAL_MS);

  function openEventStream(connection: TcpConnection): void {
    const outbox = createOutbox(connection);
    outbox.enqueue("head", encodeHead("200 OK", "text/event-stream"));
    outbox.enqueue("frame", currentEvent);
    eventStreams.set(connection, outbox);
  }

  function routeRequest(connection: TcpConnection, request: string): void {
    switch (/^GET ([^ ?]+)/.exec(request)?.[1]) {
      case "/":
        return sendResponse(connection, "text/html; charset=utf-8", renderAudiencePage(colors));
      case SCRIPT_PATH:
        return sendResponse(connection, "text/javascript", AUDIENCE_SCRIPT);
      case EVENTS_PATH:
        return openEventStream(connection);
      case FONT_PATH:
        return void readFont().then(
          (font) => sendResponse(connection, "font/ttf", font),
          () => sendNotFound(connection),
        );
      default:
        return sendNotFound(connection);
    }
  }

  return {
    onConnection: (connection) => {
      let request = "";
      let isRouted = false;
      const timeout = setTimeout(() => {
        if (!eventStreams.has(connection)) connection.close();
      }, REQUEST_TIMEOUT_MS);
      connections.add(connection);
      if (connections.size > MAX_CONNECTION_COUNT) connection.close();
      return {
        onData: (bytes) => {
          if (isRouted) return;
          if (request.length + bytes.length > MAX_REQUEST_LENGTH) return connection.close();
          request += String.fromCharCode(...bytes);
          isRouted = request.includes("\r\n\r\n");
          if (isRouted) routeRequest(connection, request);
        },
        onClose: () => {
          clearTimeout(timeout);
          connections.delete(connection);
          eventStreams.delete(connection);
        },
      };
    },
    showFrame: (frame) => {
      currentEvent = encodeEvent(frame);
      broadcastFrame();
    },
    close: () => {
      clearInterval(repeatTimer);
      currentEvent = encodeEvent(BLACK_FRAME);
      broadcastFrame();
      for (const connection of connections) (eventStreams.get(connection) ?? connection).close();
    },
  };
}
