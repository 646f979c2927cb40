/** All values are in density-independent pixels. */
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export const RADII = { field: 4, chip: 8, row: 12, card: 16, sheet: 28, pill: 999 } as const;
export const SIZES = { icon: 24, touchTarget: 48, row: 56, appBar: 64 } as const;
export const MAX_WIDTHS = { dialog: 400, sheet: 480, form: 540, content: 680 } as const;

/** From `tablet`, sheets become cards. From `wide`, a list sits beside its detail. */
export const BREAKPOINTS = { tablet: 600, wide: 900 } as const;

export const SHADOWS = {
  card: "0 1px 3px rgba(44, 36, 22, 0.14)",
  toolbar: "0 3px 8px rgba(44, 36, 22, 0.2)",
  dialog: "0 4px 16px rgba(0, 0, 0, 0.18)",
} as const;
