/** A phone has every asset installed with the app, so it needs no cache. */
export function installOfflineCache(): void {}
