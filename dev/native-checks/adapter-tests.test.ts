import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { expect, test } from "vitest";

/** The packages that every screen imports. The route tests run them. */
const FRAMEWORK_PACKAGES = ["react-native", "expo-router"];
/** An import of values. A UUID or the root component's registration does not make an adapter. */
const VALUE_IMPORT_PATTERN =
  /(?:^import (?!type |\{ (?:randomUUID|registerRootComponent) \})[^;]*?from |(?:require|await import)\()"([^"]+)"/gm;
const TEST_IMPORT_PATTERN = /(?:from |import\(|requireActual\()"([^"]+)"/g;
const INLINE_MOCK_PATTERN =
  /vi\.(?:mock|doMock)\("([^"]+)", \(\) => (?!\w+\)|\(\{ default: \w+ \}\))/g;

const FILE_PATHS = ["lib", "release", "dev/phone-tests"]
  .flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((name) => path.join(directory, name)),
  )
  .filter((filePath) => /(?<!\.web)\.tsx?$/.test(filePath));
const TEST_PATHS = FILE_PATHS.filter((filePath) => filePath.includes(".test."));

function listMatches(filePath, pattern) {
  return [...readFileSync(filePath, "utf8").matchAll(pattern)].map((match) => match[1]);
}

function isNativeLibrary(specifier) {
  const [packageName] = /^(@[^/]+\/)?[^/]+/.exec(specifier);
  return (
    /^(@?\w)/.test(packageName) &&
    !FRAMEWORK_PACKAGES.includes(packageName) &&
    ["ios", "android"].some((platform) => existsSync(`node_modules/${packageName}/${platform}`))
  );
}

function isAdapter(filePath) {
  return listMatches(filePath, VALUE_IMPORT_PATTERN).some(
    (specifier) => isNativeLibrary(specifier) || specifier.startsWith("@/modules/"),
  );
}

const TESTED_MODULE_PATHS = TEST_PATHS.flatMap((testPath) =>
  listMatches(testPath, TEST_IMPORT_PATTERN).map((specifier) =>
    specifier.startsWith("@/")
      ? path.normalize(specifier.slice(2))
      : path.join(path.dirname(testPath), specifier),
  ),
);
const ADAPTER_PATHS = FILE_PATHS.filter((filePath) => !TEST_PATHS.includes(filePath)).filter(
  isAdapter,
);

test.each(ADAPTER_PATHS)("a test imports the adapter %s", (filePath) => {
  expect(TESTED_MODULE_PATHS).toContain(filePath.replace(/\.tsx?$/, ""));
});

test("no adapter test replaces a library with an untyped object instead of one from dev/libraries", () => {
  const hasInlineMock = (testPath) =>
    listMatches(testPath, INLINE_MOCK_PATTERN).some(
      (specifier) => specifier !== "expo-crypto" && isNativeLibrary(specifier),
    );
  expect(TEST_PATHS.filter(hasInlineMock)).toEqual([]);
});
