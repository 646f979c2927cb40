import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

/** A pedal that connects or wakes changes the navigation configuration, which would recreate the activity. */
const withPedalConfigChanges: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    activity.$["android:configChanges"] += "|navigation";
    return mod;
  });

export default withPedalConfigChanges;
