import { useLingui } from "@lingui/react/macro";
import type { AudienceFrame } from "@worship/core/slides/audience-frame";
import { Redirect } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { Pressable, StyleSheet } from "react-native";
import { useScreenAwake } from "@/lib/device/use-screen-awake";
import { secondWindow } from "@/lib/display/second-window";
import { AudienceView } from "./AudienceView";

/** The browser's second window. It holds the last frame if the first window closes. */
export function AudienceWindowScreen(): ReactNode {
  const { t } = useLingui();
  const [frame, setFrame] = useState<AudienceFrame | null>(null);
  useScreenAwake();
  useEffect(() => secondWindow?.subscribeToFrames(setFrame), []);
  if (!secondWindow) return <Redirect href="/" />;
  return (
    <>
      <AudienceView frame={frame} />
      <Pressable
        role="button"
        aria-label={t`Fill the screen`}
        onPress={secondWindow.enterFullScreen}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}
