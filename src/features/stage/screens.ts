// Both routes load this one module on demand, which keeps the drivers out of the first JavaScript load.
export { CueListScreen } from "./cues/CueListScreen";
export { StageScreen } from "./StageScreen";
