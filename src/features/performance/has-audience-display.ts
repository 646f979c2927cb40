import { hasOwnOutput } from "@/src/features/audience";
import { useHostStatus } from "@/src/features/band";

/** Returns whether any screen is set up to show the audience output. */
export function hasAudienceDisplay(): boolean {
  return hasOwnOutput() || useHostStatus.getState().members.some(({ role }) => role === "display");
}
