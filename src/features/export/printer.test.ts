import { printAsync } from "expo-print";
import { expect, test, vi } from "vitest";
import { createPdf, printHtml } from "./printer";

const pdfFile = { bytes: async () => Uint8Array.of(37), delete: vi.fn() };
vi.mock("expo-file-system", () => ({
  File: function File() {
    return pdfFile;
  },
}));
vi.mock("expo-print", () => ({
  printAsync: vi.fn(),
  printToFileAsync: async () => ({ uri: "file:///cache/print.pdf" }),
}));

test("createPdf returns the bytes and leaves no file", async () => {
  expect(await createPdf("<p>Amen</p>")).toEqual(Uint8Array.of(37));
  expect(pdfFile.delete).toHaveBeenCalledOnce();
});

test("closing the print dialog is not an error", async () => {
  printAsync.mockRejectedValue({ code: "ERR_PRINT_INCOMPLETE" });
  await expect(printHtml("")).resolves.toBeUndefined();
});

test("a device that cannot print rejects", async () => {
  printAsync.mockRejectedValue(new Error("No print service"));
  await expect(printHtml("")).rejects.toThrow("No print service");
});
