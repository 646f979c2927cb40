import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactNode, Ref } from "react";

/**
 * Every long list in the app. Its parent must have a bounded height. Scrolling dismisses the
 * keyboard, which would otherwise cover the last rows of a search.
 */
export function VirtualList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  return <FlashList keyboardDismissMode="on-drag" {...props} />;
}
