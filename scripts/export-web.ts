import path from "node:path";
import { generateSW } from "workbox-build";
import { PROJECT_ROOT, runTool } from "./tools";
import { addWebManifest } from "./web-manifest";

const MAX_PRECACHED_FILE_BYTES = 32 * 1024 * 1024;

/** Exports the entry in `entryDirectory` to its `dist/web`, with a service worker for offline use. */
async function exportWeb(entryDirectory: string, expoArguments: readonly string[]): Promise<void> {
  const outputDirectory = path.join(entryDirectory, "dist/web");
  runTool(
    "npx",
    ["expo", "export", "--platform", "web", "--output-dir", outputDirectory, ...expoArguments],
    entryDirectory,
  );
  await addWebManifest(outputDirectory);
  const { count, size } = await generateSW({
    globDirectory: outputDirectory,
    globPatterns: ["**/*"],
    // Fonts and the SQLite engine are exported under assets/node_modules, which Workbox skips by default.
    globIgnores: ["**/*.map"],
    swDest: path.join(outputDirectory, "service-worker.js"),
    navigateFallback: "/index.html",
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    // A file whose name has its content hash needs no revision in the precache manifest.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    // An update waits until every tab has closed, so it never replaces a running service.
    skipWaiting: false,
  });
  console.log(`The service worker precaches ${count} files, ${(size / 1e6).toFixed(1)} MB.`);
}

void exportWeb(path.resolve(PROJECT_ROOT, process.argv[2] ?? "."), process.argv.slice(3));
