import { createServer, type IncomingMessage, type Server, type ServerResponse } from "node:http";
import { createBundledBible } from "@worship/core/bible/bundled-bible";
import { readPassage } from "@worship/core/bible/passage";
import { createReference, decodeVerseId, formatReference } from "@worship/core/bible/reference";
import { generatedContent } from "@/scripts/content/generated-content";
import { createResourceJson, createTranslationJson } from "./free-use-responses";
import { createSampleTranslations } from "./sample-translations";

/** Every other key is refused. */
export const DEV_ESV_KEYS = { accepted: "dev-esv-key", throttled: "dev-throttled-key" };

const DROP_DELAY_MS = 300;

function sendJson(response: ServerResponse, status: number, body: object): void {
  response.writeHead(status, { "Content-Type": "application/json" }).end(JSON.stringify(body));
}

/** Answers in the shape of the ESV API, with the text of the World English Bible. */
async function serveEsvPassage(
  request: IncomingMessage,
  response: ServerResponse,
  query: string,
): Promise<void> {
  const { authorization } = request.headers;
  if (authorization === `Token ${DEV_ESV_KEYS.throttled}`)
    return sendJson(response, 429, { detail: "Request was throttled." });
  if (authorization !== `Token ${DEV_ESV_KEYS.accepted}`)
    return sendJson(response, 403, { detail: "Invalid application key in Authorization header." });
  if (!/^\d{8}-\d{8}$/.test(query))
    return sendJson(response, 200, { query, canonical: "", parsed: [], passages: [] });
  const [startId = 0, endId = 0] = query.split("-").map(Number);
  const { book, chapter, verse } = decodeVerseId(startId);
  const reference = createReference(book, chapter, verse, decodeVerseId(endId).verse);
  const verses = await readPassage(createBundledBible(generatedContent, "WEB"), reference);
  const passage = verses.map((entry) => `[${entry.verse}] ${entry.lines.join("\n    ")}`).join(" ");
  sendJson(response, 200, {
    query,
    canonical: formatReference(reference, "en"),
    parsed: [[startId, endId]],
    passages: [`  ${passage}\n\n`],
  });
}

async function serveFreeUseApi(response: ServerResponse, pathname: string): Promise<void> {
  const samples = createSampleTranslations();
  if (pathname === "/api/available_translations.json")
    return sendJson(response, 200, {
      translations: await Promise.all(samples.map(createTranslationJson)),
    });
  const [, translationId, resource = ""] = /^\/api\/(\w+)\/(.+)\.json$/.exec(pathname) ?? [];
  const sample = samples.find(({ id, fault }) => id === translationId && fault !== "html-page");
  const body = sample && (await createResourceJson(sample, resource));
  if (!body) {
    response
      .writeHead(200, { "Content-Type": "text/html" })
      .end("<!doctype html><title>Not found</title>");
  } else if (sample.fault === "dropped-connection" && resource === "complete") {
    const json = JSON.stringify(body);
    response.writeHead(200, { "Content-Type": "application/json" });
    response.write(json.slice(0, json.length / 2), () =>
      setTimeout(() => response.destroy(), DROP_DELAY_MS),
    );
  } else {
    sendJson(response, 200, body);
  }
}

/** A stand-in for the Free Use Bible API and the ESV API, built from their documented shapes. */
export function createBibleApiServer(): Server {
  return createServer((request, response) => {
    response
      .setHeader("Access-Control-Allow-Origin", "*")
      .setHeader("Access-Control-Allow-Headers", "Authorization");
    if (request.method === "OPTIONS") return void response.writeHead(204).end();
    const { pathname, searchParams } = new URL(`http://127.0.0.1${request.url}`);
    const serving =
      pathname === "/v3/passage/text/"
        ? serveEsvPassage(request, response, searchParams.get("q") ?? "")
        : serveFreeUseApi(response, pathname);
    serving.catch((error: unknown) => sendJson(response, 500, { detail: String(error) }));
  });
}
