import type { LaunchOptions } from "@playwright/test";
import { findChromium } from "../../scripts/tools";

export const PHONE_VIEWPORT = { width: 360, height: 740 };
export const TABLET_VIEWPORT = { width: 1280, height: 800 };

const DISABLED_FEATURES = [
  // Each of these starts a renderer process that no test uses, for every browser context.
  "SpareRendererForSitePerProcess",
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxPopup",
  // Chromium reads only the last --disable-features, so these repeat Playwright's defaults.
  "AimEnabled",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
  "SuppressFullscreenFromUnfocusedView",
];

const CHROMIUM_FLAGS = [
  `--disable-features=${DISABLED_FEATURES.join()}`,
  "--disable-gpu",
  "--disable-quic",
  "--no-first-run",
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-sync",
  "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost",
];

/** Returns options that launch the system's Chromium with no access beyond loopback. */
export function getChromiumLaunchOptions(extraFlags: readonly string[] = []): LaunchOptions {
  const executablePath = findChromium();
  if (!executablePath) throw new Error("Chromium is not on PATH and CHROMIUM_PATH is not set");
  return { executablePath, args: [...CHROMIUM_FLAGS, ...extraFlags] };
}
