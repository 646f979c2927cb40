import { cpSync } from "node:fs";
import path from "node:path";
import { type ConfigPlugin, IOSConfig, withXcodeProject } from "expo/config-plugins";

const { addBuildSourceFileToGroup, addResourceFileToGroup, ensureGroupRecursively } =
  IOSConfig.XcodeUtils;

const SOURCE_FILE_NAMES = ["ActionIntents.swift", "ActionShortcuts.swift"];
/** Siri does not speak Nepali. */
const SIRI_LANGUAGES = ["en", "hi"];

/** Adds `plugins/ios` to the app target, the only one from which Siri reads App Shortcuts. */
const withAppIntents: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    const { projectRoot, platformProjectRoot, projectName } = mod.modRequest;
    const groupName = `${projectName}/Intents`;
    cpSync(path.join(projectRoot, "plugins/ios"), path.join(platformProjectRoot, groupName), {
      recursive: true,
    });
    ensureGroupRecursively(project, groupName);
    for (const fileName of SOURCE_FILE_NAMES)
      addBuildSourceFileToGroup({ project, groupName, filepath: `${groupName}/${fileName}` });
    for (const language of SIRI_LANGUAGES) {
      const languageGroupName = `${groupName}/${language}.lproj`;
      ensureGroupRecursively(project, languageGroupName);
      addResourceFileToGroup({
        project,
        groupName: languageGroupName,
        filepath: `${languageGroupName}/AppShortcuts.strings`,
        isBuildFile: true,
      });
    }
    for (const language of Object.keys(config.locales ?? {})) project.addKnownRegion(language);
    return mod;
  });

export default withAppIntents;
