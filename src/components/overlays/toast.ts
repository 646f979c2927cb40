import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

export interface ToastAction {
  readonly label: string;
  readonly onPress: () => void;
}

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 10_000;

let activeToast: { message: string; action?: ToastAction; expiresAt: number } | null = null;

/** Shows the active toast in the topmost ToastHost. Needed after an overlay's host unmounts. */
export function presentActiveToast(): void {
  const toast = activeToast;
  if (!toast || toast.expiresAt <= Date.now()) return;
  Toast.show({
    type: "snackbar",
    text1: toast.message,
    visibilityTime: toast.expiresAt - Date.now(),
    props: { action: toast.action },
    onHide: () => {
      if (activeToast === toast) activeToast = null;
    },
  });
}

/** Shows a short status message, optionally with one action such as Undo. */
export function showToast(message: string, action?: ToastAction): void {
  activeToast = {
    message,
    action,
    expiresAt: Date.now() + (action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS),
  };
  presentActiveToast();
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  activeToast = null;
  Toast.hide();
}

/** Hides the active toast. The returned function shows it again, unless it has expired or been replaced. */
export function suspendToast(): () => void {
  const suspendedToast = activeToast;
  hideToast();
  return () => {
    activeToast ??= suspendedToast;
    presentActiveToast();
  };
}
