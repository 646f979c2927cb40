import type { I18n, MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import {
  MAX_ARCHIVE_DEPTH,
  MAX_ARCHIVE_ENTRY_COUNT,
  MAX_IMPORT_FILE_MEGABYTES,
  MAX_UNPACKED_MEGABYTES,
} from "@worship/core/import/import-limits";
import { MAX_PDF_PAGE_COUNT, MAX_SCANNED_PAGE_COUNT } from "@worship/core/import/pdf/page-limits";
import type { ImportJob, JobErrorCode } from "@/lib/import/job-repository";

const ERROR_MESSAGES: Record<JobErrorCode, MessageDescriptor> = {
  "empty-file": msg`There are no lyrics or chords in this file.`,
  "empty-song": msg`This song has no lyrics in the file.`,
  "song-too-long": msg`This is too long for one song. Split it into several files.`,
  "file-too-large": msg`This file is larger than ${MAX_IMPORT_FILE_MEGABYTES} MB.`,
  "archive-too-large": msg`This ZIP unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB. Split it into smaller ones.`,
  "too-many-entries": msg`This ZIP holds more than ${MAX_ARCHIVE_ENTRY_COUNT} files. Split it into smaller ones.`,
  "archive-too-deep": msg`ZIPs are packed more than ${MAX_ARCHIVE_DEPTH} deep here. Unpack them first.`,
  "too-many-pages": msg`Split this PDF. It may have ${MAX_PDF_PAGE_COUNT} pages, or ${MAX_SCANNED_PAGE_COUNT} scanned pages.`,
  "damaged-file": msg`This file is damaged or incomplete. Copy or export it again.`,
  "password-protected": msg`This file is locked. Save it without a password.`,
  "unreadable-file": msg`This file could not be read. Choose it again, or save it as UTF-8 text.`,
  "missing-companion": msg`This second file is needed too. Choose both files together.`,
  "recognition-unavailable": msg`No text could be read from this picture. Try a sharp, upright photo of printed text.`,
  "unsupported-document": msg`This kind of file cannot be read. Save it as .docx.`,
  "unsupported-slides": msg`This kind of file cannot be read. Save it as .pptx.`,
  "unsupported-score": msg`This kind of file cannot be read. Export it as MusicXML.`,
  "unsupported-archive": msg`This kind of file cannot be read. Pack the songs as .zip.`,
  "unsupported-image": msg`This kind of file cannot be read. Save it as JPEG or PNG.`,
  "unsupported-media": msg`This is a recording. Choose the song’s chord sheet instead.`,
  "unsupported-format": msg`This kind of file cannot be read. Export the songs as ChordPro, OpenLyrics or text.`,
  "set-file-damaged": msg`This set file is damaged. Ask for it to be sent again.`,
  "set-file-too-new": msg`This set file is from a newer version. Update the app to open it.`,
};

export function describeFailure(i18n: I18n, { error, errorDetail }: ImportJob): string {
  const message = i18n._(ERROR_MESSAGES[error ?? "unreadable-file"]);
  return errorDetail ? `${errorDetail}: ${message}` : message;
}
