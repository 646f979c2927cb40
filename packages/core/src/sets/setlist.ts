export interface Setlist {
  readonly id: string;
  readonly name: string;
  /** A local calendar date, `yyyy-MM-dd`. */
  readonly serviceDate: string | null;
  /** A local time of day, `HH:mm`. */
  readonly startTime: string | null;
  readonly notes: string;
  readonly createdAt: string;
}

export type SetItemType = "song" | "verse" | "segment";

export interface SetItemFields {
  readonly type: SetItemType;
  readonly songId: string | null;
  /** A reference such as `"JHN 3:16-18"`. */
  readonly verseRef: string | null;
  /** The translation of a verse item. Null means each device's default. */
  readonly translationId: string | null;
  /** For a song item, the song's current title. */
  readonly label: string;
  readonly durationSec: number;
  /** True until the user or the chart states the duration. */
  readonly isDurationEstimated: boolean;
  readonly keyOverride: string | null;
  readonly notes: string;
  readonly servingPeople: readonly string[];
}

export interface SetItem extends SetItemFields {
  readonly id: string;
  readonly setlistId: string;
  readonly position: number;
}

/** Returns item fields with every optional value empty. */
export function createSetItemFields(
  fields: Pick<SetItemFields, "type" | "label" | "durationSec"> & Partial<SetItemFields>,
): SetItemFields {
  return {
    songId: null,
    verseRef: null,
    translationId: null,
    isDurationEstimated: false,
    keyOverride: null,
    notes: "",
    servingPeople: [],
    ...fields,
  };
}
