import type { SocketAddress, Sockets } from "../../network/sockets";
import { waitForDelay } from "../delay";
import { createKeyedListeners } from "../keyed-listeners";
import { StageError } from "../stage-error";
import type { MixerDriver, MixerEvent } from "./driver";
import { type MixerConnection, openMixerConnection } from "./mixer-connection";
import {
  createParameterKey,
  type MeterLevels,
  type MixerIdentity,
  parseStripId,
  type Spectrum,
  STRIP_KINDS,
  type StripCounts,
  type StripId,
  type StripKind,
} from "./model";
import { createParameterStore, type ParameterStore } from "./parameter-store";
import type { Scene } from "./scenes";

const RECONNECT_DELAY_MS = 1000;
const POLL_INTERVAL_MS = 1000;
const SCENE_SETTLE_MS = 500;

/** `unreachable` means that the desk has never answered. Both it and `reconnecting` keep trying. */
export type MixerStatus = "connecting" | "online" | "reconnecting" | "unreachable";

export interface MixerState {
  readonly status: MixerStatus;
  readonly identity: MixerIdentity;
  /** The strips that this desk has. They are kept while reconnecting, but their values are not. */
  readonly strips: readonly StripId[];
}

export interface MixerSession extends Pick<
  ParameterStore,
  "getValue" | "watchValue" | "writeValue"
> {
  readonly driver: MixerDriver;
  readonly getState: () => MixerState;
  readonly watchState: (listener: () => void) => () => void;
  readonly watchMeter: (strip: StripId, listener: (levelDb: number) => void) => () => void;
  readonly watchSpectrum: (listener: (spectrum: Spectrum) => void) => () => void;
  /** Resolves once the desk has had time to load the scene, or rejects with a StageError. */
  readonly recallScene: (scene: Scene) => Promise<void>;
  readonly close: () => void;
}

interface MixerSessionOptions {
  readonly sockets: Sockets;
  readonly address: SocketAddress;
  readonly driver: MixerDriver;
  /** While this returns true, every write is refused. */
  readonly isLocked: () => boolean;
}

/** Keeps a link to one desk until `close`, reconnecting as needed and replaying nothing. */
export function openMixerSession({
  sockets,
  address,
  driver,
  isLocked,
}: MixerSessionOptions): MixerSession {
  const stateListeners = createKeyedListeners<"state">();
  const spectrumListeners = createKeyedListeners<"spectrum", Spectrum>();
  const meterListeners = createKeyedListeners<StripKind, readonly number[]>();
  const store = createParameterStore(driver, (packets) => {
    if (state.status === "online") connection.send(packets);
  });
  let state: MixerState = { status: "connecting", identity: {}, strips: [] };
  let stripCounts: StripCounts = {};
  let sceneErrorCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let connection = openConnection();
  const pollScope = driver.transport === "udp" ? "all" : "unknown";
  const pollTimer = setInterval(() => store.refreshWatchedValues(pollScope), POLL_INTERVAL_MS);

  function updateState(changes: Partial<MixerState>): void {
    state = { ...state, ...changes };
    stateListeners.notify("state");
  }

  function openConnection(): MixerConnection {
    return openMixerConnection({
      sockets,
      address,
      driver,
      isSpectrumNeeded: () => spectrumListeners.hasListeners("spectrum"),
      onEvents: handleEvents,
      onLost: () => {
        const hasBeenOnline = state.status === "online" || state.status === "reconnecting";
        reconnectTimer = setTimeout(() => (connection = openConnection()), RECONNECT_DELAY_MS);
        goOffline(hasBeenOnline ? "reconnecting" : "unreachable");
      },
    });
  }

  function goOffline(status: MixerStatus): void {
    if (status !== state.status) updateState({ status });
    store.reset();
    for (const kind of STRIP_KINDS) meterListeners.notify(kind, []);
  }

  function hasStrip(strip: StripId): boolean {
    const { kind, stripNumber } = parseStripId(strip);
    if (stripNumber > (stripCounts[kind] ?? Infinity)) return false;
    return !driver.pushesState || store.getValue(createParameterKey(strip, "fader")) !== undefined;
  }

  function publishMeters(levels: MeterLevels): void {
    for (const kind of STRIP_KINDS) {
      const levelsDb = levels[kind];
      if (levelsDb) meterListeners.notify(kind, levelsDb);
    }
  }

  function handleEvents(events: readonly MixerEvent[]): void {
    const isFirstAnswer = state.status !== "online";
    let { identity } = state;
    let hasNewStrip = false;
    for (const event of events) {
      switch (event.type) {
        case "value": {
          const { key, name } = event.parameter;
          if (driver.pushesState && name === "fader" && store.getValue(key) === undefined)
            hasNewStrip = true;
          store.receiveValue(key, event.value);
          break;
        }
        case "identity":
          if (!isFirstAnswer && identity.model) break;
          identity = { ...identity, ...event.identity };
          stripCounts = event.stripCounts ?? {};
          break;
        case "meters":
          publishMeters(event.levels);
          break;
        case "spectrum":
          spectrumListeners.notify("spectrum", event.spectrum);
          break;
        case "scene":
          store.refreshWatchedValues("all");
          break;
        case "error":
          if (event.isSceneRecall) sceneErrorCount++;
      }
    }
    if (isFirstAnswer || hasNewStrip || identity !== state.identity)
      updateState({
        status: "online",
        identity,
        strips: driver.parameters.strips.filter(hasStrip),
      });
    if (isFirstAnswer) store.refreshWatchedValues("all");
  }

  function assertWritable(): void {
    if (isLocked()) throw new StageError("locked");
    if (state.status !== "online") throw new StageError("offline");
  }

  return {
    driver,
    getState: () => state,
    watchState: (listener) => stateListeners.subscribe("state", listener),
    getValue: store.getValue,
    watchValue: store.watchValue,
    writeValue: (key, value) => {
      assertWritable();
      return store.writeValue(key, value);
    },
    watchMeter: (strip, listener) => {
      const { kind, stripNumber } = parseStripId(strip);
      return meterListeners.subscribe(kind, (levelsDb) =>
        listener(levelsDb[stripNumber - 1] ?? -Infinity),
      );
    },
    watchSpectrum: (listener) => {
      if (state.status === "online") connection.send(driver.encodeSpectrumSubscription?.());
      return spectrumListeners.subscribe("spectrum", listener);
    },
    recallScene: async (scene) => {
      assertWritable();
      const initialErrorCount = sceneErrorCount;
      store.cancelWrites();
      connection.send(driver.encodeSceneRecall(scene));
      await waitForDelay(SCENE_SETTLE_MS);
      if (state.status !== "online") throw new StageError("offline");
      if (sceneErrorCount > initialErrorCount) throw new StageError("refused");
      // Desks that are read value by value do not report what a scene changed.
      if (!driver.pushesState) store.reset();
      store.refreshWatchedValues("all");
    },
    close: () => {
      clearInterval(pollTimer);
      clearTimeout(reconnectTimer);
      connection.close();
      goOffline("unreachable");
    },
  };
}
