import { type ConfigPlugin, withAndroidManifest, withEntitlementsPlist } from "expo/config-plugins";

/** A Bluetooth scan needs these up to Android 11. react-native-ble-manager asks on every version. */
const LOCATION_PERMISSIONS = ["ACCESS_COARSE_LOCATION", "ACCESS_FINE_LOCATION"];
const LAST_LOCATION_API_LEVEL = "30";

/** Google Play would infer these from the permissions, and hide the app from devices without them. */
const OPTIONAL_HARDWARE = [
  "bluetooth",
  "camera",
  "camera.autofocus",
  "location",
  "microphone",
  "wifi",
];

const withLimitedAndroidPermissions: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const permissions = LOCATION_PERMISSIONS.map((name) => ({
      $: {
        "android:name": `android.permission.${name}`,
        "android:maxSdkVersion": LAST_LOCATION_API_LEVEL,
        "tools:node": "replace",
      },
    }));
    const features = OPTIONAL_HARDWARE.map((name) => ({
      $: { "android:name": `android.hardware.${name}`, "android:required": "false" as const },
    }));
    (manifest["uses-permission"] ??= []).push(...permissions);
    (manifest["uses-feature"] ??= []).push(...features);
    return mod;
  });

/** Narrows what libraries request. Mods run in reverse, so list this plugin before theirs. */
const withMinimalPermissions: ConfigPlugin = (config) =>
  withEntitlementsPlist(withLimitedAndroidPermissions(config), (mod) => {
    // expo-widgets adds the push entitlement even when its push support is off.
    delete mod.modResults["aps-environment"];
    return mod;
  });

export default withMinimalPermissions;
