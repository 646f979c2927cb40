import { t } from "@lingui/core/macro";
import { waitForDelay } from "@worship/core/stage/delay";
import type { KeyboardPreset } from "@worship/core/stage/devices";
import { selectProgram } from "@worship/core/stage/keyboard/keyboard-models";
import { encodeProgramSelection } from "@worship/core/stage/keyboard/program-selection";
import { StageError } from "@worship/core/stage/stage-error";
import type { MidiConnection, MidiPort } from "@/lib/midi/midi-transport";
import { showToast } from "@/src/components/overlays/toast";
import { reportStageError } from "../stage-errors";
import { useStageSettings } from "../use-stage-settings";

/** A sound that arrives later than this would change in the middle of a song. */
const MAX_CONNECT_DELAY_MS = 5000;

/** Held between recalls, because a Bluetooth keyboard takes seconds to connect. */
let heldConnection: MidiConnection | undefined;

async function connectOutput(output: Pick<MidiPort, "transport" | "id">): Promise<MidiConnection> {
  const { connectMidiPort } = await import("@/lib/midi/connect-midi-port");
  const connection = await connectMidiPort(output);
  heldConnection?.close();
  heldConnection = connection;
  return connection;
}

/** Resolves once the messages have left. MIDI has no acknowledgement. */
export async function recallKeyboardPreset({
  model,
  sound,
  midiChannel,
}: KeyboardPreset): Promise<void> {
  const { midiOutput } = useStageSettings.getState();
  if (!midiOutput) throw new StageError("no-keyboard");
  const messages = encodeProgramSelection(midiChannel, selectProgram(model, sound));
  try {
    const connection = await Promise.race([
      connectOutput(midiOutput),
      waitForDelay(MAX_CONNECT_DELAY_MS),
    ]);
    if (!connection)
      throw new Error(`MIDI output did not connect within ${MAX_CONNECT_DELAY_MS} ms`);
    await connection.send(messages.flatMap((message) => [...message]));
  } catch {
    throw new StageError("no-keyboard");
  }
}

export function recallPresetWithToast(preset: KeyboardPreset): void {
  const { name } = preset;
  recallKeyboardPreset(preset).then(
    () => showToast(t`Sent ${name} to the keyboard`),
    reportStageError,
  );
}
