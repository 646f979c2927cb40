import type { Arrangement } from "@worship/core/chart/arrange-chart";
import type { Song } from "@worship/core/songs/song";
import { type ComponentType, createContext, type ReactNode, use } from "react";
import type { ServicePlan } from "@/lib/sets/service-plan";
import { ContributionBoundary } from "./ContributionBoundary";

/** The places where one feature adds to another's screen, and the props that each passes. */
export interface SlotProps {
  /** Mounted once above the navigator: sheets and background work. */
  appOverlay: object;
  /** A round button in the room reserved for it at the end of the tab bar, rail or app bar. */
  bubble: object;
  /** Buttons of the empty library. */
  libraryEmptyActions: object;
  /** Rows of the library's Add menu. */
  libraryMenu: { closeMenu: () => void };
  /** Rows of a song's menu. */
  songMenu: { song: Song; arrangement: Arrangement; closeMenu: () => void };
  /** Sections below a song's chart. */
  songFooter: { song: Song; arrangement: Arrangement };
  /** Content above the list of setlists. */
  setlistsHeader: object;
  /** Rows of a service's menu. */
  setlistMenu: { plan: ServicePlan; closeMenu: () => void };
  /** Buttons beside "Add song" in the service editor. */
  setlistAddActions: { plan: ServicePlan };
  /** Sections below a service's items. */
  setlistFooter: { plan: ServicePlan };
  /** Rows of the menu of selected verses. `reference` is written like `"JHN 3:16-18"`. */
  passageMenu: { reference: string; translationId: string; closeMenu: () => void };
  /** Cards after a chapter's last verse. `book` is a USFM code such as `"JHN"`. */
  chapterFooter: { book: string; chapter: number };
  /** Sections of the Settings screen. */
  settings: object;
}

type SlotComponents = { readonly [Name in keyof SlotProps]?: ComponentType<SlotProps[Name]> };

/** The `slots` export of `src/features/<name>/slots.ts`. A lower `order` renders first. */
export type FeatureSlots = SlotComponents & { readonly order: number };

export const SlotsContext = createContext<readonly SlotComponents[]>([]);

/** Renders what every feature contributes to the slot `name`. */
export function FeatureSlot<Name extends keyof SlotProps>({
  name,
  props,
}: {
  name: Name;
  props: SlotProps[Name];
}): ReactNode {
  return use(SlotsContext).map((slots, index) => {
    const Component: ComponentType<SlotProps[Name]> | undefined = slots[name];
    return Component ? (
      <ContributionBoundary key={index}>
        <Component {...props} />
      </ContributionBoundary>
    ) : null;
  });
}
