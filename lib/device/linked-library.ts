import { requireOptionalNativeModule } from "expo";
import { TurboModuleRegistry } from "react-native";

/**
 * Returns the result of `requireLibrary`, or null when the build lacks `nativeModuleName`. Use it
 * for a library that throws on import, which Metro reports as fatal even inside a try block.
 */
export function requireLinkedLibrary<Library>(
  nativeModuleName: string,
  requireLibrary: () => Library,
): Library | null {
  const nativeModule =
    TurboModuleRegistry.get(nativeModuleName) ?? requireOptionalNativeModule(nativeModuleName);
  return nativeModule ? requireLibrary() : null;
}
