import { onCall } from "firebase-functions/v2/https";
import { askProvider } from "./ask-provider";
import { parseProxyRequest } from "./proxy-request";

/** Relays one conversation to the caller's provider with the caller's key. It stores nothing. */
export const assistantProxy = onCall(
  { maxInstances: 10, timeoutSeconds: 30, memory: "256MiB" },
  ({ data }) => askProvider(parseProxyRequest(data)),
);
