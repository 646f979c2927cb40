import {
  CLOUD_TIMEOUT_MS,
  type ProxyRequest,
  type ProxyResponse,
} from "@worship/core/assistant/models/cloud-contract";
import type { FallbackReason } from "@worship/core/assistant/reply";
import {
  connectFunctionsEmulator,
  type FunctionsError,
  getFunctions,
  httpsCallable,
} from "firebase/functions";
import { getFirebaseApp } from "../cloud/firebase-app";
import type { FirebaseSettings } from "../cloud/firebase-settings";

const REASONS_BY_CODE: Partial<Record<string, FallbackReason>> = {
  "functions/permission-denied": "key",
  // The app bounds every other field, so only a mistyped key is invalid.
  "functions/invalid-argument": "key",
  "functions/resource-exhausted": "limit",
  "functions/aborted": "refusal",
  "functions/deadline-exceeded": "timeout",
};

/** Calls the function without signing in. */
export function callAssistantProxy(
  settings: FirebaseSettings,
  request: ProxyRequest,
): Promise<ProxyResponse | FallbackReason> {
  const functions = getFunctions(getFirebaseApp(settings));
  const { emulators } = settings;
  if (emulators) connectFunctionsEmulator(functions, emulators.host, emulators.functionsPort);
  const callProxy = httpsCallable<ProxyRequest, ProxyResponse>(functions, "assistantProxy", {
    timeout: CLOUD_TIMEOUT_MS,
  });
  return callProxy(request).then(
    ({ data }) => data,
    ({ code }: FunctionsError) => REASONS_BY_CODE[code] ?? "connection",
  );
}
