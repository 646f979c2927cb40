import { Component, type ReactNode, useEffect } from "react";
import { subscribeToIncomingFiles } from "@/lib/system/incoming-files";
import { PhoneIntegrations } from "./PhoneIntegrations";

/** Unmounts `children` when they throw, so that a widget or watch fault cannot end a service. */
class IntegrationBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  render(): ReactNode {
    return this.state.hasFailed ? null : this.props.children;
  }
}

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
    <IntegrationBoundary>
      <PhoneIntegrations />
    </IntegrationBoundary>
  );
}
