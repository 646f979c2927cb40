import {
  ACTION_URL_PREFIX,
  formatActionUrl,
  STEP_ACTION_NAMES,
} from "@worship/core/system/action-url";
import { getLinkingURL } from "expo-linking";
import { router } from "expo-router";
import { Platform } from "react-native";
import { acceptIncomingUrl } from "@/lib/system/incoming-files";
import { useRunningPerformance } from "@/src/features/performance";
import { runStepAction } from "./step-actions";

let lastReceivedUrl: string | undefined;

/** Handles the URLs that need no route of their own. Returning null keeps the current screen. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  lastReceivedUrl = path;
  if (acceptIncomingUrl(path)) return initial ? "/" : null;
  const stepName = STEP_ACTION_NAMES.find((name) => path === formatActionUrl({ name }));
  if (initial || !stepName || !useRunningPerformance.getState()?.current) return path;
  runStepAction(stepName);
  return null;
}

/**
 * An App Intent sends its link after it has launched the app. The router misses a link that
 * arrives after it has read the launch URL and before it has subscribed.
 */
export function openMissedActionUrl(): void {
  const url = Platform.OS === "ios" ? getLinkingURL() : null;
  if (!url?.startsWith(ACTION_URL_PREFIX) || url === lastReceivedUrl) return;
  lastReceivedUrl = url;
  router.navigate(url.replace(ACTION_URL_PREFIX, "/action/"));
}
