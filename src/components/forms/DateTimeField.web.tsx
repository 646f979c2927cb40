import { SIZES, SPACING, TEXT_VARIANTS } from "@worship/tokens";
import { type CSSProperties, type ReactNode, use } from "react";
import { getFontFamily } from "../text/text-style";
import { ThemeContext, useColors } from "../theme/use-theme";
import type { DateTimeFieldProps } from "./date-time-field-props";
import { FieldFrame } from "./FieldFrame";

/** Limits the year to four digits. */
const MAX_DATE = "9999-12-31";

/** The browser's own date or time input. */
export function DateTimeField({ label, mode, value, onChange }: DateTimeFieldProps): ReactNode {
  const style: CSSProperties = {
    flex: 1,
    minWidth: 0,
    height: SIZES.touchTarget,
    paddingInline: SPACING.md,
    border: "none",
    background: "none",
    color: useColors().text,
    colorScheme: use(ThemeContext) === "light" ? "light" : "dark",
    fontFamily: getFontFamily("sans", false),
    fontSize: TEXT_VARIANTS.body.fontSize,
  };
  return (
    <FieldFrame label={label}>
      <input
        type={mode}
        aria-label={label}
        value={value}
        max={mode === "date" ? MAX_DATE : undefined}
        style={style}
        onChange={(event) => onChange(event.target.value)}
      />
    </FieldFrame>
  );
}
