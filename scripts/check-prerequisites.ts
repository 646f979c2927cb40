import { findChromium, listMissingEmulatorTools } from "./tools";

const missingTools = [
  ...listMissingEmulatorTools(),
  ...(findChromium() ? [] : ["Chromium (or set CHROMIUM_PATH)"]),
];

if (missingTools.length > 0) {
  console.error(
    `Missing from PATH: ${missingTools.join(", ")}. See the prerequisites in README.md.`,
  );
  process.exit(1);
}
