import type { I18n } from "@lingui/core";
import { createLibraryArchive } from "@worship/core/export/library-archive";
import type { PrintablePage } from "@worship/core/export/printable-document";
import { renderChordPro } from "@worship/core/export/render-chordpro";
import { renderHtml } from "@worship/core/export/render-html";
import { renderText } from "@worship/core/export/render-text";
import { serializeSetFile, SET_FILE_EXTENSION } from "@worship/core/export/set-file";
import { formatIsoDate } from "@worship/core/sets/service-dates";
import { loadPassage } from "@/lib/bible/local-bibles";
import { shareFile } from "@/lib/device/share-file";
import type { ServicePlan } from "@/lib/sets/service-plan";
import { getSongs, listSongSummaries } from "@/lib/songs/song-repository";
import type { SqlReader } from "@/lib/storage/database";
import {
  type ArrangedSong,
  arrangeItem,
  createChartPage,
  createReadingPage,
  createRunningOrderPage,
} from "./create-documents";
import { createPdf, printHtml } from "./printer";

export type ExportFormat = "pdf" | "print" | "text" | "chordpro";
export type ExportSource = ArrangedSong | ServicePlan;

const ARCHIVE_PAGE_SIZE = 50;

/** Android renames a file whose extension does not match a more specific type. */
const GENERIC_MIME_TYPE = "application/octet-stream";

function shareText(name: string, mimeType: string, text: string): Promise<void> {
  return shareFile({ name, mimeType, bytes: new TextEncoder().encode(text) });
}

/** Returns the running order, then a page for each song and reading in service order. */
async function loadServicePages(
  i18n: I18n,
  reader: SqlReader,
  plan: ServicePlan,
): Promise<PrintablePage[]> {
  const pages = [createRunningOrderPage(i18n, plan)];
  for (const item of plan.items) {
    const song = arrangeItem(item);
    if (song) pages.push(createChartPage(i18n, song));
    const passage =
      item.verseRef && (await loadPassage(reader, item.verseRef, item.translationId ?? undefined));
    if (passage) pages.push(createReadingPage(passage));
  }
  return pages;
}

/** Shares or prints a song as it is shown, or a service with each song in its item's key. */
export async function exportCharts(
  i18n: I18n,
  reader: SqlReader,
  source: ExportSource,
  format: ExportFormat,
): Promise<void> {
  const isService = "setlist" in source;
  const title = isService ? source.setlist.name : source.song.title;
  if (format === "chordpro") {
    const songs = isService ? source.items.flatMap((item) => arrangeItem(item) ?? []) : [source];
    const texts = songs.map(({ song, arrangement }) =>
      renderChordPro(song, arrangement.keys?.sounding ?? null),
    );
    return shareText(`${title}.cho`, GENERIC_MIME_TYPE, `${texts.join("\n\n{new_song}\n")}\n`);
  }
  const pages = isService
    ? await loadServicePages(i18n, reader, source)
    : [createChartPage(i18n, source)];
  if (format === "text")
    return shareText(`${title}.txt`, "text/plain", renderText({ title, pages }));
  const html = renderHtml({ title, pages }, i18n.locale);
  if (format === "print" || !createPdf) return printHtml(html);
  return shareFile({
    name: `${title}.pdf`,
    mimeType: "application/pdf",
    bytes: await createPdf(html),
  });
}

export function exportSetFile({ setlist, items }: ServicePlan): Promise<void> {
  const songsById = new Map(items.flatMap(({ song }) => (song ? [[song.id, song] as const] : [])));
  const exportedAt = new Date().toISOString();
  const text = serializeSetFile({ exportedAt, setlist, items, songs: [...songsById.values()] });
  return shareText(`${setlist.name}.${SET_FILE_EXTENSION}`, GENERIC_MIME_TYPE, text);
}

export async function exportLibrary(reader: SqlReader): Promise<void> {
  const songIds = (await listSongSummaries(reader)).map(({ id }) => id);
  const bytes = await createLibraryArchive((pageIndex) =>
    getSongs(
      reader,
      songIds.slice(pageIndex * ARCHIVE_PAGE_SIZE, (pageIndex + 1) * ARCHIVE_PAGE_SIZE),
    ),
  );
  await shareFile({
    name: `songs-${formatIsoDate(new Date())}.zip`,
    mimeType: "application/zip",
    bytes,
  });
}
