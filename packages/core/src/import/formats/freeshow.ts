import { insertChords } from "../../chart/chord-line";
import { mapRecords } from "../import-errors";
import { getList, getText, getValue } from "../parsers/json";
import {
  formatHymnNumber,
  joinValues,
  type SongFormat,
  type SourceSection,
  type SourceSong,
} from "../song-format";

function readLine(line: unknown): string {
  const chords = getList(line, "chords")
    .map((chord) => ({
      text: getText(chord, "key"),
      column: Math.max(0, Number(getText(chord, "pos")) || 0),
    }))
    .sort((left, right) => left.column - right.column);
  return insertChords(
    getList(line, "text")
      .map((run) => getText(run, "value"))
      .join(""),
    chords,
  );
}

/** A slide with a group name starts a section, and its `children` continue it. */
function readSlideText(show: unknown, slideId: string): string {
  const childIds = getList(show, "slides", slideId, "children").map((id) => getText(id));
  return [slideId, ...childIds]
    .flatMap((id) => getList(show, "slides", id, "items"))
    .flatMap((item) => getList(item, "lines"))
    .map(readLine)
    .join("\n");
}

/** Returns sections by slide id. FreeShow numbers equal group names only on screen. */
function readSections(show: unknown, layoutIds: readonly string[]): Map<string, SourceSection> {
  const parentIds = Object.keys(getValue(show, "slides") ?? {}).filter(
    (id) => typeof getValue(show, "slides", id, "group") === "string",
  );
  const countsByGroup = new Map<string, number>();
  const sections = new Map<string, SourceSection>();
  for (const id of new Set([...layoutIds, ...parentIds])) {
    const group = getText(show, "slides", id, "group");
    const text = readSlideText(show, id);
    if (!text.trim()) continue;
    const count = (countsByGroup.get(group) ?? 0) + 1;
    countsByGroup.set(group, count);
    const isNumbered = group === "Verse" || (count > 1 && /\D$/.test(group));
    sections.set(id, { label: isNumbered ? `${group} ${count}` : group, text });
  }
  return sections;
}

function readShow(show: unknown): SourceSong {
  const layout =
    getValue(show, "layouts", getText(show, "settings", "activeLayout")) ??
    Object.values(getValue(show, "layouts") ?? {})[0];
  const layoutIds = getList(layout, "slides").map((slide) => getText(slide, "id"));
  const sections = readSections(show, layoutIds);
  const getMeta = (name: string): string => getText(show, "meta", name);
  return {
    metadata: {
      title: getMeta("title") || getText(show, "name"),
      artist: joinValues(["artist", "author", "composer"].map(getMeta), "|"),
      key: getMeta("key"),
      year: getMeta("year"),
      copyright: getMeta("copyright"),
      ccli: getMeta("CCLI"),
      x_hymn_number: formatHymnNumber("", getMeta("number")),
      x_order: layoutIds
        .map((id) => sections.get(id)?.label)
        .filter(Boolean)
        .join(", "),
    },
    sections: [...sections.values()],
  };
}

/** A .show file is a pair of id and show. A .project file holds shows by id. */
export const freeShowFormat: SongFormat<string> = {
  name: "FreeShow",
  matchesContent: (text) => /^\s*[[{]/.test(text) && /"slides"\s*:\s*\{/.test(text),
  readSongs: (text) => {
    const root: unknown = JSON.parse(text);
    const shows = Array.isArray(root)
      ? [root[1]]
      : Object.values(getValue(root, "shows") ?? [root]);
    return mapRecords(shows, readShow);
  },
};
