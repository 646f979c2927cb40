import * as SecureStore from "expo-secure-store";
import type { SecretName } from "./secret-names";

const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export function readSecret(name: SecretName): Promise<string | null> {
  return SecureStore.getItemAsync(name, OPTIONS);
}

/** A null `value` deletes the secret. */
export function writeSecret(name: SecretName, value: string | null): Promise<void> {
  return value === null
    ? SecureStore.deleteItemAsync(name, OPTIONS)
    : SecureStore.setItemAsync(name, value, OPTIONS);
}
