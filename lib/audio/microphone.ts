import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from "expo-audio";
import { beginCapture, endCapture } from "./audio-session";
import {
  MicrophoneError,
  type MicrophoneListener,
  type MicrophoneStream,
} from "./microphone-stream";

const PREFERRED_SAMPLE_RATE = 48_000;
/** A phone call stops the buffers without an event, so their absence is polled. */
const STALL_POLL_INTERVAL_MS = 1000;
const MAX_EMPTY_POLL_COUNT = 3;

export async function hasMicrophonePermission(): Promise<boolean> {
  return (await getRecordingPermissionsAsync()).granted;
}

/** Requests permission and starts capturing. Rejects with a MicrophoneError. */
export async function startMicrophone({
  onSamples,
  onError,
}: MicrophoneListener): Promise<MicrophoneStream> {
  const isGranted =
    (await hasMicrophonePermission()) || (await requestRecordingPermissionsAsync()).granted;
  if (!isGranted) throw new MicrophoneError("denied");

  const stream = new AudioModule.AudioStream({
    sampleRate: PREFERRED_SAMPLE_RATE,
    channels: 1,
    encoding: "float32",
  });
  let emptyPollCount = 0;
  const subscription = stream.addListener("audioStreamBuffer", ({ data, sampleRate }) => {
    emptyPollCount = 0;
    onSamples(new Float32Array(data), sampleRate);
  });
  const stallTimer = setInterval(() => {
    emptyPollCount++;
    if (emptyPollCount > MAX_EMPTY_POLL_COUNT) onError("busy");
  }, STALL_POLL_INTERVAL_MS);
  function stop(): void {
    clearInterval(stallTimer);
    subscription.remove();
    stream.stop();
    stream.release();
    // iOS refuses to resume playback during a phone call.
    endCapture().catch(() => undefined);
  }

  try {
    await beginCapture();
    await stream.start();
  } catch (error) {
    stop();
    const hasNoInput = /not supported/i.test(String(error));
    throw new MicrophoneError(hasNoInput ? "missing" : "busy", error);
  }
  return { stop };
}
