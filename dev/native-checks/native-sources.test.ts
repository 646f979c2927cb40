import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage } from "@ast-grep/napi";
import { ACTION_URL_PREFIX, STEP_ACTION_NAMES } from "@worship/core/system/action-url";
import { ACTION_NAMES, parseAction } from "@worship/core/system/actions";
import { parseRemoteCommand } from "@worship/core/system/remote-messages";
import { WIDGET_NAMES } from "@worship/core/system/widget-timeline";
import { describe, expect, test } from "vitest";
import { expo } from "@/app.json";

registerDynamicLanguage({ kotlin, swift });

const LANGUAGES = { ".swift": "swift", ".kt": "kotlin" };
const RESOURCE_DIRECTORY = "modules/system-controls/android/src/main/res";
/** Functions for which a platform's adapter calls a library instead. */
const LIBRARY_FUNCTIONS = { "lyric-translation/ios": ["translateLines"] };

const readText = (filePath) => readFileSync(filePath, "utf8");
const listMatches = (text, pattern) =>
  [...new Set([...text.matchAll(pattern)].map((match) => match[1]))].sort();

function listNativeFiles(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((name) => path.extname(name) in LANGUAGES)
    .map((name) => path.join(directory, name));
}

function readNativeSources(...directories) {
  return directories.flatMap(listNativeFiles).map(readText).join("\n");
}

/** The parser recovers from an unclosed bracket by inserting an empty token, not an ERROR node. */
function listSyntaxErrors(node) {
  const { start, end } = node.range();
  if (node.kind() === "ERROR" || start.index === end.index)
    return [`line ${start.line + 1}: ${node.kind()} ${node.text()}`];
  return node.children().flatMap(listSyntaxErrors);
}

/** Returns the member names of the first top-level declaration that matches `headerPattern`. */
function listMembers(source, headerPattern) {
  const body = new RegExp(`${headerPattern}\\b[^{]*\\{([^]*?)\\n\\}`).exec(source)?.[1] ?? "";
  return listMatches(body, /^ {2}(?:readonly |let |@Field var )?(\w+)[(:]/gm);
}

describe("syntax", () => {
  test.each(["modules", "plugins", "targets"].flatMap(listNativeFiles))("%s parses", (filePath) => {
    expect(
      listSyntaxErrors(parse(LANGUAGES[path.extname(filePath)], readText(filePath)).root()),
    ).toEqual([]);
  });

  test.each([
    ["swift", "class A {\n  func f() {\n    g()\n}\n"],
    ["kotlin", "class A {\n  fun f() {\n    g()\n}\n"],
  ])("an unclosed %s brace is reported", (language, source) => {
    expect(listSyntaxErrors(parse(language, source).root())).not.toEqual([]);
  });
});

const MODULE_PLATFORMS = readdirSync("modules")
  .flatMap((name) => [
    [name, "ios"],
    [name, "android"],
  ])
  .filter(([name, platform]) => existsSync(`modules/${name}/${platform}`));

describe.each(MODULE_PLATFORMS)("modules/%s on %s", (name, platform) => {
  const nativeSource = readNativeSources(`modules/${name}/${platform}`);
  const typeSource = readText(`modules/${name}/index.ts`);
  const [moduleName] = listMatches(nativeSource, /\bName\("(\w+)"\)/g);

  test("has the name that TypeScript requires", () => {
    expect(listMatches(typeSource, /\brequire\w+(?:<.+>)?\("(\w+)"\)/g)).toEqual([moduleName]);
  });

  test("defines the functions that TypeScript declares", () => {
    const definedNames = listMatches(nativeSource, /Function(?:<.+>)?\("(\w+)"\)/g);
    const libraryNames = LIBRARY_FUNCTIONS[`${name}/${platform}`] ?? [];
    expect([...definedNames, ...libraryNames].sort()).toEqual(
      listMembers(typeSource, `interface ${moduleName}Module`),
    );
  });

  test("declares and sends the events that TypeScript declares", () => {
    const expected = listMembers(typeSource, `type ${moduleName}Events`);
    expect(listMatches(/\bEvents\(.+\)/.exec(nativeSource)?.[0] ?? "", /"(\w+)"/g)).toEqual(
      expected,
    );
    expect(listMatches(nativeSource, /sendEvent\(\s*"(\w+)"/g)).toEqual(expected);
  });

  test("has the class that autolinking registers", () => {
    const config = JSON.parse(readText(`modules/${name}/expo-module.config.json`));
    const qualifiedName = [
      ...listMatches(nativeSource, /^package (.+)/gm),
      ...listMatches(nativeSource, /class (\w+) ?: Module\b/g),
    ].join(".");
    expect(config[platform === "ios" ? "apple" : platform].modules).toEqual([qualifiedName]);
  });
});

describe("actions", () => {
  const intentSource = readNativeSources("plugins/ios", "targets/controls");
  const shortcutsXml = readText("plugins/android/shortcuts.xml");
  const kotlinSource = readNativeSources("modules/system-controls");
  const watchSource = readNativeSources("targets/watch");

  test("every surface uses the app's link prefix", () => {
    expect(ACTION_URL_PREFIX).toBe(`${expo.scheme}://action/`);
    expect(listMatches(intentSource + shortcutsXml + kotlinSource, /"(\w+:\/\/action\/)/g)).toEqual(
      [ACTION_URL_PREFIX],
    );
  });

  test.each(ACTION_NAMES)("%s has a browser test", (name) => {
    expect(readText("e2e/links.spec.ts")).toMatch(new RegExp(`(/action/|\\[")${name}`));
  });

  test("every action has an App Intent", () => {
    expect(listMatches(intentSource, /openAction\("([^"]+)"/g)).toEqual([...ACTION_NAMES].sort());
  });

  test("every App Intent has a Siri phrase", () => {
    expect(listMatches(intentSource, /intent: (\w+)\(\)/g)).toEqual(
      listMatches(intentSource, /struct (\w+): AppIntent\b/g),
    );
  });

  test.each(
    [
      ...intentSource.matchAll(/openAction\("([^"]+)", parameters: \["(\w+)"/g),
      ...shortcutsXml.matchAll(/action\/([\w-]+)\{\?(\w+)\}/g),
    ].map((match) => match.slice(1)),
  )("%s accepts its intent's parameter %s", (name, parameter) => {
    const value = { song: "Bhajan 12", ref: "JHN 3:16", code: "KMP234" }[parameter];
    expect(parseAction({ name, [parameter]: value })).toStrictEqual({ name, [parameter]: value });
  });

  test("every action has an Android assistant capability", () => {
    expect(listMatches(shortcutsXml, /(?:shortcutId="|action\/)([\w-]+)/g)).toEqual(
      [...ACTION_NAMES].sort(),
    );
  });

  test("each launcher shortcut opens the action of its id", () => {
    const linkPattern = /shortcutId="([\w-]+)"[^>]+>\s+<intent[^>]+action\/\1"/g;
    expect(listMatches(shortcutsXml, linkPattern)).toEqual([
      "open-daily-verse",
      "open-next-service",
      "start-performance",
      "start-tuner",
    ]);
  });

  test.each([
    ["the Quick Settings tile", kotlinSource, /ACTION_URL_PREFIX \+ "([^"]+)"/g],
    ["the Control Centre control", readNativeSources("targets/controls"), /openAction\("([^"]+)"/g],
  ])("%s starts the tuner", (_, source, actionPattern) => {
    expect(listMatches(source, actionPattern)).toEqual(["start-tuner"]);
  });

  describe.each([
    ["the watch", watchSource, /sendAction\("([^"]+)"/g],
    ["the notification", kotlinSource, /createActionIntent\(context, "([^"]+)"/g],
  ])("%s", (_, source, actionPattern) => {
    test("sends the step actions", () => {
      expect(listMatches(source, actionPattern)).toEqual(STEP_ACTION_NAMES);
    });

    test("sends the fields of a command", () => {
      const values = { action: "next-item", itemId: "item-1", sentAtMs: 0 };
      const keys = listMatches(/"action"(?::| to) .+/.exec(source)[0], /"(\w+)"/g);
      expect(
        parseRemoteCommand(Object.fromEntries(keys.map((key) => [key, values[key]])), "item-1", 0),
      ).toBe("next-item");
    });
  });

  test.each([
    ["WatchState", "packages/core/src/system/remote-messages.ts"],
    ["RemoteItem", "packages/core/src/system/remote-messages.ts"],
    ["TimelineEntry", "packages/core/src/system/widget-timeline.ts"],
    ["WidgetCard", "packages/core/src/system/widget-timeline.ts"],
    ["TunerContent", "modules/system-controls/index.ts"],
    ["PerformanceContent", "modules/system-controls/index.ts"],
  ])("the native %s has the fields declared in %s", (typeName, typePath) => {
    const expected = listMembers(readText(typePath), `interface ${typeName}`);
    expect(expected).not.toEqual([]);
    expect(listMembers(watchSource + kotlinSource, `(?:struct|class) ${typeName}`)).toEqual(
      expected,
    );
  });

  test.each(["expo-widgets", "react-native-android-widget"])(
    "%s declares both widgets",
    (pluginName) => {
      const [, { widgets }] = expo.plugins.find(([name]) => name === pluginName);
      expect(widgets.map(({ name }) => name)).toEqual(WIDGET_NAMES);
    },
  );
});

describe("translations", () => {
  const SWIFT_TEXT_PATTERN =
    /(?:\b(?:Text|Label|Button|Toggle|displayName|description)\(|[tT]itle: (?:LocalizedStringResource = )?)"([^"]+)"/g;

  test.each([
    ["targets/controls/_shared", ["plugins/ios", "targets/controls"]],
    ["targets/watch", ["targets/watch"]],
  ])(
    "the catalog in %s has every Swift text in Nepali and Hindi",
    (catalogDirectory, sourceDirectories) => {
      const { strings } = JSON.parse(readText(`${catalogDirectory}/Localizable.xcstrings`));
      const texts = listMatches(readNativeSources(...sourceDirectories), SWIFT_TEXT_PATTERN);
      expect(
        texts.filter((text) => !strings[text]?.localizations.ne || !strings[text].localizations.hi),
      ).toEqual([]);
    },
  );

  test.each(["en", "hi"])("every Siri phrase is in the %s strings", (language) => {
    const phrases = listMatches(
      readText("plugins/ios/ActionShortcuts.swift"),
      /phrases: \["(.+)"\]/g,
    );
    expect(
      listMatches(readText(`plugins/ios/${language}.lproj/AppShortcuts.strings`), /^"(.+)" =/gm),
    ).toEqual(
      phrases.map((phrase) => phrase.replace("\\(.applicationName)", "${applicationName}")),
    );
  });

  test.each(["values", "values-ne", "values-hi"])(
    "Android's %s has every referenced string",
    (directory) => {
      const references = readText("plugins/android/shortcuts.xml") + readText("app.json");
      expect(
        listMatches(readText(`${RESOURCE_DIRECTORY}/${directory}/strings.xml`), /name="(\w+)"/g),
      ).toEqual(listMatches(references, /@string\/(\w+)/g));
    },
  );
});
