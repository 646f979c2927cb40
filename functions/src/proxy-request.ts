import { HttpsError } from "firebase-functions/v2/https";
import { z } from "zod";
import {
  CLOUD_LIMITS,
  CLOUD_PROVIDERS,
  MODEL_ID_PATTERN,
  PROVIDER_INFO,
  type ProxyRequest,
} from "./contract";

const messageSchema = z.strictObject({
  role: z.enum(["system", "user", "assistant"]),
  content: z.string().min(1).max(CLOUD_LIMITS.messageLength),
});

const requestSchema = z
  .strictObject({
    messages: z
      .array(messageSchema)
      .max(CLOUD_LIMITS.messageCount)
      .refine((messages) => messages.at(-1)?.role === "user"),
    webResearch: z.boolean(),
    provider: z.enum(CLOUD_PROVIDERS),
    apiKey: z.string().regex(/^[!-~]{1,400}$/),
    model: z.string().regex(MODEL_ID_PATTERN).optional(),
  })
  .refine(({ webResearch, provider }) => !webResearch || PROVIDER_INFO[provider].hasWebResearch, {
    path: ["webResearch"],
  });

/** The error names the invalid fields and never their values, which may hold a key or a message. */
export function parseProxyRequest(data: unknown): ProxyRequest {
  const result = requestSchema.safeParse(data);
  if (result.success) return result.data;
  const fieldNames = new Set(result.error.issues.map(({ path }) => String(path[0] ?? "data")));
  throw new HttpsError("invalid-argument", `Invalid fields: ${[...fieldNames].join(", ")}`);
}
