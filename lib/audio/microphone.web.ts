import {
  MicrophoneError,
  type MicrophoneErrorKind,
  type MicrophoneListener,
  type MicrophoneStream,
} from "./microphone-stream";

const PROCESSOR_NAME = "microphone-capture";

/** Posts 1024-sample blocks. The main thread transfers each one back to a pool for reuse. */
const PROCESSOR_SOURCE = `
registerProcessor("${PROCESSOR_NAME}", class extends AudioWorkletProcessor {
  pool = [];
  block = new Float32Array(1024);
  length = 0;

  constructor() {
    super();
    this.port.onmessage = ({ data }) => this.pool.push(data);
  }

  process(inputs) {
    const samples = inputs[0][0];
    if (!samples) return true;
    this.block.set(samples, this.length);
    this.length += samples.length;
    if (this.length === this.block.length) {
      this.port.postMessage(this.block, [this.block.buffer]);
      this.block = this.pool.pop() ?? new Float32Array(this.length);
      this.length = 0;
    }
    return true;
  }
});`;

const ERROR_KINDS: Record<string, MicrophoneErrorKind> = {
  NotAllowedError: "denied",
  SecurityError: "denied",
  NotFoundError: "missing",
  OverconstrainedError: "missing",
  NotReadableError: "busy",
  AbortError: "busy",
};

export async function hasMicrophonePermission(): Promise<boolean> {
  const status = await navigator.permissions?.query({ name: "microphone" }).catch(() => null);
  return status?.state === "granted";
}

async function createCaptureNode(context: AudioContext): Promise<AudioWorkletNode> {
  const moduleUrl = URL.createObjectURL(new Blob([PROCESSOR_SOURCE], { type: "text/javascript" }));
  await context.audioWorklet.addModule(moduleUrl).finally(() => URL.revokeObjectURL(moduleUrl));
  return new AudioWorkletNode(context, PROCESSOR_NAME, {
    numberOfOutputs: 0,
    channelCount: 1,
    channelCountMode: "explicit",
  });
}

/** Requests permission and starts capturing. Rejects with a MicrophoneError. */
export async function startMicrophone({
  onSamples,
  onError,
}: MicrophoneListener): Promise<MicrophoneStream> {
  const lifetime = new AbortController();
  const { signal } = lifetime;
  try {
    // Voice processing attenuates a steady tone.
    const mediaStream = await navigator.mediaDevices.getUserMedia({
      audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
    });
    for (const track of mediaStream.getTracks()) {
      track.addEventListener("ended", () => onError("missing"), { signal });
      signal.addEventListener("abort", () => track.stop());
    }
    const context = new AudioContext();
    signal.addEventListener("abort", () => void context.close());
    const captureNode = await createCaptureNode(context);
    captureNode.port.onmessage = ({ data }: MessageEvent<Float32Array<ArrayBuffer>>) => {
      if (signal.aborted) return;
      onSamples(data, context.sampleRate);
      captureNode.port.postMessage(data, [data.buffer]);
    };
    context.createMediaStreamSource(mediaStream).connect(captureNode);
    // The autoplay policy can keep the context suspended until the first gesture.
    document.addEventListener("click", () => void context.resume(), { signal });
    return { stop: () => lifetime.abort() };
  } catch (error) {
    lifetime.abort();
    const errorName = error instanceof DOMException ? error.name : "";
    throw new MicrophoneError(ERROR_KINDS[errorName] ?? "unsupported", error);
  }
}
