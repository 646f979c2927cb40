import {
  type ConfigPlugin,
  IOSConfig,
  withXcodeProject,
  type XcodeProject,
} from "expo/config-plugins";

const { addResourceFileToGroup, getBuildConfigurationsForListId, unquote } = IOSConfig.XcodeUtils;

const WIDGET_TARGET_NAME = "ExpoWidgetsTarget";
const SHARE_TARGET_NAME = "expo-sharing-extension";
const STRING_CATALOG_PATH = "../targets/controls/_shared/Localizable.xcstrings";

/** The widget gallery reads names from the extension's own bundle, to which expo-widgets adds no strings. */
function addStringCatalogToWidgets(project: XcodeProject): void {
  const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, WIDGET_TARGET_NAME);
  project.addBuildPhase([], "PBXResourcesBuildPhase", "Resources", targetUuid);
  addResourceFileToGroup({
    project,
    filepath: STRING_CATALOG_PATH,
    groupName: "",
    isBuildFile: true,
    targetUuid,
  });
  // The xcode package does not know this file type, and Xcode would copy the catalog uncompiled.
  for (const file of Object.values<Record<string, string>>(project.pbxFileReferenceSection())) {
    if (unquote(file.path ?? "") === STRING_CATALOG_PATH)
      file.lastKnownFileType = "text.json.xcstrings";
  }
}

/** Gives the extensions that Expo's libraries generate the app's own name and translations. */
const withExtensionNames: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    for (const targetName of [WIDGET_TARGET_NAME, SHARE_TARGET_NAME]) {
      const [, target] = IOSConfig.Target.findNativeTargetByName(project, targetName);
      for (const [, { buildSettings }] of getBuildConfigurationsForListId(
        project,
        target.buildConfigurationList,
      ))
        buildSettings.INFOPLIST_KEY_CFBundleDisplayName = JSON.stringify(config.name);
    }
    addStringCatalogToWidgets(project);
    return mod;
  });

export default withExtensionNames;
