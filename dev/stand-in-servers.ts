import path from "node:path";
import { listModules } from "@/scripts/list-modules";

/** The exports of `dev/servers/<name>.ts`. A server listens on loopback until the process exits. */
interface StandInServerModule {
  /** Resolves with one line per address to print. */
  readonly startServer: () => Promise<string[]>;
}

export async function startStandInServers(): Promise<void> {
  for (const { load } of listModules<StandInServerModule>(path.join(__dirname, "servers"))) {
    const { startServer } = await load();
    console.log((await startServer()).join("\n"));
  }
}
