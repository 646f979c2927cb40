import { createStandIn } from "./stand-in";

/** The native modules that the build links, by name. */
export const linkedModules = new Map<string, unknown>();

export const expo = createStandIn<typeof import("expo")>({
  requireOptionalNativeModule: <Module>(name: string) =>
    (linkedModules.get(name) ?? null) as Module | null,
  requireNativeModule: <Module>(name: string) => {
    if (!linkedModules.has(name)) throw new Error(`Cannot find native module '${name}'`);
    return linkedModules.get(name) as Module;
  },
  reloadAppAsync: async () => {},
});
