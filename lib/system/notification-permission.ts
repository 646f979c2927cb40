import { PermissionsAndroid, Platform } from "react-native";
import type { SystemControlsModule } from "@/modules/system-controls";

const FIRST_RUNTIME_PERMISSION_API_LEVEL = 33;

/** Asks where Android has a prompt, and returns whether notifications are enabled. */
export async function requestNotificationPermission(
  controls: SystemControlsModule,
): Promise<boolean> {
  if (Number(Platform.Version) >= FIRST_RUNTIME_PERMISSION_API_LEVEL)
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
  return controls.areNotificationsEnabled();
}
