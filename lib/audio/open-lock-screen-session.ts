import { encodeWav } from "@worship/core/audio/audio-clip";
import { createAudioPlayer } from "expo-audio";
import { File, Paths } from "expo-file-system";
import { joinAudioSession } from "./audio-session";
import type { LockScreenHandlers, LockScreenSession } from "./lock-screen-session";

const SILENCE_SAMPLE_RATE = 8000;
const SILENCE_DURATION_SEC = 30;

function getSilenceFile(): File {
  const file = new File(Paths.cache, "read-aloud-silence.wav");
  if (!file.exists)
    file.write(
      encodeWav({
        samples: new Int16Array(SILENCE_SAMPLE_RATE * SILENCE_DURATION_SEC),
        sampleRate: SILENCE_SAMPLE_RATE,
      }),
    );
  return file;
}

/**
 * Speech alone stops when the screen locks and has no lock-screen controls. A looping silent
 * player keeps the audio session active and supplies the controls.
 */
export async function openLockScreenSession({
  onPlayingChange,
  onTick,
}: LockScreenHandlers): Promise<LockScreenSession | null> {
  const { uri } = getSilenceFile();
  const leaveSession = await joinAudioSession({
    isExclusive: true,
    onCaptureStart: () => onPlayingChange(false),
  });
  // Deactivating the session on a pause would interrupt the microphone stream that caused it.
  const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
  player.loop = true;
  let wasPlaying = false;
  let isPlayRequested: boolean | null = null;
  const subscription = player.addListener(
    "playbackStatusUpdate",
    ({ didJustFinish, isBuffering }) => {
      // The player reports a brief pause each time the loop restarts.
      if (!didJustFinish && !isBuffering && player.playing !== wasPlaying) {
        wasPlaying = player.playing;
        if (wasPlaying !== isPlayRequested) onPlayingChange(wasPlaying);
      }
      onTick();
    },
  );
  return {
    update: (isPlaying, title, artist) => {
      if (isPlayRequested === null) player.setActiveForLockScreen(true, { title, artist });
      else player.updateLockScreenMetadata({ title, artist });
      if (isPlaying === isPlayRequested) return;
      isPlayRequested = isPlaying;
      if (!isPlaying) return player.pause();
      try {
        player.play();
      } catch {
        // iOS refuses to activate the audio session during a phone call.
        onPlayingChange(false);
      }
    },
    close: () => {
      leaveSession();
      subscription.remove();
      player.clearLockScreenControls();
      player.pause();
      player.remove();
      player.release();
    },
  };
}
