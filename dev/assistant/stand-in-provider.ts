import { once } from "node:events";
import { createServer, type IncomingMessage, type Server } from "node:http";
import { json } from "node:stream/consumers";
import { PROVIDER_PORT, TEST_KEYS } from "./provider-settings";

interface Completion {
  readonly text: string;
  readonly urls: readonly string[];
  readonly isRefusal: boolean;
}

export const STAND_IN_TEXT = "The stand-in provider answered. See John 3:16.";
export const STAND_IN_SOURCE = "https://example.org/hymn-history";
const MISQUOTED_TEXT = `Jesus said, "God helps those who tune their guitars" (John 3:16). Also "Blessed are the drummers who keep time" (Hezekiah 4:2).`;
const CITED_URLS = [STAND_IN_SOURCE, STAND_IN_SOURCE, "ftp://example.org/hymns"];

/** Response bodies in the shapes of each provider's SDK types. */
const RESPONSE_BUILDERS: Partial<Record<string, (completion: Completion) => object>> = {
  openai: ({ text, urls, isRefusal }) => ({
    id: "resp_1",
    created_at: 0,
    model: "stand-in",
    incomplete_details: isRefusal ? { reason: "content_filter" } : null,
    output: [
      {
        type: "message",
        id: "msg_1",
        role: "assistant",
        content: [
          {
            type: "output_text",
            text,
            annotations: urls.map((url) => ({
              type: "url_citation",
              url,
              title: "Source",
              start_index: 0,
              end_index: 1,
            })),
          },
        ],
      },
    ],
    usage: { input_tokens: 1, output_tokens: 1 },
  }),
  anthropic: ({ text, urls, isRefusal }) => ({
    type: "message",
    id: "msg_1",
    model: "stand-in",
    content: [
      {
        type: "text",
        text,
        citations: urls.map((url) => ({
          type: "web_search_result_location",
          url,
          title: "Source",
          cited_text: "",
          encrypted_index: "",
        })),
      },
    ],
    stop_reason: isRefusal ? "refusal" : "end_turn",
    usage: { input_tokens: 1, output_tokens: 1 },
  }),
  gemini: ({ text, isRefusal }) => ({
    candidates: [
      {
        content: { role: "model", parts: [{ text }] },
        finishReason: isRefusal ? "SAFETY" : "STOP",
      },
    ],
  }),
};

function createErrorResponse(status: number, type: string): [number, object] {
  return [status, { type: "error", error: { type, status: type, code: status, message: type } }];
}

/** Returns the status and body, or null to leave the request unanswered. */
async function createResponse(request: IncomingMessage): Promise<[number, object] | null> {
  const { headers, url = "" } = request;
  const provider = url.split("/")[1] ?? "";
  const buildResponse = RESPONSE_BUILDERS[provider];
  const body = (await json(request).catch(() => null)) as {
    tools?: unknown[];
    store?: boolean;
  } | null;
  const key = String(
    headers["x-api-key"] ??
      headers["x-goog-api-key"] ??
      headers.authorization?.replace("Bearer ", ""),
  );
  // OpenAI stores a conversation unless `store` is false, so the stand-in insists on it.
  if (!buildResponse || !body || (provider === "openai" && body.store !== false))
    return createErrorResponse(422, "invalid_request_error");
  if (!Object.values(TEST_KEYS).includes(key))
    return provider === "gemini"
      ? createErrorResponse(400, "API_KEY_INVALID")
      : createErrorResponse(401, "authentication_error");
  if (key === TEST_KEYS.rateLimit) return createErrorResponse(429, "rate_limit_error");
  if (key === TEST_KEYS.hang) return null;
  const text = key === TEST_KEYS.misquotation ? MISQUOTED_TEXT : STAND_IN_TEXT;
  return [
    200,
    buildResponse({
      text,
      urls: body.tools?.length ? CITED_URLS : [],
      isRefusal: key === TEST_KEYS.refusal,
    }),
  ];
}

export async function startStandInProvider(): Promise<Server> {
  const server = createServer(async (request, response) => {
    const [status, body] = (await createResponse(request)) ?? [];
    if (status)
      response.writeHead(status, { "content-type": "application/json" }).end(JSON.stringify(body));
  });
  await once(server.listen(PROVIDER_PORT, "127.0.0.1"), "listening");
  return server;
}
