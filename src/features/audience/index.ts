export {
  clearCueFrames,
  hasOwnOutput,
  playAudienceVideo,
  setAudienceBlack,
  setProgramFrame,
  showAudienceLyrics,
  showAudienceText,
  stopAudienceOutput,
  useAudienceFrame,
  useAudienceOutput,
} from "./audience-store";
export { AudienceControls, openAudienceWindow } from "./AudienceControls";
export { AudienceView } from "./AudienceView";
export { OperatorBar } from "./OperatorBar";
