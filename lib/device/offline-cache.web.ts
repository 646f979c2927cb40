const SERVICE_WORKER_URL = "/service-worker.js";

async function registerServiceWorker(): Promise<void> {
  // Only an export has the file; Metro's server answers every unknown path with the HTML page.
  const response = await fetch(SERVICE_WORKER_URL, { method: "HEAD" });
  if (response.headers.get("content-type")?.includes("javascript"))
    await navigator.serviceWorker.register(SERVICE_WORKER_URL);
}

/** Caches the whole app for offline use. A failure is retried at the next launch. */
export function installOfflineCache(): void {
  registerServiceWorker().catch(() => undefined);
}
