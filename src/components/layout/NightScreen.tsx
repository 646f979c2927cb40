import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useScreenAwake } from "@/lib/device/use-screen-awake";
import { ThemeContext } from "../theme/use-theme";
import { HasAppBarBubbleContext } from "./app-bar-bubble-context";
import { Screen } from "./Screen";

/** A full-screen page in the night theme that keeps the display on. */
export function NightScreen({ children }: { children: ReactNode }): ReactNode {
  useScreenAwake();
  return (
    <ThemeContext value="night">
      <StatusBar hidden style="light" />
      <HasAppBarBubbleContext value={false}>
        <Screen>{children}</Screen>
      </HasAppBarBubbleContext>
    </ThemeContext>
  );
}
