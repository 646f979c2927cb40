import { createDriver } from "@worship/core/stage/drivers/create-driver";
import type { MixerBrand } from "@worship/core/stage/mixer/brands";
import type { ParameterKey, ParameterValue } from "@worship/core/stage/mixer/model";
import { LOOPBACK_HOST, loopbackSockets } from "../../sockets/loopback-sockets";
import {
  type ClientContext,
  type ClientHandler,
  createDeskModel,
  type DeskModel,
} from "./desk-model";
import { type LoopbackServer, startLoopbackServer } from "./loopback-server";
import { createQuHandler, createSqHandler } from "./midi-desks";
import { createWingHandler, createWingMeterHandler, createX32Handler } from "./osc-desks";
import { createStudioLiveHandler } from "./studiolive-desk";
import { createUiHandler, createYamahaHandler } from "./text-desks";

const METER_INTERVAL_MS = 50;

export const HANDLER_FACTORIES: Record<MixerBrand, (context: ClientContext) => ClientHandler> = {
  x32: createX32Handler,
  xair: createX32Handler,
  wing: createWingHandler,
  qu: createQuHandler,
  sq: createSqHandler,
  "yamaha-tf": createYamahaHandler,
  "yamaha-clql": createYamahaHandler,
  "yamaha-dm3": createYamahaHandler,
  ui: createUiHandler,
  studiolive: createStudioLiveHandler,
};

export interface SimulatedDesk extends Pick<DeskModel, "writes" | "recalledScenes"> {
  readonly port: number;
  readonly getValue: (key: ParameterKey) => ParameterValue | undefined;
  /** Simulates a change on the desk's control surface, and pushes it to the clients. */
  readonly changeValue: (key: ParameterKey, value: ParameterValue) => void;
  /** Sends one frame beyond the usual 20 a second. */
  readonly sendMeterFrame: () => void;
  readonly setHowl: (frequencyHz: number | null) => void;
  readonly setReachable: (isReachable: boolean) => void;
  readonly close: () => void;
}

/** Starts the control server, and for a Wing its meter server one port below. */
async function startServers(
  context: Omit<ClientContext, "send">,
  port: number,
): Promise<LoopbackServer<ClientHandler>[]> {
  const { brand } = context.desk;
  const control = await startLoopbackServer(createDriver(brand).transport, port, (send) =>
    HANDLER_FACTORIES[brand]({ ...context, send }),
  );
  if (brand !== "wing") return [control];
  try {
    return [
      control,
      await startLoopbackServer("tcp", control.port - 1, (send) =>
        createWingMeterHandler({ ...context, send }),
      ),
    ];
  } catch (error) {
    control.close();
    if (port !== 0) throw error;
    return startServers(context, port);
  }
}

/** Starts a desk that speaks the protocol of `brand` on 127.0.0.1. A `port` of 0 takes a free one. */
export async function startSimulatedDesk(brand: MixerBrand, port = 0): Promise<SimulatedDesk> {
  const desk = createDeskModel(brand);
  const meterSocket = await loopbackSockets.openUdp(0, () => undefined);
  const sendDatagram: ClientContext["sendDatagram"] = (bytes, clientPort) =>
    meterSocket.send(bytes, { host: LOOPBACK_HOST, port: clientPort });
  const servers = await startServers({ desk, sendDatagram }, port);
  const listHandlers = (): ClientHandler[] => servers.flatMap((server) => server.listHandlers());
  const sendMeterFrame = (): void =>
    listHandlers().forEach((handler) => handler.sendPeriodicData?.());
  const meterTimer = setInterval(sendMeterFrame, METER_INTERVAL_MS);

  return {
    port: servers[0]!.port,
    writes: desk.writes,
    recalledScenes: desk.recalledScenes,
    getValue: (key) => {
      const { address, scale } = desk.parameters.byKey.get(key)!;
      return scale.decode(desk.wires.get(address)!);
    },
    changeValue: (key, value) => {
      const parameter = desk.parameters.byKey.get(key)!;
      const wire = parameter.scale.encode(value);
      desk.wires.set(parameter.address, wire);
      listHandlers().forEach((handler) => handler.pushValue(parameter, wire));
    },
    sendMeterFrame,
    setHowl: (frequencyHz) => {
      desk.howlHz = frequencyHz;
    },
    setReachable: (isReachable) => servers.forEach((server) => server.setReachable(isReachable)),
    close: () => {
      clearInterval(meterTimer);
      meterSocket.close();
      servers.forEach((server) => server.close());
    },
  };
}
