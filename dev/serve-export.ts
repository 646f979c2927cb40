import { startStandInServers } from "./stand-in-servers";
import { startExportServer } from "./testing/export-server";

void startStandInServers().then(startExportServer);
