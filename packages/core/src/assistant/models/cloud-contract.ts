// The interface of the `assistantProxy` function, shared by the app and the function.

export const CLOUD_PROVIDERS = ["openai", "anthropic", "gemini"] as const;
export type CloudProvider = (typeof CLOUD_PROVIDERS)[number];

interface ProviderInfo {
  readonly name: string;
  /** The first is the default. */
  readonly models: readonly [string, ...string[]];
  readonly hasWebResearch: boolean;
}

export const PROVIDER_INFO: Record<CloudProvider, ProviderInfo> = {
  openai: {
    name: "OpenAI",
    models: ["gpt-6-luna", "gpt-6.1-terra", "gpt-6.2-sol"],
    hasWebResearch: true,
  },
  anthropic: {
    name: "Anthropic",
    models: ["claude-haiku-5-5", "claude-sonnet-5-6", "claude-opus-5-6"],
    hasWebResearch: true,
  },
  // Google requires grounded answers to show its Search Suggestions as HTML, which needs a web view.
  gemini: {
    name: "Gemini",
    models: ["gemini-flash-latest", "gemini-3.8-flash"],
    hasWebResearch: false,
  },
};

export const CLOUD_LIMITS = { messageCount: 16, messageLength: 16_000, sourceCount: 12 } as const;
export const CLOUD_TIMEOUT_MS = 20_000;

/** Gemini puts the model id in a URL path, so it may hold no slash or query. */
export const MODEL_ID_PATTERN = /^[a-z0-9][\w.:-]{0,99}$/i;

export interface ModelMessage {
  readonly role: "system" | "user" | "assistant";
  readonly content: string;
}

export interface ProxyRequest {
  readonly messages: readonly ModelMessage[];
  readonly webResearch: boolean;
  readonly provider: CloudProvider;
  readonly apiKey: string;
  readonly model?: string;
}

export interface ProxyResponse {
  readonly text: string;
  readonly sources: readonly string[];
}

export function isWebUrl(url: string): boolean {
  return /^https?:\/\/[^\s/@]+(?:[/?#]\S*)?$/i.test(url);
}
