export { goToNextItem, goToPreviousItem } from "./session-commands";
export { hasAudienceDisplay } from "./has-audience-display";
export { showItemSlide } from "./show-item-slide";
export { type RunningItem, useRunningPerformance } from "./use-running-performance";
