import "@expo/metro-runtime";
import "@/lib/i18n/plural-rules-polyfill";
import { registerRootComponent } from "expo";
import type { Services } from "@/lib/services/services";
import { homeWidgets } from "@/lib/system/home-widgets";
import { followUiLanguage } from "./catalogs/follow-ui-language";
import { Root } from "./Root";

/** Starts the app with the `services` that an entry point hands in. */
export function start(services: Services): void {
  void followUiLanguage();
  homeWidgets?.registerUpdateTask?.();
  registerRootComponent(() => <Root services={services} />);
}
