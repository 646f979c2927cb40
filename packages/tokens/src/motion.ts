export const DURATIONS_MS = {
  enter: 200,
  sheet: 280,
  skeletonPulse: 700,
} as const;

/** Cubic Bézier control points for elements that enter the screen. */
export const ENTER_EASING = [0.05, 0.7, 0.1, 1] as const;

export const PRESSED_SCALES = { button: 0.97, icon: 0.9 } as const;
export const DISABLED_OPACITY = 0.38;
