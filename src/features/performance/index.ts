export {
  goToItem,
  goToNextItem,
  goToPreviousItem,
  showPassage,
  startPerformance,
} from "./session-commands";
export { hasAudienceDisplay } from "./has-audience-display";
export { showItemSlide } from "./show-item-slide";
export {
  type RunningItem,
  type RunningPerformance,
  useRunningPerformance,
} from "./use-running-performance";
