export const PROVIDER_PORT = 8791;

const PROVIDER_URL = `http://127.0.0.1:${PROVIDER_PORT}`;

/** Points the emulated function at the stand-in for every provider. */
export const PROVIDER_ENVIRONMENT = {
  ASSISTANT_OPENAI_URL: `${PROVIDER_URL}/openai`,
  ASSISTANT_ANTHROPIC_URL: `${PROVIDER_URL}/anthropic`,
  ASSISTANT_GEMINI_URL: `${PROVIDER_URL}/gemini`,
};

/** The key selects the stand-in's behaviour. It rejects any other key. */
export const TEST_KEYS = {
  success: "test-key",
  rateLimit: "test-key-429",
  refusal: "test-key-refusal",
  hang: "test-key-hang",
  misquotation: "test-key-misquote",
};
