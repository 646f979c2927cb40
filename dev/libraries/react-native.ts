import type * as ReactNative from "react-native";
import { createEmitter, createStandIn } from "./stand-in";

/** Carries the events of AppState, Keyboard and DeviceEventEmitter. */
export const deviceEvents = createEmitter();

function addListener(
  name: string,
  listener: (event: never) => void,
): ReactNative.EmitterSubscription {
  return createStandIn(deviceEvents.addListener(name, listener));
}

/** Android 14, with every permission granted and no third-party module linked. */
export const reactNative = createStandIn<typeof ReactNative>({
  Platform: createStandIn<ReactNative.PlatformAndroidStatic>({ OS: "android", Version: 34 }),
  AppState: createStandIn<typeof ReactNative.AppState>({ addEventListener: addListener }),
  Keyboard: createStandIn<typeof ReactNative.Keyboard>({ addListener }),
  DeviceEventEmitter: createStandIn<typeof ReactNative.DeviceEventEmitter>({ addListener }),
  // The test renderer takes a string as a host component.
  View: "View" as never,
  StyleSheet: createStandIn<typeof ReactNative.StyleSheet>({ create: (styles) => styles }),
  TextInput: createStandIn<typeof ReactNative.TextInput>({
    // It is null while no field has the focus, although the declaration omits that.
    State: createStandIn<typeof ReactNative.TextInput.State>({
      currentlyFocusedInput: () => null!,
    }),
  }),
  TurboModuleRegistry: createStandIn<typeof ReactNative.TurboModuleRegistry>({ get: () => null }),
  PermissionsAndroid: createStandIn<typeof ReactNative.PermissionsAndroid>({
    PERMISSIONS: createStandIn<typeof ReactNative.PermissionsAndroid.PERMISSIONS>({
      ACCESS_FINE_LOCATION: "android.permission.ACCESS_FINE_LOCATION",
      BLUETOOTH_ADVERTISE: "android.permission.BLUETOOTH_ADVERTISE",
      BLUETOOTH_CONNECT: "android.permission.BLUETOOTH_CONNECT",
      BLUETOOTH_SCAN: "android.permission.BLUETOOTH_SCAN",
    }),
    RESULTS: { GRANTED: "granted", DENIED: "denied", NEVER_ASK_AGAIN: "never_ask_again" },
    requestMultiple: async (permissions) =>
      createStandIn<Record<ReactNative.Permission, ReactNative.PermissionStatus>>(
        Object.fromEntries(permissions.map((permission) => [permission, "granted"])),
      ),
  }),
});
