import { type ConfigPlugin, withInfoPlist } from "expo/config-plugins";

/** Extends the scene manifest of expo-build-properties. Mods run in reverse, so list this plugin first. */
const withExternalDisplayScene: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    const manifest = mod.modResults.UIApplicationSceneManifest as Record<string, object>;
    Object.assign(manifest.UISceneConfigurations!, {
      UIWindowSceneSessionRoleExternalDisplayNonInteractive: [
        {
          UISceneConfigurationName: "External Display",
          UISceneDelegateClassName: "ExternalSceneDelegate",
        },
      ],
    });
    return mod;
  });

export default withExternalDisplayScene;
