export {
  hasOwnOutput,
  playAudienceVideo,
  setAudienceBlack,
  setProgramFrame,
  showAudienceLyrics,
  stopAudienceOutput,
  stopAudienceVideo,
  useAudienceFrame,
  useAudienceOutput,
} from "./audience-store";
export { AudienceControls, openAudienceWindow } from "./AudienceControls";
export { AudienceView } from "./AudienceView";
export { OperatorBar } from "./OperatorBar";
