import type { ExpoConfig } from "expo/config";

type VersionedConfig = Pick<ExpoConfig, "version" | "ios" | "android">;

interface ReleaseInputs {
  readonly config: VersionedConfig;
  /** The configuration at the latest earlier release tag. */
  readonly previousConfig: VersionedConfig | null;
  readonly packageVersion: string;
  readonly environment: Readonly<Record<string, string | undefined>>;
  readonly hasUncommittedChanges: boolean;
}

interface ReleaseCheck {
  readonly requirement: string;
  readonly isMet: boolean;
}

export function listReleaseChecks({
  config,
  previousConfig,
  packageVersion,
  environment,
  hasUncommittedChanges,
}: ReleaseInputs): ReleaseCheck[] {
  const firebaseValues = ["API_KEY", "PROJECT_ID", "APP_ID"].map(
    (name) => environment[`EXPO_PUBLIC_FIREBASE_${name}`],
  );
  return [
    { requirement: "Every change is committed", isMet: !hasUncommittedChanges },
    {
      requirement: "app.json and package.json have the same version",
      isMet: config.version === packageVersion,
    },
    {
      requirement: "ios.buildNumber is higher than in the previous release",
      isMet: Number(config.ios?.buildNumber) > Number(previousConfig?.ios?.buildNumber ?? 0),
    },
    {
      requirement: "android.versionCode is higher than in the previous release",
      isMet: (config.android?.versionCode ?? 0) > (previousConfig?.android?.versionCode ?? 0),
    },
    { requirement: "ios.appleTeamId is set in app.json", isMet: Boolean(config.ios?.appleTeamId) },
    {
      requirement:
        "EXPO_PUBLIC_FIREBASE_{API_KEY,PROJECT_ID,APP_ID} name a real project, or are all unset",
      isMet:
        !firebaseValues.some(Boolean) ||
        firebaseValues.every((value) => value && !value.startsWith("demo-")),
    },
  ];
}
