import { type InterruptionMode, setAudioModeAsync } from "expo-audio";
import { Platform } from "react-native";

/** A sound that uses the app's one audio session. */
interface SessionClient {
  /** Lock-screen controls exist only while the session does not mix with other apps. */
  readonly isExclusive?: boolean;
  /** On iOS, capture silences every player. */
  readonly onCaptureStart?: () => void;
  /** Called once the session can play again. */
  readonly onCaptureEnd?: () => void;
}

const clients = new Set<SessionClient>();
let pendingConfiguration: Promise<unknown> = Promise.resolve();
let hasCapturedSinceConfiguration = false;

function setPlaybackMode(interruptionMode: InterruptionMode): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    allowsRecording: false,
    shouldPlayInBackground: true,
    interruptionMode,
  });
}

function configurePlayback(): Promise<void> {
  const configuration = pendingConfiguration.then(async () => {
    // Capture leaves iOS in its quiet measurement mode, which expo-audio resets only for "doNotMix".
    if (Platform.OS === "ios" && hasCapturedSinceConfiguration) await setPlaybackMode("doNotMix");
    hasCapturedSinceConfiguration = false;
    const isExclusive = [...clients].some((client) => client.isExclusive);
    await setPlaybackMode(isExclusive ? "doNotMix" : "mixWithOthers");
  });
  pendingConfiguration = configuration.catch(() => undefined);
  return configuration;
}

/** Prepares the session for playback. Resolves with a function that removes `client`. */
export async function joinAudioSession(client: SessionClient): Promise<() => void> {
  const leaveSession = (): void => void clients.delete(client);
  clients.add(client);
  try {
    await configurePlayback();
  } catch (error) {
    leaveSession();
    throw error;
  }
  return leaveSession;
}

/** Await it before a microphone stream starts, since a later playback mode would stop that stream. */
export async function beginCapture(): Promise<void> {
  await pendingConfiguration;
  hasCapturedSinceConfiguration = true;
  clients.forEach((client) => client.onCaptureStart?.());
}

/** Returns the session to the sounds that the microphone stream interrupted. */
export async function endCapture(): Promise<void> {
  const interruptedClients = [...clients];
  if (interruptedClients.length === 0) return;
  await configurePlayback();
  for (const client of interruptedClients) if (clients.has(client)) client.onCaptureEnd?.();
}
