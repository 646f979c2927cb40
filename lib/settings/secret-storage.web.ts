import type { SecretName } from "./secret-names";

/** A browser has no secure storage, so secrets last only until the page closes. */
const secrets = new Map<SecretName, string | null>();

export async function readSecret(name: SecretName): Promise<string | null> {
  return secrets.get(name) ?? null;
}

export async function writeSecret(name: SecretName, value: string | null): Promise<void> {
  secrets.set(name, value);
}
