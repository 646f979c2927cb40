import { execFileSync } from "node:child_process";
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { XcodeProject } from "@bacons/xcode";
import plist from "@expo/plist";
import { WIDGET_NAMES } from "@worship/core/system/widget-timeline";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { PROJECT_ROOT, TOOL_ENVIRONMENT } from "@/scripts/tools";

const PREBUILD_INPUTS = [
  "app.json",
  "package.json",
  "plugins",
  "targets",
  "assets/images",
  "assets/locales",
];
const APP_ID = "org.worshipmusicbible.app";
const APP_MANIFEST_PATH = "android/app/src/main/AndroidManifest.xml";

const outputDirectory = mkdtempSync(path.join(tmpdir(), "prebuild-"));
const readOutput = (filePath) => readFileSync(path.join(outputDirectory, filePath), "utf8");
const readInfoPlist = () => plist.parse(readOutput("ios/WorshipMusicBible/Info.plist"));

function runCommand(cwd, command, ...args) {
  const options = { cwd, env: TOOL_ENVIRONMENT, encoding: "utf8", stdio: "pipe" };
  return execFileSync(path.join(PROJECT_ROOT, "node_modules/.bin", command), args, options);
}

function listLinkedLibraries(platform) {
  const runAutolinking = (command) =>
    JSON.parse(
      runCommand(PROJECT_ROOT, "expo-modules-autolinking", command, "-p", platform, "--json"),
    );
  return [
    ...runAutolinking("resolve").modules.flatMap(({ packageName, projects, pods }) =>
      (projects ?? pods).map(({ sourceDir, podspecDir }) => ({
        name: packageName,
        sourceDir: sourceDir ?? podspecDir,
      })),
    ),
    ...Object.values(runAutolinking("react-native-config").dependencies).map(
      ({ name, platforms }) => ({
        name,
        sourceDir: platforms[platform].sourceDir ?? path.dirname(platforms[platform].podspecPath),
      }),
    ),
  ];
}

/** Returns the lines that name ML Kit or Google Play services in build files, for any build variant. */
function listGoogleDependencies(appDirectory, libraries) {
  return [path.join(outputDirectory, appDirectory), ...libraries.map(({ sourceDir }) => sourceDir)]
    .flatMap((directory) => readdirSync(directory).map((name) => path.join(directory, name)))
    .filter((filePath) => /(\.gradle(\.kts)?|\.podspec|Podfile)$/.test(filePath))
    .flatMap((filePath) => readFileSync(filePath, "utf8").split("\n"))
    .filter((line) => /mlkit|play-services/i.test(line));
}

function listTargets() {
  const projectPath = path.join(outputDirectory, "ios/WorshipMusicBible.xcodeproj/project.pbxproj");
  return XcodeProject.open(projectPath).rootObject.props.targets;
}

function listBuildFiles(targetName) {
  const { buildPhases } = listTargets().find(({ props }) => props.name === targetName).props;
  return buildPhases.flatMap(({ props }) => props.files.map((file) => file.props.fileRef.props));
}

beforeAll(() => {
  for (const input of PREBUILD_INPUTS)
    cpSync(path.join(PROJECT_ROOT, input), path.join(outputDirectory, input), { recursive: true });
  symlinkSync(path.join(PROJECT_ROOT, "node_modules"), path.join(outputDirectory, "node_modules"));
  runCommand(outputDirectory, "expo", "prebuild", "--clean", "--no-install");
}, 180_000);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe("iOS", () => {
  let libraries;
  beforeAll(() => void (libraries = listLinkedLibraries("ios")));

  test("the project has the app and its four other targets", () => {
    const identifiers = listTargets().map((target) =>
      target.getDefaultBuildSetting("PRODUCT_BUNDLE_IDENTIFIER"),
    );
    expect(identifiers.sort()).toEqual(
      ["", ".controls", ".share", ".watch", ".widgets"].map((suffix) => APP_ID + suffix),
    );
  });

  test("every embedded target shows the app's name", () => {
    const names = listTargets()
      .slice(1)
      .map((target) => target.getDefaultBuildSetting("INFOPLIST_KEY_CFBundleDisplayName"));
    expect(new Set(names)).toEqual(new Set(["Worship Music Bible"]));
  });

  test.each([
    "ExpoWidgetsTarget.appex",
    "expo-sharing-extension.appex",
    "Controls.appex",
    "Watch.app",
    "ActionIntents.swift",
    "ActionShortcuts.swift",
    "AppShortcuts.strings",
  ])("the app target includes %s", (fileName) => {
    expect(listBuildFiles("WorshipMusicBible").map((file) => path.basename(file.path))).toContain(
      fileName,
    );
  });

  test("the widget target compiles the string catalog", () => {
    expect(listBuildFiles("ExpoWidgetsTarget").map((file) => file.lastKnownFileType)).toContain(
      "text.json.xcstrings",
    );
  });

  test.each([
    "WorshipMusicBible/WorshipMusicBible",
    "ExpoWidgetsTarget/ExpoWidgetsTarget",
    "expo-sharing-extension/expo-sharing-extension",
    ".targets/Controls/generated",
  ])("the app group is the only entitlement in %s", (fileName) => {
    expect(plist.parse(readOutput(`ios/${fileName}.entitlements`))).toEqual({
      "com.apple.security.application-groups": [`group.${APP_ID}`],
    });
  });

  const USAGE_KEYS = [
    "BluetoothAlways",
    "Camera",
    "LocalNetwork",
    "Microphone",
    "PhotoLibrary",
  ].map((name) => `NS${name}UsageDescription`);

  test("the app declares five permissions and no others", () => {
    expect(
      Object.keys(readInfoPlist())
        .filter((key) => key.endsWith("UsageDescription"))
        .sort(),
    ).toEqual(USAGE_KEYS);
  });

  test.each(["ne", "hi"])("the name and permission texts are translated into %s", (language) => {
    const strings = readOutput(
      `ios/WorshipMusicBible/Supporting/${language}.lproj/InfoPlist.strings`,
    );
    expect(strings.match(/^\w+(?= = "\p{Script=Devanagari})/gmu).sort()).toEqual([
      "CFBundleDisplayName",
      ...USAGE_KEYS,
    ]);
  });

  test("band sync has the only Bonjour service", () => {
    expect(readInfoPlist().NSBonjourServices).toEqual(["_worshipband._tcp"]);
  });

  test("audio is the only background mode", () => {
    expect(readInfoPlist().UIBackgroundModes).toEqual(["audio"]);
  });

  test("the scene manifest has the app and the external display", () => {
    const scenes = Object.values(
      readInfoPlist().UIApplicationSceneManifest.UISceneConfigurations,
    ).flat();
    expect(scenes.map((scene) => scene.UISceneDelegateClassName)).toEqual([
      "EXExpoAppSceneDelegate",
      "ExternalSceneDelegate",
    ]);
  });

  test("no build variant links ML Kit", () => {
    expect(listGoogleDependencies("ios", libraries)).toEqual([]);
  });

  test("the local modules and iOS-only libraries are linked", () => {
    expect(libraries.map(({ name }) => name)).toEqual(
      expect.arrayContaining([
        ...readdirSync("modules").filter((name) => existsSync(`modules/${name}/ios`)),
        "expo-widgets",
        "react-native-watch-connectivity",
        "@react-native-ai/apple",
        "@bsky.app/expo-translate-text",
      ]),
    );
  });
});

describe("Android", () => {
  let libraries;
  beforeAll(() => void (libraries = listLinkedLibraries("android")));

  function readLibraryFiles(...relativePaths) {
    return libraries
      .flatMap(({ sourceDir }) =>
        relativePaths.map((relativePath) => path.join(sourceDir, relativePath)),
      )
      .filter(existsSync)
      .map((filePath) => readFileSync(filePath, "utf8"))
      .join("\n");
  }

  test("the app and its libraries request these permissions and no others", () => {
    const manifests =
      readOutput(APP_MANIFEST_PATH) +
      readLibraryFiles("src/main/AndroidManifest.xml", "src/main/AndroidManifestNew.xml");
    const elements = manifests.match(/<uses-permission[^>]+>/g);
    const getName = (element) => /name="(?:android\.permission\.)?([^"]+)"/.exec(element)[1];
    const removedNames = elements.filter((element) => element.includes('"remove"')).map(getName);
    const names = new Set(elements.map(getName).filter((name) => !removedNames.includes(name)));
    expect([...names].sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_NETWORK_STATE",
      "ACCESS_WIFI_STATE",
      "BLUETOOTH",
      "BLUETOOTH_ADMIN",
      "BLUETOOTH_ADVERTISE",
      "BLUETOOTH_CONNECT",
      "BLUETOOTH_SCAN",
      "CAMERA",
      "CHANGE_NETWORK_STATE",
      "CHANGE_WIFI_MULTICAST_STATE",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
      "FOREGROUND_SERVICE_MICROPHONE",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "POST_NOTIFICATIONS",
      "READ_EXTERNAL_STORAGE",
      "RECORD_AUDIO",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test("the foreground services have only the two permitted types", () => {
    const manifests =
      readOutput(APP_MANIFEST_PATH) + readLibraryFiles("src/main/AndroidManifest.xml");
    expect(manifests.match(/(?<=foregroundServiceType=")[^"]+/g).sort()).toEqual([
      "mediaPlayback",
      "microphone",
    ]);
  });

  test("location is requested only up to Android 11", () => {
    const elements = readOutput(APP_MANIFEST_PATH).match(/<uses-permission [^>]+_LOCATION[^>]+>/g);
    expect(elements).toEqual(
      Array(2).fill(expect.stringContaining('maxSdkVersion="30" tools:node="replace"')),
    );
  });

  test("no build variant links ML Kit or another Google Play service", () => {
    expect(listGoogleDependencies("android/app", libraries)).toEqual([]);
  });

  test("every local module is linked", () => {
    expect(libraries.map(({ name }) => name)).toEqual(
      expect.arrayContaining(readdirSync("modules")),
    );
  });

  test.each([
    'allowBackup="false"',
    'scheme="worshipmusicbible"',
    'scheme="content"',
    "action.SEND_MULTIPLE",
    "@xml/shortcuts",
    ...WIDGET_NAMES.map((name) => `.widget.${name}`),
  ])("the manifest has %s", (expected) => {
    expect(readOutput(APP_MANIFEST_PATH)).toContain(expected);
  });

  test("connecting a pedal does not recreate the activity", () => {
    expect(readOutput(APP_MANIFEST_PATH)).toMatch(/configChanges="keyboard\|[^"]*\|navigation/);
  });

  test("the shortcuts target the app's package", () => {
    const packages = readOutput("android/app/src/main/res/xml/shortcuts.xml").match(
      /(?<=targetPackage=")[^"]+/g,
    );
    expect(new Set(packages)).toEqual(new Set([APP_ID]));
  });
});
