/** Every long list in the app. Its parent must have a bounded height. */
export { FlashList as VirtualList } from "@shopify/flash-list";
