import * as v from "valibot";
import { BibleServiceError } from "./service-error";

interface FetchOptions {
  readonly headers?: Record<string, string>;
  readonly signal?: AbortSignal;
  /** Receives each decoded part of the body as it arrives. */
  readonly onText?: (text: string) => void;
}

/** A request is abandoned when no byte arrives for this long. */
const IDLE_TIMEOUT_MS = 12_000;
const MAX_RESPONSE_BYTES = 64 * 1024 * 1024;

async function readBody(response: Response, onText: (text: string) => void): Promise<string> {
  const reader = response.body?.getReader();
  if (!reader) return "";
  const decoder = new TextDecoder();
  const parts: string[] = [];
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.length;
    if (byteCount > MAX_RESPONSE_BYTES)
      throw new BibleServiceError("bad-response", `Response exceeds ${MAX_RESPONSE_BYTES} bytes`);
    const text = decoder.decode(chunk.value, { stream: true });
    parts.push(text);
    onText(text);
  }
  return parts.join("");
}

function assertSuccessStatus({ ok, status }: Response, isAuthorized: boolean): void {
  const message = `Request returned status ${status}`;
  if (isAuthorized && (status === 401 || status === 403))
    throw new BibleServiceError("refused-key", message);
  if (status === 429) throw new BibleServiceError("throttled", message);
  if (!ok) throw new BibleServiceError("bad-response", message);
}

/** Rejects only with BibleServiceError. */
export async function fetchJson(
  url: string,
  { headers, signal, onText }: FetchOptions = {},
): Promise<unknown> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  signal?.addEventListener("abort", abortRequest);
  let idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
  try {
    const response = await fetch(url, { headers, signal: controller.signal });
    assertSuccessStatus(response, headers?.Authorization !== undefined);
    const body = await readBody(response, (text) => {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
      onText?.(text);
    });
    return JSON.parse(body);
  } catch (error) {
    abortRequest();
    if (error instanceof BibleServiceError) throw error;
    throw new BibleServiceError(
      error instanceof SyntaxError ? "bad-response" : "offline",
      `GET ${url} failed: ${String(error)}`,
    );
  } finally {
    clearTimeout(idleTimer);
    signal?.removeEventListener("abort", abortRequest);
  }
}

export function parseResponse<Output>(
  schema: v.GenericSchema<unknown, Output>,
  json: unknown,
): Output {
  const result = v.safeParse(schema, json, { abortEarly: true });
  if (!result.success) throw new BibleServiceError("bad-response", v.summarize(result.issues));
  return result.output;
}
