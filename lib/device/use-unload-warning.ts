/** Only a browser can warn before the app is closed. */
export function useUnloadWarning(_isEnabled: boolean): void {}
