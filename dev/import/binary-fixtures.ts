// One verse of "Amazing Grace" in each binary, database and package format.

import { zipSync, zlibSync } from "fflate";
import { PbfWriter } from "pbf";
import initSqlJs from "sql.js";
import {
  CHORD_TEXT_FIXTURES,
  CHORDED_VERSE,
  FIRST_LINE,
  SECOND_LINE,
  SHEET_LINES,
  VERSE,
  VERSE_RTF,
} from "./text-fixtures";

export type FileContents = Record<string, string | Uint8Array>;

export function createZip(entries: FileContents): Uint8Array {
  const files = Object.entries(entries).map(([path, content]) => [
    path,
    new Uint8Array(Buffer.from(content)),
  ]);
  return zipSync(Object.fromEntries(files), { mtime: new Date(2020, 0, 1) });
}

function encodeInteger(value: number, byteCount: number = 4): Buffer {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntLE(value, 0, byteCount);
  return bytes;
}

function joinBytes(...parts: (string | Uint8Array)[]): Buffer {
  return Buffer.concat(parts.map((part) => Buffer.from(part)));
}

function prefixLength(text: string): Buffer {
  return joinBytes(encodeInteger(text.length, 1), text);
}

/** Returns `length` zero bytes with each of `parts` at its offset. */
function layOutBytes(length: number, parts: Record<number, string | Uint8Array>): Buffer {
  const bytes = Buffer.alloc(length);
  for (const [offset, part] of Object.entries(parts)) bytes.set(Buffer.from(part), Number(offset));
  return bytes;
}

/** Wraps `value` in protocol buffer fields, outermost first. */
function encodeFields(path: number[], value: string | Uint8Array): Uint8Array {
  return path.reduceRight<Uint8Array>((bytes, fieldNumber) => {
    const writer = new PbfWriter();
    writer.writeBytesField(fieldNumber, bytes);
    return writer.finish();
  }, Buffer.from(value));
}

export async function createDatabase(sql: string): Promise<Uint8Array> {
  const database = new (await initSqlJs()).Database();
  const bytes = database.run(sql).export();
  database.close();
  return bytes;
}

/** A line that starts with "*" is bold. */
export function createDocx(lines: readonly string[], fontName: string): Uint8Array {
  const paragraphs = lines.map(
    (line) =>
      `<w:p><w:r><w:rPr><w:rFonts w:ascii="${fontName}"/>${line.startsWith("*") ? "<w:b/>" : ""}</w:rPr><w:t>${line.replace(/^\*/, "")}</w:t></w:r></w:p>`,
  );
  return createZip({
    "word/document.xml": `<w:document><w:body>${paragraphs.join("\n")}</w:body></w:document>`,
  });
}

/** File names run against the slide order. */
export function createPptx(slides: readonly string[]): Uint8Array {
  const numbers = slides.map((_, index) => slides.length - index);
  const printSlide = (text: string): string =>
    `<p:sld><p:sp>${text.replace(/.+/g, "<a:p><a:r><a:t>$&</a:t></a:r></a:p>")}</p:sp></p:sld>`;
  return createZip({
    "ppt/presentation.xml": `<p:presentation>${numbers.map((number) => `<p:sldId r:id="r${number}"/>`).join("")}</p:presentation>`,
    "ppt/_rels/presentation.xml.rels": `<Relationships>${numbers.map((number) => `<Relationship Id="r${number}" Target="slides/slide${number}.xml"/>`).join("")}</Relationships>`,
    ...Object.fromEntries(
      slides.map((text, index) => [`ppt/slides/slide${numbers[index]}.xml`, printSlide(text)]),
    ),
  });
}

function createSongShowPlusFile(): Uint8Array {
  const encodeBlock = (type: number, prefix: string, text: string): Buffer => {
    const content = joinBytes(prefix, "\x06", prefixLength(text));
    return joinBytes(encodeInteger(type), encodeInteger(content.length), content);
  };
  return joinBytes(
    encodeBlock(1, "", "Amazing Grace"),
    encodeBlock(2, "", "John Newton"),
    encodeBlock(12, "\x02\x01", VERSE),
    encodeInteger(0),
  );
}

function createWordsOfWorshipFile(): Uint8Array {
  const header = layOutBytes(82, { 0: "WoW File\nSong Words\n", 56: "\x01", 62: "\x02" });
  const lines = [FIRST_LINE, SECOND_LINE].map((line) => joinBytes(prefixLength(line), "\0"));
  return joinBytes(
    header,
    encodeInteger(2),
    ...lines,
    encodeInteger(0),
    prefixLength("John Newton"),
    "\0",
  );
}

function createEasyWorshipSchedule(): Uint8Array {
  const header = layOutBytes(62, {
    0: "EasyWorship Schedule File Version    5",
    56: "\x01",
    60: encodeInteger(900, 2),
  });
  const entry = layOutBytes(900, {
    0: "Amazing Grace",
    307: "John Newton",
    800: encodeInteger(962),
    820: "\x01",
  });
  const content = joinBytes(
    zlibSync(Buffer.from(VERSE_RTF)),
    "QK\x03\x04",
    encodeInteger(VERSE_RTF.length),
    "\x08\0",
  );
  return joinBytes(header, entry, encodeInteger(content.length), content);
}

function createParadoxFiles(): FileContents {
  const table = layOutBytes(3072, {
    0: "\x32\0\0\x08\0\x01",
    14: "\x01",
    33: "\x03",
    120: "\x01\x14\x01\x14\x0C\x0A",
    403: "Title\0Author\0Words\0",
    2054: "Amazing Grace",
    2074: "John Newton",
    2094: joinBytes(encodeInteger(4096 + 63), encodeInteger(VERSE_RTF.length)),
  });
  const memos = layOutBytes(8192, {
    1: "\x01",
    4096: "\x03",
    [4096 + 12 + 5 * 63]: "\x15",
    [4096 + 16 * 0x15]: VERSE_RTF,
  });
  return { "Songs.DB": table, "Songs.MB": memos };
}

function createProPresenter7File(): Uint8Array {
  const encodeChord = (chord: string, index: number): Uint8Array =>
    encodeFields(
      [13],
      joinBytes(encodeFields([1], Uint8Array.of(8, index)), encodeFields([7], chord)),
    );
  const text = joinBytes(
    encodeFields([3], joinBytes(encodeChord("G", 1), encodeChord("C", 19))),
    encodeFields([5], VERSE_RTF),
  );
  return joinBytes(
    encodeFields([2, 1], "00000000-0000-4000-8000-000000000000"),
    encodeFields([3], "Amazing Grace"),
    encodeFields([12], joinBytes(encodeFields([1, 2], "Verse 1"), encodeFields([2, 1], "cue"))),
    encodeFields(
      [13],
      joinBytes(encodeFields([1, 1], "cue"), encodeFields([10, 23, 2, 1, 1, 1, 13], text)),
    ),
    encodeFields([14, 1], "John Newton"),
  );
}

function createMediaShoutScript(): Uint8Array {
  const cue = {
    Properties: {
      Name: "Amazing Grace",
      Type: { $value: 1 },
      Source: '{"Authors":["John Newton"]}',
    },
    Pages: [
      { Properties: { Name: "Verse 1 - Amazing" }, Items: [{ Properties: { Text: VERSE_RTF } }] },
    ],
  };
  return joinBytes(
    layOutBytes(20, { 0: "sc7x", 12: "\x14" }),
    createZip({ "scriptModel.json": JSON.stringify({ Cues: [cue] }) }),
  );
}

const OPENLP_SQL = `
  CREATE TABLE songs (id, title, lyrics); CREATE TABLE authors (id, display_name);
  CREATE TABLE authors_songs (author_id, song_id);
  INSERT INTO songs VALUES (1, 'Amazing Grace', '<song><lyrics><verse type="v" label="1"><![CDATA[{y}${VERSE}{/y}]]></verse></lyrics></song>');
  INSERT INTO authors VALUES (2, 'John Newton'); INSERT INTO authors_songs VALUES (2, 1);`;

const EASYWORSHIP_SCHEDULE_SQL = `
  CREATE TABLE presentation (presentation_type, title, author, copyright, reference_number);
  CREATE TABLE slide (presentation_id, order_index); CREATE TABLE resource_text (resource_id, rtf);
  CREATE TABLE element (slide_id, element_style_type, foreground_resource_id);
  INSERT INTO presentation VALUES (6, 'Amazing Grace', 'John Newton', '', ''), (2, 'Notices', '', '', '');
  INSERT INTO slide VALUES (1, 0); INSERT INTO element VALUES (1, 4, 9);
  INSERT INTO resource_text VALUES (9, '${VERSE_RTF}');`;

const ODT_PARAGRAPHS = SHEET_LINES.map(
  (line) =>
    `<text:p>${line.replace(/ +/g, (spaces) => `<text:s text:c="${spaces.length}"/>`)}</text:p>`,
);

export const CHORD_BINARY_FIXTURES = {
  propresenter7: createProPresenter7File(),
  docx: createDocx(SHEET_LINES, "Courier New"),
  odt: createZip({
    mimetype: "application/vnd.oasis.opendocument.text",
    "content.xml": `<office:text>${ODT_PARAGRAPHS.join("")}</office:text>`,
  }),
  mxl: createZip({
    "META-INF/container.xml": '<container><rootfile full-path="a.xml"/></container>',
    "a.xml": CHORD_TEXT_FIXTURES.musicxml,
  }),
  songbookpro: createZip({
    "dataFile.txt": `1.0\n${JSON.stringify({ songs: [{ name: "Amazing Grace", author: "John Newton", key: 10, content: CHORDED_VERSE }] })}`,
  }),
  "openlp-service": createZip({
    "service_data.osj": JSON.stringify([
      { serviceitem: { header: { name: "songs", xml_version: CHORD_TEXT_FIXTURES.openlyrics } } },
    ]),
  }),
};

/** Returns the files of each format that holds only words. */
export async function createLyricBinaryFixtures(): Promise<Record<string, FileContents>> {
  return {
    pptx: { song: createPptx(["Amazing Grace\nJohn Newton", VERSE]) },
    songshowplus: { song: createSongShowPlusFile() },
    "words-of-worship": { "Amazing Grace.wsg": createWordsOfWorshipFile() },
    "mediashout-script": { song: createMediaShoutScript() },
    "openlp-database": { song: await createDatabase(OPENLP_SQL) },
    "easyworship-2009": createParadoxFiles(),
    "easyworship-2009-schedule": { song: createEasyWorshipSchedule() },
    "easyworship-6": {
      "Songs.db": await createDatabase(
        "CREATE TABLE song (title, author); INSERT INTO song VALUES ('Amazing Grace', 'John Newton')",
      ),
      "SongWords.db": await createDatabase(
        `CREATE TABLE word (song_id, words); INSERT INTO word VALUES (1, '${VERSE_RTF}')`,
      ),
    },
    "easyworship-6-schedule": {
      song: createZip({ "main.db": await createDatabase(EASYWORSHIP_SCHEDULE_SQL) }),
    },
  };
}
