import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";
import { waitForSettings } from "@/lib/settings/create-settings-store";
import { FONT_ASSETS } from "@/src/components/text/font-assets";
import { ICON_FONT_ASSETS } from "@/src/components/text/Icon";

void SplashScreen.preventAutoHideAsync();

/** Loads fonts and settings behind the splash screen. A font that fails does not block the launch. */
export function useIsLaunchReady(): boolean {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  const [areSettingsLoaded, setAreSettingsLoaded] = useState(false);
  const isReady = (areFontsLoaded || fontError !== null) && areSettingsLoaded;

  useEffect(() => {
    void waitForSettings().then(() => setAreSettingsLoaded(true));
  }, []);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  return isReady;
}
