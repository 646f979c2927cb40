import type { TimelineEntry, WidgetName } from "@worship/core/system/widget-timeline";
import type { PerformanceContent, TunerContent } from "@/modules/system-controls";

export interface HomeWidgets {
  /** Must run when the bundle loads, because Android redraws widgets without opening the app. */
  readonly registerUpdateTask?: () => void;
  readonly showTimeline: (name: WidgetName, timeline: readonly TimelineEntry[]) => Promise<void>;
}

export interface PitchContent extends TunerContent {
  readonly cents: number;
  readonly isLocked: boolean;
}

interface PitchSession {
  readonly update: (content: PitchContent) => void;
  readonly stop: () => void;
}

export interface LockScreenPitch {
  /** Rejects when the user has refused notifications or Live Activities. */
  readonly start: (content: PitchContent, onStopPress: () => void) => Promise<PitchSession>;
}

interface CommandSource {
  /** Returns a function that unsubscribes. */
  readonly subscribe: (onMessage: (message: unknown) => void) => () => void;
}

export interface WatchLink extends CommandSource {
  readonly sendState: (message: { stateJson: string }) => void;
}

export interface PerformanceNotification extends CommandSource {
  readonly requestPermission: () => Promise<boolean>;
  readonly show: (content: PerformanceContent) => void;
  readonly hide: () => void;
}
