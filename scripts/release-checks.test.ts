import { expect, test } from "vitest";
import { listReleaseChecks } from "./release-checks";

const READY_INPUTS = {
  config: {
    version: "1.1.0",
    ios: { buildNumber: "2", appleTeamId: "TEAM" },
    android: { versionCode: 2 },
  },
  previousConfig: { ios: { buildNumber: "1" }, android: { versionCode: 1 } },
  packageVersion: "1.1.0",
  environment: {},
  hasUncommittedChanges: false,
};

function listFailures(changes) {
  return listReleaseChecks({ ...READY_INPUTS, ...changes })
    .filter(({ isMet }) => !isMet)
    .map(({ requirement }) => requirement);
}

test("a prepared release passes", () => {
  expect(listFailures({})).toEqual([]);
});

test.each([
  ["committed", { hasUncommittedChanges: true }],
  ["same version", { packageVersion: "1.0.0" }],
  ["buildNumber", { previousConfig: { ios: { buildNumber: "2" } } }],
  ["versionCode", { previousConfig: { android: { versionCode: 2 } } }],
  ["appleTeamId", { config: { ...READY_INPUTS.config, ios: { buildNumber: "2" } } }],
  ["FIREBASE", { environment: { EXPO_PUBLIC_FIREBASE_API_KEY: "key" } }],
])("the check that mentions %s can fail alone", (keyword, changes) => {
  expect(listFailures(changes)).toEqual([expect.stringContaining(keyword)]);
});
