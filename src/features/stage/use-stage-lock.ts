import { create } from "zustand";

/** While true, nothing is sent to a mixer or camera and Go is disabled. It is never stored. */
export const useStageLock = create<boolean>(() => true);
