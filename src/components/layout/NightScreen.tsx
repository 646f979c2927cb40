import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useScreenAwake } from "@/lib/device/use-screen-awake";
import { ThemeContext } from "../theme/use-theme";
import { Screen } from "./Screen";

/** A full-screen page in the night theme that keeps the display on. */
export function NightScreen({ children }: { children: ReactNode }): ReactNode {
  useScreenAwake();
  return (
    <ThemeContext value="night">
      <StatusBar hidden style="light" />
      <Screen>{children}</Screen>
    </ThemeContext>
  );
}
