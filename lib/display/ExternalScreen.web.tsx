import type { ReactNode } from "react";
import type { ExternalScreenProps } from "./external-screen-props";

/** A page cannot draw on another display. It opens a second window instead. */
export function ExternalScreen(_props: ExternalScreenProps): ReactNode {
  return null;
}
