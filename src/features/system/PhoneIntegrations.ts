import { usePerformanceNotification, useWatchApp } from "./use-performance-remotes";
import { useWidgetUpdates } from "./use-widget-updates";

export function PhoneIntegrations(): null {
  const verses = useWidgetUpdates();
  useWatchApp(verses);
  usePerformanceNotification();
  return null;
}
