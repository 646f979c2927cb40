import { abcFormat } from "./formats/abc";
import { chordSheetFormat } from "./formats/chord-sheet";
import { chordProFormat } from "./formats/chordpro";
import { datasoulFormat } from "./formats/datasoul";
import { docxFormat } from "./formats/docx";
import { easySlidesFormat } from "./formats/easyslides";
import { easyWorshipMemoFormat, easyWorshipParadoxFormat } from "./formats/easyworship-paradox";
import { easyWorshipScheduleFormat } from "./formats/easyworship-schedule";
import {
  easyWorshipPackageFormat,
  easyWorshipSongsFormat,
  easyWorshipWordsFormat,
} from "./formats/easyworship-sqlite";
import { freeShowFormat } from "./formats/freeshow";
import { htmlFormat } from "./formats/html";
import { liveWorshipFormat } from "./formats/liveworship";
import { lyrixFormat } from "./formats/lyrix";
import { mediaShoutLibraryFormat, mediaShoutScriptFormat } from "./formats/mediashout";
import { compressedMusicXmlFormat, musicXmlFormat } from "./formats/musicxml";
import { odtFormat } from "./formats/odt";
import { openLpDatabaseFormat, openLpServiceFormat } from "./formats/openlp";
import { openLyricsFormat } from "./formats/openlyrics";
import { openSongFormat } from "./formats/opensong";
import { imageFormat, pdfFormat } from "./formats/pages";
import { powerPraiseFormat } from "./formats/powerpraise";
import { pptxFormat } from "./formats/pptx";
import { presentationManagerFormat } from "./formats/presentation-manager";
import { proPresenterXmlFormat } from "./formats/propresenter-xml";
import { proPresenter7Format } from "./formats/propresenter7";
import { rtfFormat } from "./formats/rtf";
import { singingTheFaithFormat } from "./formats/singing-the-faith";
import { songTableFormat } from "./formats/song-table";
import { songBeamerFormat } from "./formats/songbeamer";
import { songbookProFormat } from "./formats/songbookpro";
import { songProExportFormat } from "./formats/songpro-export";
import { songProMarkupFormat } from "./formats/songpro-markup";
import { songSelectUsrFormat } from "./formats/songselect-usr";
import { songShowPlusFormat } from "./formats/songshowplus";
import { sundayPlusFormat } from "./formats/sundayplus";
import { videoPsalmFormat } from "./formats/videopsalm";
import { wordsOfWorshipFormat } from "./formats/words-of-worship";
import { zionWorxFormat } from "./formats/zionworx";
import type { SongDatabase } from "./parsers/sqlite";
import type { ZipArchive } from "./parsers/zip";
import type { SongFormat } from "./song-format";

// In each table, the first matching format wins.

/** Formats that are a ZIP file inside. */
export const PACKAGE_FORMATS: readonly SongFormat<ZipArchive>[] = [
  docxFormat,
  pptxFormat,
  odtFormat,
  compressedMusicXmlFormat,
  songbookProFormat,
  openLpServiceFormat,
  easyWorshipPackageFormat,
];

export const DATABASE_FORMATS: readonly SongFormat<SongDatabase>[] = [
  openLpDatabaseFormat,
  easyWorshipSongsFormat,
  easyWorshipWordsFormat,
];

export const BINARY_FORMATS: readonly SongFormat<Uint8Array>[] = [
  imageFormat,
  mediaShoutScriptFormat,
  easyWorshipScheduleFormat,
  wordsOfWorshipFormat,
  songShowPlusFormat,
  proPresenter7Format,
  easyWorshipParadoxFormat,
  easyWorshipMemoFormat,
  pdfFormat,
];

/** Containers come before ChordPro, which they may hold, and ChordPro before the ABC that it may hold. */
export const TEXT_FORMATS: readonly SongFormat<string>[] = [
  openLyricsFormat,
  presentationManagerFormat,
  datasoulFormat,
  openSongFormat,
  proPresenterXmlFormat,
  easySlidesFormat,
  powerPraiseFormat,
  liveWorshipFormat,
  musicXmlFormat,
  htmlFormat,
  rtfFormat,
  videoPsalmFormat,
  mediaShoutLibraryFormat,
  freeShowFormat,
  sundayPlusFormat,
  songTableFormat,
  zionWorxFormat,
  songSelectUsrFormat,
  songBeamerFormat,
  songProExportFormat,
  songProMarkupFormat,
  chordProFormat,
  abcFormat,
  lyrixFormat,
  singingTheFaithFormat,
  chordSheetFormat,
];
