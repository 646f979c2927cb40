import { BREAKPOINTS } from "@worship/tokens";
import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions } from "react-native";
import type { ChoiceProps } from "@/src/components/controls/choice";
import { ChoiceChips } from "@/src/components/controls/ChoiceChips";

interface ChipStripProps<Value> extends ChoiceProps<Value> {
  /** Keeps one row at any window width, for a list pane. */
  readonly isNarrow?: boolean;
}

/** Choice chips that scroll in one row on a phone, and wrap on a wider screen. */
export function ChipStrip<Value>({ isNarrow, ...props }: ChipStripProps<Value>): ReactNode {
  const { width } = useWindowDimensions();
  if (!isNarrow && width >= BREAKPOINTS.tablet) return <ChoiceChips {...props} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <ChoiceChips {...props} />
    </ScrollView>
  );
}
