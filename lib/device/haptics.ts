import * as Haptics from "expo-haptics";
import { Platform } from "react-native";
import { useSettings } from "../settings/use-settings";

const HAPTIC_EFFECTS = {
  tap: (): Promise<void> => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  longPress: (): Promise<void> => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  selection: (): Promise<void> => Haptics.selectionAsync(),
  success: (): Promise<void> => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: (): Promise<void> => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

/** Plays `effect` unless haptics are switched off. A device without a vibrator does nothing. */
export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  if (Platform.OS === "web" || !useSettings.getState().haptics) return;
  HAPTIC_EFFECTS[effect]().catch(() => undefined);
}
