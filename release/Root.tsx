import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";
import { type Services, ServicesContext } from "@/lib/services/services";
import { type FeatureSlots, SlotsContext } from "@/src/components/slots/FeatureSlot";

const routeModules = require.context(
  "../app",
  true,
  /^\.\/(?!.*\+(api|html|middleware)\.).*\.tsx?$/,
);
const slotModules = require.context("../src/features", true, /^\.\/[\w-]+\/slots\.ts$/);

const featureSlots = slotModules
  .keys()
  .map((path) => slotModules<{ slots: FeatureSlots }>(path).slots)
  .sort((left, right) => left.order - right.order);

export function Root({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <SlotsContext value={featureSlots}>
        <ExpoRoot context={routeModules} />
      </SlotsContext>
    </ServicesContext>
  );
}
