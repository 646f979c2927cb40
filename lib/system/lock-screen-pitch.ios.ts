import { requireOptionalNativeModule } from "expo";
import type { LockScreenPitch } from "./system-types";

/** After this long without an update, iOS shows the layout's stale form. */
const READING_LIFETIME_MS = 10_000;

function getStaleDate(): Date {
  return new Date(Date.now() + READING_LIFETIME_MS);
}

const start: LockScreenPitch["start"] = async (content, onStopPress) => {
  const { addUserInteractionListener } = await import("expo-widgets");
  const { tunerActivity } = await import("./ios-widget-layouts");
  // An activity outlives an app that was killed.
  await Promise.allSettled(tunerActivity.getInstances().map((orphan) => orphan.end("immediate")));
  const activity = tunerActivity.start(content, undefined, getStaleDate());
  const subscription = addUserInteractionListener(({ target }) => {
    if (target === "stop-tuner") onStopPress();
  });
  return {
    // An update rejects once the user has swiped the activity away.
    update: (nextContent) => void activity.update(nextContent, getStaleDate()).catch(onStopPress),
    stop: () => {
      subscription.remove();
      activity.end("immediate").catch(() => undefined);
    },
  };
};

export const lockScreenPitch: LockScreenPitch | null = requireOptionalNativeModule("ExpoWidgets")
  ? { start }
  : null;
