import type { SocketAddress, Sockets } from "../../network/sockets";
import { type Transport, TRANSPORT_OPENERS } from "../transport";
import type { MeterChannel, MixerDriver, MixerEvent, Packet } from "./driver";

const HEARTBEAT_INTERVAL_MS = 1000;
/** Subscriptions last 10 s on most desks and 5 s on a Wing. */
const HEARTBEATS_PER_RENEWAL = 3;
const SILENCE_TIMEOUT_MS = 3500;

interface MixerConnectionOptions {
  readonly sockets: Sockets;
  readonly address: SocketAddress;
  readonly driver: MixerDriver;
  readonly isSpectrumNeeded: () => boolean;
  /** First called once the desk has identified itself or sent a value. */
  readonly onEvents: (events: readonly MixerEvent[]) => void;
  /** Called at most once, and never after `close`. */
  readonly onLost: () => void;
}

export interface MixerConnection {
  /** Drops `packets` unless the transport is open: nothing is queued for later. */
  readonly send: (packets?: readonly Packet[]) => void;
  readonly close: () => void;
}

/** One attempt to reach a desk: its sockets, heartbeat, subscriptions and silence timeout. */
export function openMixerConnection(options: MixerConnectionOptions): MixerConnection {
  const { sockets, address, driver } = options;
  const openResources = new Set<{ close(): void }>();
  let transport: Transport | null = null;
  let heartbeat: ReturnType<typeof setInterval> | undefined;
  let heartbeatCount = 0;
  let lastHeardMs = 0;
  let hasAnswered = false;
  let isClosed = false;
  let renewMeterChannel: (() => void) | null = null;

  function close(): void {
    isClosed = true;
    clearInterval(heartbeat);
    openResources.forEach((resource) => resource.close());
    openResources.clear();
  }

  function reportLoss(): void {
    if (isClosed) return;
    close();
    options.onLost();
  }

  function trackResource<Resource extends { close(): void }>(resource: Resource): Resource {
    if (isClosed) resource.close();
    else openResources.add(resource);
    return resource;
  }

  function send(packets: readonly Packet[] = [], target = transport): void {
    if (!isClosed) packets.forEach((packet) => target?.send(packet));
  }

  /** A meter channel that fails is opened again at the next renewal, and control carries on. */
  async function openMeterChannel(channel: MeterChannel): Promise<void> {
    renewMeterChannel = () => undefined;
    const socket = await sockets.openUdp(0, (datagram, sender) => {
      if (!isClosed && sender.host === address.host) options.onEvents(channel.decode(datagram));
    });
    trackResource(socket);
    const { tcpPortOffset } = channel;
    if (tcpPortOffset === undefined) return send(channel.encodeRequest(socket.port));

    const scheduleRequest = (): void => {
      renewMeterChannel = () => void requestMeters().catch(scheduleRequest);
    };
    const requestMeters = async (): Promise<void> => {
      renewMeterChannel = () => undefined;
      const requestAddress = { host: address.host, port: address.port + tcpPortOffset };
      const handlers = { onData: () => undefined, onClose: scheduleRequest };
      const link = trackResource(await TRANSPORT_OPENERS.tcp(sockets, requestAddress, handlers));
      send(channel.encodeRequest(socket.port), link);
      renewMeterChannel = () => send(channel.encodeRenewal?.(), link);
    };
    return requestMeters().catch(scheduleRequest);
  }

  function renewSubscriptions(): void {
    send(driver.encodeMeterSubscription?.());
    if (options.isSpectrumNeeded()) send(driver.encodeSpectrumSubscription?.());
    if (renewMeterChannel) renewMeterChannel();
    else if (driver.meterChannel)
      openMeterChannel(driver.meterChannel).catch(() => (renewMeterChannel = null));
  }

  function handleEvents(events: readonly MixerEvent[]): void {
    if (isClosed) return;
    if (!hasAnswered) {
      // Another kind of device at this address may send bytes too, and must not look like a desk.
      if (!events.some(({ type }) => type === "identity" || type === "value")) return;
      hasAnswered = true;
      send(driver.encodeKeepAlive?.());
      if (transport) renewSubscriptions();
    }
    lastHeardMs = Date.now();
    options.onEvents(events);
  }

  function sendHeartbeat(): void {
    if (Date.now() - lastHeardMs > SILENCE_TIMEOUT_MS) return reportLoss();
    send(driver.encodeKeepAlive?.());
    send(driver.encodeProbe?.());
    heartbeatCount++;
    if (hasAnswered && heartbeatCount % HEARTBEATS_PER_RENEWAL === 0) renewSubscriptions();
  }

  async function connectDesk(): Promise<void> {
    const decodePacket = await driver.createDecoder();
    const opened = await TRANSPORT_OPENERS[driver.transport](sockets, address, {
      onData: (packet) => handleEvents(decodePacket(packet)),
      onClose: reportLoss,
    });
    transport = trackResource(opened);
    if (isClosed) return;
    lastHeardMs = Date.now();
    heartbeat = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    send(driver.encodeIdentify());
  }

  connectDesk().catch(reportLoss);

  return { send, close };
}
