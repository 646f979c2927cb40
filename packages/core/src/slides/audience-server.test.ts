import { THEMES } from "@worship/tokens";
import { afterAll, expect, test } from "vitest";
import { loopbackSockets } from "@/dev/sockets/loopback-sockets";
import { createAudienceServer } from "./audience-server";

const server = createAudienceServer({
  colors: THEMES.night,
  readFont: async () => new Uint8Array(200_000),
});
const listener = await loopbackSockets.listenTcp(0, server);
const origin = `http://127.0.0.1:${listener.port}`;

afterAll(() => {
  listener.close();
  server.close();
});

test("line breaks in a lyric cannot start another event", async () => {
  const frame = { type: "slide", lines: ["one\n\ndata: two"], secondaryLines: [], credit: "" };
  server.showFrame(frame);
  const reader = (await fetch(`${origin}/events`)).body
    .pipeThrough(new TextDecoderStream())
    .getReader();
  const { value } = await reader.read();
  await reader.cancel();
  expect(value.match(/^data: .*/gm)).toEqual([`data: ${JSON.stringify(frame)}`]);
});

test("the font arrives whole", async () => {
  const response = await fetch(`${origin}/devanagari.ttf`);
  expect((await response.arrayBuffer()).byteLength).toBe(200_000);
});

test.each([
  ["GET", "/songs"],
  ["POST", "/events"],
])("%s %s is not found", async (method, path) => {
  expect((await fetch(origin + path, { method })).status).toBe(404);
});

test("an oversized request is disconnected", async () => {
  await expect(fetch(origin, { headers: { padding: "x".repeat(9000) } })).rejects.toThrow();
});
