import { expect, test, vi } from "vitest";
import { expoPrint, PRINTED_PDF_URI } from "@/dev/libraries/device";
import { expoFileSystem, File } from "@/dev/libraries/expo-file-system";
import { createPdf, printHtml } from "./printer";

vi.mock("expo-file-system", () => expoFileSystem);
vi.mock("expo-print", () => expoPrint);

test("createPdf returns the bytes and leaves no file", async () => {
  const pdfFile = new File(PRINTED_PDF_URI);
  pdfFile.write(Uint8Array.of(37));
  expect(await createPdf("<p>Amen</p>")).toEqual(Uint8Array.of(37));
  expect(pdfFile.exists).toBe(false);
});

test("closing the print dialog is not an error", async () => {
  vi.spyOn(expoPrint, "printAsync").mockRejectedValue({ code: "ERR_PRINT_INCOMPLETE" });
  await expect(printHtml("")).resolves.toBeUndefined();
});

test("a device that cannot print rejects", async () => {
  vi.spyOn(expoPrint, "printAsync").mockRejectedValue(new Error("No print service"));
  await expect(printHtml("")).rejects.toThrow("No print service");
});
