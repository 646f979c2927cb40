import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { HasAppBarBubbleContext } from "@/src/components/layout/app-bar-bubble-context";
import { useIsWide } from "@/src/components/layout/use-is-wide";
import { TabBar } from "./TabBar";

export function TabsLayout(): ReactNode {
  const isWide = useIsWide();
  return (
    <HasAppBarBubbleContext value={false}>
      <Tabs
        screenOptions={{ headerShown: false, tabBarPosition: isWide ? "left" : "bottom" }}
        tabBar={(props) => <TabBar {...props} isRail={isWide} />}
      />
    </HasAppBarBubbleContext>
  );
}
