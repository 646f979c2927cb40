import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { PROJECT_ROOT } from "@/scripts/tools";
import { PROVIDER_PORT, TEST_KEYS } from "./assistant/provider-settings";
import { DEV_ESV_KEYS } from "./bible/bible-api-server";
import { BIBLE_SERVER_PORT } from "./bible/dev-bible-endpoints";
import { EMULATOR_SETTINGS } from "./firebase-emulators";
import { BRIDGE_PORT } from "./sockets/bridge-protocol";

const BUNDLE_DIRECTORIES = [
  "dist/native/_expo/static/js/ios",
  "dist/native/_expo/static/js/android",
  "dist/web/_expo/static/js/web",
];

const { host, ...emulatorPorts } = EMULATOR_SETTINGS.emulators;
const STAND_IN_PORTS = [
  ...Object.values(emulatorPorts),
  PROVIDER_PORT,
  BIBLE_SERVER_PORT,
  BRIDGE_PORT,
];
const FORBIDDEN_STRINGS = [
  ...Object.values(EMULATOR_SETTINGS.options),
  ...Object.values(TEST_KEYS),
  ...Object.values(DEV_ESV_KEYS),
  ...STAND_IN_PORTS.map((port) => `${host}:${port}`),
];
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|e2e|bench|scripts)\/|\.test\.tsx?$/;

function checkBundleDirectory(directory: string): void {
  const filePaths = readdirSync(path.join(PROJECT_ROOT, directory)).map((name) =>
    path.join(PROJECT_ROOT, directory, name),
  );
  const sources = filePaths
    .filter((filePath) => filePath.endsWith(".map"))
    .flatMap((filePath): string[] => JSON.parse(readFileSync(filePath, "utf8")).sources);
  assert(
    sources.some((source) => /^\/?release\/entry\.ts$/.test(source)),
    `No source map in ${directory} lists release/entry.ts`,
  );
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  assert(forbiddenSources.length === 0, `${directory} bundles ${forbiddenSources.join(", ")}`);

  const code = Buffer.concat(
    filePaths
      .filter((filePath) => !filePath.endsWith(".map"))
      .map((filePath) => readFileSync(filePath)),
  );
  const forbiddenStrings = FORBIDDEN_STRINGS.filter((text) => code.includes(text));
  assert(forbiddenStrings.length === 0, `${directory} contains ${forbiddenStrings.join(", ")}`);
  console.log(
    `${directory}: ${sources.length} modules, ${(code.length / 1e6).toFixed(1)} MB, no development code`,
  );
}

BUNDLE_DIRECTORIES.forEach(checkBundleDirectory);
