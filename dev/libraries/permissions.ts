import type { PermissionResponse } from "expo";
import { createStandIn } from "./stand-in";

export const GRANTED = createStandIn<PermissionResponse>({ granted: true, status: "granted" });
export const DENIED = createStandIn<PermissionResponse>({ granted: false, status: "denied" });
