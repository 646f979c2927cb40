import { useQuery } from "@tanstack/react-query";
import { queryClient } from "../storage/use-database";
import type { SecretName } from "./secret-names";
import { readSecret, writeSecret } from "./secret-storage";

/** Returns the secret, or null while it loads and when there is none. */
export function useSecret(name: SecretName): string | null {
  return useQuery({ queryKey: ["secret", name], queryFn: () => readSecret(name) }).data ?? null;
}

/** Stores the secret and updates every useSecret. A null `value` deletes it. */
export async function saveSecret(name: SecretName, value: string | null): Promise<void> {
  await writeSecret(name, value);
  queryClient.setQueryData(["secret", name], value);
}
