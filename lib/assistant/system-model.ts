import type { SystemModel } from "@worship/core/assistant/create-reply";

/** Android has no system language model that works without ML Kit. */
export const askSystemModel: SystemModel = async () => null;
