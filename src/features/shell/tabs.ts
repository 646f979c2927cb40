import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import type { IconName } from "@/src/components/text/Icon";

interface TabDefinition {
  /** The file name in `app/(main)/(tabs)`. */
  readonly routeName: string;
  readonly label: MessageDescriptor;
  readonly icon: IconName;
}

export const TABS: readonly TabDefinition[] = [
  { routeName: "index", label: msg`Library`, icon: "music-box-multiple-outline" },
  { routeName: "setlists", label: msg`Setlists`, icon: "playlist-music-outline" },
  { routeName: "bible", label: msg`Bible`, icon: "book-open-page-variant-outline" },
  { routeName: "learn", label: msg`Learn`, icon: "school-outline" },
  { routeName: "stage", label: msg`Stage`, icon: "tune-vertical" },
];
