import { start } from "./start";
import { releaseServices } from "./services";

start(releaseServices);
