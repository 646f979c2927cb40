import { PROVIDER_PORT, TEST_KEYS } from "../assistant/provider-settings";
import { startStandInProvider } from "../assistant/stand-in-provider";

export async function startServer(): Promise<string[]> {
  await startStandInProvider();
  return [`Stand-in AI provider: 127.0.0.1:${PROVIDER_PORT} (provider key "${TEST_KEYS.success}")`];
}
