import { Asset } from "expo-asset";
import { FONT_ASSETS } from "@/src/components/text/font-assets";

const FRAME_ID = "print-frame";

const PRINT_FONTS = [
  { family: "Lora", weight: "400", asset: FONT_ASSETS.Lora },
  { family: "Inter", weight: "400", asset: FONT_ASSETS.Inter },
  { family: "Inter", weight: "700", asset: FONT_ASSETS.InterBold },
  { family: "Devanagari", weight: "400", asset: FONT_ASSETS.Devanagari },
];

/** A browser makes PDFs only through its print dialog. */
export const createPdf = null;

function loadPrintFrame(html: string): Promise<Window> {
  // Some browsers return from print() while the dialog is open, so a frame stays until the next job.
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement("iframe");
  frame.id = FRAME_ID;
  frame.sandbox.add("allow-same-origin", "allow-modals");
  frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0; visibility: hidden";
  frame.srcdoc = html;
  return new Promise((resolve) => {
    frame.onload = () => resolve(frame.contentWindow!);
    document.body.append(frame);
  });
}

/** Prints `html` from a hidden frame, because expo-print would print the app's own page. */
export async function printHtml(html: string): Promise<void> {
  const frameWindow = await loadPrintFrame(html);
  const fonts = PRINT_FONTS.map(({ family, weight, asset }) =>
    new FontFace(family, `url("${Asset.fromModule(asset).uri}")`, { weight }).load(),
  );
  for (const font of await Promise.all(fonts)) frameWindow.document.fonts.add(font);
  frameWindow.print();
}
