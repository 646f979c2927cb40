import { type AudienceFrame, BLACK_FRAME } from "@worship/core/slides/audience-frame";
import * as v from "valibot";
import { create } from "zustand";
import { secondWindow } from "@/lib/display/second-window";
import { createSettingsStore } from "@/lib/settings/create-settings-store";

/** Device state, stored so that the output resumes after a restart. */
export const useAudienceOutput = createSettingsStore(
  "audience-output",
  v.object({
    isOn: v.fallback(v.boolean(), false),
    isBlack: v.fallback(v.boolean(), false),
    isServingBrowsers: v.fallback(v.boolean(), false),
  }),
);

interface AudienceContent {
  /** The performance's own slide. Null until it has loaded, which leaves the outputs as they are. */
  readonly programFrame: AudienceFrame | null;
  /** A cue's video, shown instead of `programFrame`. */
  readonly videoFrame: AudienceFrame | null;
}

export const useAudienceContent = create<AudienceContent>(() => ({
  programFrame: null,
  videoFrame: null,
}));

interface OutputStatus {
  readonly hasExternalDisplay: boolean;
  readonly serverPort: number | null;
  readonly serverError: "denied" | "failed" | null;
}

export const useOutputStatus = create<OutputStatus>(() => ({
  hasExternalDisplay: false,
  serverPort: null,
  serverError: null,
}));

/** Returns what every output shows, or null while that is unknown. */
export function useAudienceFrame(): AudienceFrame | null {
  const isVisible = useAudienceOutput(({ isOn, isBlack }) => isOn && !isBlack);
  const frame = useAudienceContent(({ videoFrame, programFrame }) => videoFrame ?? programFrame);
  return isVisible ? frame : BLACK_FRAME;
}

/** Returns whether this device has an external display, a second window or a page for browsers. */
export function hasOwnOutput(): boolean {
  const { hasExternalDisplay } = useOutputStatus.getState();
  return (
    hasExternalDisplay || secondWindow?.isOpen() || useAudienceOutput.getState().isServingBrowsers
  );
}

export function setProgramFrame(programFrame: AudienceFrame): void {
  useAudienceContent.setState({ programFrame });
}

export function stopAudienceVideo(): void {
  useAudienceContent.setState({ videoFrame: null });
}

function startAudienceOutput(videoFrame: AudienceFrame | null): void {
  useAudienceContent.setState({ videoFrame });
  useAudienceOutput.setState({ isOn: true, isBlack: false });
}

/** Turns the output on and shows the performance's own slide. */
export function showAudienceLyrics(): void {
  startAudienceOutput(null);
}

/** Plays on this device's external display or second window. Other devices show black. */
export function playAudienceVideo(uri: string): void {
  startAudienceOutput({ type: "video", uri });
}

export function setAudienceBlack(isBlack: boolean): void {
  useAudienceOutput.setState({ isBlack });
}

export function stopAudienceOutput(): void {
  stopAudienceVideo();
  useAudienceOutput.setState({ isOn: false, isBlack: false });
}
