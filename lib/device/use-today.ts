import { formatIsoDate } from "@worship/core/sets/service-dates";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

/** Polling also notices a changed clock or time zone, which a timer set for midnight would miss. */
const POLL_INTERVAL_MS = 30_000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener("change", onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns the local date as `yyyy-MM-dd`, and renders again when it changes. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, () => formatIsoDate(new Date()));
}
