import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from "expo/config-plugins";

const withShortcutsResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      const template = readFileSync(
        path.join(projectRoot, "plugins/android/shortcuts.xml"),
        "utf8",
      );
      const outputDirectory = path.join(platformProjectRoot, "app/src/main/res/xml");
      mkdirSync(outputDirectory, { recursive: true });
      // Gradle substitutes placeholders in manifests only.
      writeFileSync(
        path.join(outputDirectory, "shortcuts.xml"),
        template.replaceAll("${applicationId}", config.android!.package!),
      );
      return mod;
    },
  ]);

/** Adds the launcher shortcuts and assistant capabilities. */
const withAndroidShortcuts: ConfigPlugin = (config) =>
  withAndroidManifest(withShortcutsResource(config), (mod) => {
    const activity: AndroidConfig.Manifest.ManifestActivity & { "meta-data"?: object[] } =
      AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    (activity["meta-data"] ??= []).push({
      $: { "android:name": "android.app.shortcuts", "android:resource": "@xml/shortcuts" },
    });
    return mod;
  });

export default withAndroidShortcuts;
