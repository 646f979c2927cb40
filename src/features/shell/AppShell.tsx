import { i18n } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { I18nProvider } from "@lingui/react";
import { QueryClientProvider } from "@tanstack/react-query";
import { THEMES } from "@worship/tokens";
import { DarkTheme, DefaultTheme, Slot, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { installOfflineCache } from "@/lib/device/offline-cache";
import { useSettings } from "@/lib/settings/use-settings";
import { queryClient } from "@/lib/storage/use-database";
import { subscribeToWriteFailures } from "@/lib/storage/write-failures";
import { showToast } from "@/src/components/overlays/toast";
import { ToastHost } from "@/src/components/overlays/ToastHost";
import { ThemeContext } from "@/src/components/theme/use-theme";
import { useIsLaunchReady } from "./use-is-launch-ready";

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: THEMES.light.page } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: THEMES.dark.page } },
};

function showWriteFailure(): void {
  showToast(
    i18n._(msg`That was not saved. Check that this device has free space, then try again.`),
  );
}

/** The root layout. It does not open the database, so that a second window can use it. */
export function AppShell(): ReactNode {
  const isReady = useIsLaunchReady();
  const themePreference = useSettings((settings) => settings.theme);
  const systemThemeName = useColorScheme() === "dark" ? "dark" : "light";
  const themeName = themePreference === "system" ? systemThemeName : themePreference;

  useEffect(() => subscribeToWriteFailures(showWriteFailure), []);
  useEffect(installOfflineCache, []);
  useEffect(() => void setBackgroundColorAsync(THEMES[themeName].page), [themeName]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <I18nProvider i18n={i18n}>
          <QueryClientProvider client={queryClient}>
            <ThemeContext value={themeName}>
              <ThemeProvider value={NAVIGATION_THEMES[themeName]}>
                <StatusBar style={themeName === "light" ? "dark" : "light"} />
                <Slot />
                <ToastHost />
              </ThemeProvider>
            </ThemeContext>
          </QueryClientProvider>
        </I18nProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
