import { createCanvas } from "@napi-rs/canvas";
import fc from "fast-check";
import { expect, test } from "vitest";
import { readPdf, recognizeImage } from "./page-readers";
import { importFiles } from "./run-import";
import { createSamplePhoto } from "./sample-photos";

const SONG_CONTENT = `BT /F 18 Tf 50 700 Td (Doxology) Tj /F 10 Tf 0 -40 Td (G) Tj 42 0 Td (D7) Tj
-42 -12 Td (Praise God from whom all blessings flow) Tj ET`;

function createPdf(content, { jpegBytes = Buffer.alloc(0), trailerEntries = "" } = {}) {
  const objects = [
    "<< /Type /Catalog /Pages 2 0 R >>",
    "<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
    "<< /Type /Page /Parent 2 0 R /MediaBox [0 0 600 800] /Contents 4 0 R /Resources << /Font << /F 5 0 R >> /XObject << /I 6 0 R >> >> >>",
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    "<< /Type /Font /Subtype /Type1 /BaseFont /Courier >>",
    `<< /Subtype /Image /Width 1500 /Height 2000 /ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode /Length ${jpegBytes.length} >>\nstream\n${jpegBytes.toString("latin1")}\nendstream`,
  ];
  const body = objects.map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`).join("");
  return Buffer.from(
    `%PDF-1.4\n${body}trailer\n<< /Root 1 0 R ${trailerEntries} >>\n%%EOF`,
    "latin1",
  );
}

test("a PDF's chords are placed by position", async () => {
  expect(await readPdf(createPdf(SONG_CONTENT))).toEqual({
    text: "Doxology\n\n[G]Praise [D7]God from whom all blessings flow",
    isRecognized: false,
  });
});

test("a truncated PDF is reported as damaged", async () => {
  await expect(readPdf(createPdf(SONG_CONTENT).subarray(0, 40))).rejects.toMatchObject({
    code: "damaged-file",
  });
});

test("an encrypted PDF is reported as locked", async () => {
  const hash = `<${"ab".repeat(32)}>`;
  const trailerEntries = `/ID [<01> <01>] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${hash} /U ${hash} >>`;
  await expect(readPdf(createPdf(SONG_CONTENT, { trailerEntries }))).rejects.toMatchObject({
    code: "password-protected",
  });
});

test("a PDF with a changed byte gives a song or a failure that is no programming error", async () => {
  const pdf = createPdf(SONG_CONTENT);
  const property = fc.asyncProperty(fc.nat(pdf.length - 1), fc.nat(255), async (index, value) => {
    const [{ draft, message }] = await importFiles({ "song.pdf": pdf.with(index, value) });
    if (draft) expect(draft.fields.body).toMatch(/Praise|blessings/);
    else expect(message).not.toMatch(/TypeError|ReferenceError|call stack/);
  });
  await fc.assert(property, { numRuns: 12 });
});

test("a scanned Nepali PDF is read by recognition", async () => {
  const { jpegBytes, expectedChords } = createSamplePhoto(3, 4);
  const { text } = await readPdf(createPdf("600 0 0 800 0 0 cm /I Do", { jpegBytes }));
  expect(text.match(/(?<=\[)[^\]]+/g)).toEqual(expectedChords);
});

test("a picture without text is refused", async () => {
  await expect(recognizeImage(createCanvas(300, 200).toBuffer("image/png"))).rejects.toMatchObject({
    code: "recognition-unavailable",
  });
});
