import { APICallError, generateText } from "ai";
import { logger } from "firebase-functions";
import { type FunctionsErrorCode, HttpsError } from "firebase-functions/v2/https";
import {
  CLOUD_LIMITS,
  CLOUD_TIMEOUT_MS,
  isWebUrl,
  type ProxyRequest,
  type ProxyResponse,
} from "./contract";
import { createModel } from "./providers";

/** Shorter than the app's timeout, so that the provider's request ends first. */
const PROVIDER_TIMEOUT_MS = CLOUD_TIMEOUT_MS - 2000;
const MAX_OUTPUT_TOKENS = 3000;

function getErrorCode(error: unknown): FunctionsErrorCode {
  if (error instanceof Error && ["TimeoutError", "AbortError"].includes(error.name))
    return "deadline-exceeded";
  if (!APICallError.isInstance(error)) return "unavailable";
  if (error.statusCode === 429) return "resource-exhausted";
  // Gemini reports a bad key as 400, and every provider an unknown model as 400 or 404.
  return [400, 401, 403, 404].includes(error.statusCode ?? 0) ? "permission-denied" : "unavailable";
}

export async function askProvider(request: ProxyRequest): Promise<ProxyResponse> {
  const { messages, provider, webResearch } = request;
  const { model, searchTools } = createModel(request);
  const result = await generateText({
    model,
    system:
      messages.flatMap(({ role, content }) => (role === "system" ? content : [])).join("\n") ||
      undefined,
    messages: messages.filter(({ role }) => role !== "system"),
    tools: webResearch ? searchTools : undefined,
    maxOutputTokens: MAX_OUTPUT_TOKENS,
    maxRetries: 0,
    timeout: PROVIDER_TIMEOUT_MS,
    providerOptions: { openai: { store: false } },
  }).catch((error: unknown) => {
    // The error object holds the conversation, so it is neither logged nor returned.
    const code = getErrorCode(error);
    logger.warn("Provider request failed", { provider, code });
    throw new HttpsError(code, `The ${provider} request failed: ${code}`);
  });

  const text = result.text.trim();
  if (result.finishReason === "content-filter" || result.rawFinishReason === "pause_turn" || !text)
    throw new HttpsError("aborted", `The ${provider} response was a refusal or incomplete`);
  const urls = result.sources.flatMap((source) => (source.sourceType === "url" ? source.url : []));
  return {
    text: text.slice(0, CLOUD_LIMITS.messageLength),
    sources: [...new Set(urls.filter(isWebUrl))].slice(0, CLOUD_LIMITS.sourceCount),
  };
}
