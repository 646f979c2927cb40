import { type ReactNode, useEffect } from "react";
import { subscribeToIncomingFiles } from "@/lib/system/incoming-files";
import { DropIndicator } from "./DropIndicator";
import { PhoneIntegrations } from "./PhoneIntegrations";

/** Connects the app to the operating system, whichever screen is open. */
export function SystemRuntime(): ReactNode {
  useEffect(
    () =>
      subscribeToIncomingFiles(async (files) => {
        const { openIncomingFiles } = await import("./open-incoming-files");
        await openIncomingFiles(files);
      }),
    [],
  );
  return (
    <>
      <PhoneIntegrations />
      <DropIndicator />
    </>
  );
}
