import { type SystemControlsModule, systemControlsModule } from "@/modules/system-controls";
import { requestNotificationPermission } from "./notification-permission";
import type { PerformanceNotification } from "./system-types";

function createPerformanceNotification(controls: SystemControlsModule): PerformanceNotification {
  return {
    requestPermission: () => requestNotificationPermission(controls),
    show: (content) => controls.showPerformanceNotification(content),
    hide: () => controls.hidePerformanceNotification(),
    subscribe: (onMessage) => {
      const subscription = controls.addListener("onCommand", onMessage);
      return () => subscription.remove();
    },
  };
}

export const performanceNotification: PerformanceNotification | null =
  systemControlsModule && createPerformanceNotification(systemControlsModule);
