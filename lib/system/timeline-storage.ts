import AsyncStorage from "@react-native-async-storage/async-storage";
import type { TimelineEntry, WidgetName } from "@worship/core/system/widget-timeline";

interface StoredTimeline {
  /** Identifies the inputs that `entries` were built from. */
  readonly cacheKey?: string;
  readonly entries: readonly TimelineEntry[];
}

const KEY_PREFIX = "widgets/";

export async function readTimeline(name: WidgetName): Promise<StoredTimeline | null> {
  return JSON.parse((await AsyncStorage.getItem(KEY_PREFIX + name)) ?? "null");
}

export function saveTimeline(name: WidgetName, timeline: StoredTimeline): Promise<void> {
  return AsyncStorage.setItem(KEY_PREFIX + name, JSON.stringify(timeline));
}
