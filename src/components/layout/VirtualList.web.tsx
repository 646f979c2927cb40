import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useIsFocused } from "expo-router";
import { type ReactNode, type Ref, useImperativeHandle, useRef } from "react";

/**
 * A browser hides a covered screen with `display: none`. FlashList then measures every row as zero
 * high and mounts all of them, so the list is unmounted while covered and scrolled back afterwards.
 */
export function VirtualList<Item>({
  ref,
  onScroll,
  onLoad,
  ...props
}: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactNode {
  const isFocused = useIsFocused();
  const listRef = useRef<FlashListRef<Item>>(null);
  const scrollOffset = useRef(0);
  useImperativeHandle(ref, () => listRef.current!);
  if (!isFocused) return null;
  return (
    <FlashList
      {...props}
      ref={listRef}
      onScroll={(event) => {
        if (event.nativeEvent.layoutMeasurement.height > 0)
          scrollOffset.current = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      onLoad={(info) => {
        if (scrollOffset.current > 0)
          listRef.current?.scrollToOffset({ offset: scrollOffset.current, animated: false });
        onLoad?.(info);
      }}
    />
  );
}
