export { shareSetFile } from "./run-export";
