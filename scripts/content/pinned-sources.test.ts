import { createHash } from "node:crypto";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { downloadMissingFiles, isSourceAvailable, readSourceFile } from "./pinned-sources";

const hashText = (text) => createHash("sha256").update(text).digest("hex");
const source = {
  name: "sample",
  repository: "owner/repository",
  commit: "abc",
  sha256ByPath: { "a.txt": hashText("first"), "b.txt": hashText("second") },
};
let server, directory, locations, bodies, requestedNames;

beforeEach(async () => {
  bodies = { "a.txt": "first", "b.txt": "second" };
  requestedNames = [];
  server = createServer((request, response) => {
    const name = request.url.replace("/owner/repository/abc/", "");
    requestedNames.push(name);
    response.writeHead(bodies[name] ? 200 : 500).end(bodies[name]);
  });
  await new Promise((resolve) => server.listen(0, "127.0.0.1", resolve));
  directory = mkdtempSync(path.join(tmpdir(), "pinned-sources-"));
  locations = {
    mirrorDirectory: path.join(directory, "mirror"),
    cacheDirectory: path.join(directory, "cache"),
    downloadBaseUrl: `http://127.0.0.1:${server.address().port}`,
  };
});

afterEach(() => {
  server.close();
  rmSync(directory, { recursive: true });
});

it("downloads only the files that the mirror lacks", async () => {
  mkdirSync(path.join(directory, "mirror/sample"), { recursive: true });
  writeFileSync(path.join(directory, "mirror/sample/a.txt"), "first");
  await downloadMissingFiles([source], vi.fn(), locations);
  expect(requestedNames).toEqual(["b.txt"]);
  expect(readSourceFile(source, "b.txt", locations).toString()).toBe("second");
});

it("resumes after the last verified file", async () => {
  delete bodies["b.txt"];
  await expect(downloadMissingFiles([source], vi.fn(), locations)).rejects.toThrow("status 500");
  bodies["b.txt"] = "second";
  await downloadMissingFiles([source], vi.fn(), locations);
  expect(requestedNames).toEqual(["a.txt", "b.txt", "b.txt"]);
});

it("does not cache a file whose sha256 differs", async () => {
  bodies["b.txt"] = "altered";
  await expect(downloadMissingFiles([source], vi.fn(), locations)).rejects.toThrow("sha256");
  expect(isSourceAvailable(source, locations)).toBe(false);
});

it("makes no request when downloads are forbidden", async () => {
  await expect(
    downloadMissingFiles([source], vi.fn(), { ...locations, downloadBaseUrl: null }),
  ).rejects.toThrow("CONTENT_OFFLINE");
  expect(requestedNames).toEqual([]);
});
