import { type SystemControlsModule, systemControlsModule } from "@/modules/system-controls";
import { requestNotificationPermission } from "./notification-permission";
import type { LockScreenPitch } from "./system-types";

function createLockScreenPitch(controls: SystemControlsModule): LockScreenPitch {
  return {
    start: async (content, onStopPress) => {
      // Without its notification the service would listen with no visible way to stop it.
      if (!(await requestNotificationPermission(controls)))
        throw new Error("Notifications are disabled");
      await controls.startTunerService(content);
      const subscription = controls.addListener("onTunerStop", onStopPress);
      return {
        update: (nextContent) => controls.updateTunerNotification(nextContent),
        stop: () => {
          subscription.remove();
          controls.stopTunerService();
        },
      };
    },
  };
}

export const lockScreenPitch: LockScreenPitch | null =
  systemControlsModule && createLockScreenPitch(systemControlsModule);
