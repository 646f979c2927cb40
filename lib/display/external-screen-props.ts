import type { ReactNode } from "react";

export interface ExternalScreenProps {
  readonly onConnectionChange: (isConnected: boolean) => void;
  readonly children: ReactNode;
}
