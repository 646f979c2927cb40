import { useEffect } from "react";
import { openMissedActionUrl } from "./redirect-system-path";
import { usePerformanceNotification, useWatchApp } from "./use-performance-remotes";
import { useWidgetUpdates } from "./use-widget-updates";

export function PhoneIntegrations(): null {
  useEffect(openMissedActionUrl, []);
  const verses = useWidgetUpdates();
  useWatchApp(verses);
  usePerformanceNotification();
  return null;
}
