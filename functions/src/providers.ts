import { createAnthropic } from "@ai-sdk/anthropic";
import { createGoogleGenerativeAI } from "@ai-sdk/google";
import { createOpenAI } from "@ai-sdk/openai";
import type { LanguageModel, ToolSet } from "ai";
import { type CloudProvider, PROVIDER_INFO, type ProxyRequest } from "./contract";

const MAX_SEARCH_COUNT = 3;

/** Only the deployment's environment can change an address. */
const BASE_URLS: Record<CloudProvider, string> = {
  openai: process.env.ASSISTANT_OPENAI_URL ?? "https://api.openai.com/v1",
  anthropic: process.env.ASSISTANT_ANTHROPIC_URL ?? "https://api.anthropic.com/v1",
  gemini: process.env.ASSISTANT_GEMINI_URL ?? "https://generativelanguage.googleapis.com/v1beta",
};

/** Builds a client per request, so that no key outlives its call. */
export function createModel(request: ProxyRequest): {
  model: LanguageModel;
  searchTools?: ToolSet;
} {
  const { provider, apiKey, model: modelId = PROVIDER_INFO[provider].models[0] } = request;
  const settings = { apiKey, baseURL: BASE_URLS[provider] };
  switch (provider) {
    case "openai": {
      const openai = createOpenAI(settings);
      return { model: openai(modelId), searchTools: { web_search: openai.tools.webSearch({}) } };
    }
    case "anthropic": {
      const anthropic = createAnthropic(settings);
      const webSearch = anthropic.tools.webSearch_20250305({ maxUses: MAX_SEARCH_COUNT });
      return { model: anthropic(modelId), searchTools: { web_search: webSearch } };
    }
    case "gemini":
      return { model: createGoogleGenerativeAI(settings)(modelId) };
  }
}
