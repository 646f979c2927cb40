import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { createCanvas, loadImage } from "@napi-rs/canvas";
import { THEMES } from "@worship/tokens";
import { expo } from "../app.json";
import { PROJECT_ROOT } from "./tools";

const ICON_SIZES = [192, 512];

const MANIFEST = {
  id: "/",
  name: expo.name,
  start_url: "/",
  display: "standalone",
  background_color: THEMES.light.page,
  theme_color: THEMES.light.page,
  icons: ICON_SIZES.map((size) => ({
    src: `/icon-${size}.png`,
    sizes: `${size}x${size}`,
    type: "image/png",
  })),
  // A launch must not reload the open window, which may be running a service.
  launch_handler: { client_mode: "focus-existing" },
  file_handlers: [
    {
      action: "/",
      accept: {
        "application/x-worship-set": [".worshipset"],
        "application/x-worship-backup": [".wmbbackup"],
        "text/x-chordpro": [".cho", ".chopro", ".chordpro", ".crd"],
      },
    },
  ],
};

const HEAD_LINKS =
  '<link rel="manifest" href="/manifest.webmanifest"><link rel="apple-touch-icon" href="/icon-192.png">';

/** Makes the export in `outputDirectory` installable, from the name and icon in app.json. */
export async function addWebManifest(outputDirectory: string): Promise<void> {
  const icon = await loadImage(path.join(PROJECT_ROOT, expo.icon));
  for (const size of ICON_SIZES) {
    const canvas = createCanvas(size, size);
    const context = canvas.getContext("2d");
    context.imageSmoothingQuality = "high";
    context.drawImage(icon, 0, 0, size, size);
    await writeFile(path.join(outputDirectory, `icon-${size}.png`), await canvas.encode("png"));
  }
  await writeFile(path.join(outputDirectory, "manifest.webmanifest"), JSON.stringify(MANIFEST));
  const pagePath = path.join(outputDirectory, "index.html");
  await writeFile(
    pagePath,
    (await readFile(pagePath, "utf8")).replace("</head>", `${HEAD_LINKS}</head>`),
  );
}
