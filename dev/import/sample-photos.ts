import path from "node:path";
import { type Canvas, createCanvas, GlobalFonts } from "@napi-rs/canvas";
import { getLyricLines } from "@worship/core/chart/chart-content";
import { getChordRenderer } from "@worship/core/chart/chord-renderer";
import { parseChart } from "@worship/core/chart/parse-chart";
import { createKey } from "@worship/core/music/key";
import { PROJECT_ROOT } from "../../scripts/tools";
import { generateSongs } from "../testing/sample-songs";
import { createRandom, pickRandom } from "../testing/seeded-random";

interface SamplePhoto {
  readonly jpegBytes: Buffer;
  readonly expectedChords: readonly string[];
}

const PAGE_WIDTH = 1500;
const PAGE_HEIGHT = 2000;
const CHORDS_IN_C = "C C F F G G Am Am Dm Em G7 Am7 Dm7 Fmaj7 Gsus4 C/E G/B F2 Cadd9".split(" ");

// oxfmt-ignore
const FONT_FILES = {
  Sans: "inter/400Regular/Inter_400Regular.ttf",
  SansBold: "inter/700Bold/Inter_700Bold.ttf",
  Serif: "lora/400Regular/Lora_400Regular.ttf",
  SerifBold: "lora/700Bold/Lora_700Bold.ttf",
  Devanagari: "noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf",
};
for (const [name, file] of Object.entries(FONT_FILES))
  GlobalFonts.registerFromPath(
    path.join(PROJECT_ROOT, "node_modules/@expo-google-fonts", file),
    `Sample${name}`,
  );

function drawChordSheet(
  title: string,
  lyricLines: readonly string[],
  random: () => number,
): { page: Canvas; chords: string[] } {
  const page = createCanvas(PAGE_WIDTH, PAGE_HEIGHT);
  const context = page.getContext("2d");
  const fontSize = 24 + random() * 12;
  const family = pickRandom(["SampleSans", "SampleSerif"], random);
  const chordFamily = family + pickRandom(["", "Bold"], random);
  const chordColor = pickRandom(["#111", "#111", "#a11", "#13a"], random);
  const renderChord = getChordRenderer(
    createKey(0, false),
    createKey(Math.floor(random() * 12), false),
    "standard",
  );
  const drawText = (text: string, x: number, y: number, font: string, color = "#111"): void => {
    context.font = `${font}, SampleDevanagari`;
    context.fillStyle = color;
    context.fillText(text, x, y);
  };
  context.fillStyle = "#f4f0e6";
  context.fillRect(0, 0, PAGE_WIDTH, PAGE_HEIGHT);
  drawText(title, 180, 170, `${fontSize * 1.5}px ${family}Bold`);

  const chords: string[] = [];
  lyricLines.forEach((line, lineIndex) => {
    const y = 290 + (lineIndex * 2.45 + Math.floor(lineIndex / 4) * 1.2) * fontSize;
    drawText(line, 180, y, `${fontSize}px ${family}`);
    const words = line.split(" ");
    const offsets = [0, 2, 4].map(
      (wordCount) =>
        context.measureText(
          words
            .slice(0, wordCount)
            .map((word) => `${word} `)
            .join(""),
        ).width,
    );
    let minOffset = 0;
    for (const offset of offsets) {
      if (offset < minOffset || random() < 0.2) continue;
      const { chord } = renderChord(pickRandom(CHORDS_IN_C, random));
      drawText(
        chord,
        180 + offset,
        y - 1.2 * fontSize,
        `${fontSize * 0.95}px ${chordFamily}`,
        chordColor,
      );
      minOffset = offset + context.measureText(`${chord}  `).width;
      chords.push(chord);
    }
  });
  return { page, chords };
}

/** Lays `page` on a dark table, then skews, blurs and shades it, and adds sensor noise. */
function photographPage(page: Canvas, random: () => number): Buffer {
  const pickSigned = (limit: number): number => (2 * random() - 1) * limit;
  const photo = createCanvas(PAGE_WIDTH, PAGE_HEIGHT);
  const context = photo.getContext("2d");
  context.fillStyle = "#4a3a2c";
  context.fillRect(0, 0, PAGE_WIDTH, PAGE_HEIGHT);
  context.save();
  context.translate(PAGE_WIDTH / 2, PAGE_HEIGHT / 2);
  context.rotate((pickSigned(5) * Math.PI) / 180);
  context.transform(0.94, 0, pickSigned(0.04), 0.94, 0, 0);
  context.filter = `blur(${0.7 + random() * 0.8}px)`;
  context.drawImage(page, -PAGE_WIDTH / 2, -PAGE_HEIGHT / 2);
  context.restore();

  const shade = context.createLinearGradient(
    0,
    random() * PAGE_HEIGHT,
    PAGE_WIDTH,
    random() * PAGE_HEIGHT,
  );
  const shadowEdge = 0.2 + random() * 0.6;
  shade.addColorStop(0, "rgba(0, 0, 0, 0)");
  shade.addColorStop(shadowEdge, "rgba(0, 0, 0, 0.15)");
  shade.addColorStop(shadowEdge + 0.05, "rgba(0, 0, 0, 0.35)");
  shade.addColorStop(1, "rgba(0, 0, 0, 0.5)");
  context.fillStyle = shade;
  context.fillRect(0, 0, PAGE_WIDTH, PAGE_HEIGHT);

  const image = context.getImageData(0, 0, PAGE_WIDTH, PAGE_HEIGHT);
  // `data` is a native getter, so it is read once.
  const { data } = image;
  for (let index = 0; index < data.length; index++)
    if (index % 4 !== 3) data[index]! += pickSigned(10);
  context.putImageData(image, 0, 0);
  return photo.toBuffer("image/jpeg", 80);
}

/** Returns a simulated phone photo of a generated chord sheet. Every third `seed` is in Nepali. */
export function createSamplePhoto(seed: number, lineCount: number = 16): SamplePhoto {
  const random = createRandom(Math.imul(seed, 0x9e3779b1));
  const song = generateSongs(3, seed)[seed % 3]!;
  const { page, chords } = drawChordSheet(
    song.title,
    getLyricLines(parseChart(song.body)).slice(0, lineCount),
    random,
  );
  return { jpegBytes: photographPage(page, random), expectedChords: chords };
}
