// One verse of "Amazing Grace" in each text format.

export const FIRST_LINE = "Amazing grace, how sweet the sound";
export const SECOND_LINE = "That saved a wretch like me";
export const CHORDED_LINE = "A[G]mazing grace, how [C]sweet the sound";
const CHORD_ROW = " G                 C";
export const VERSE = `${FIRST_LINE}\n${SECOND_LINE}`;
export const CHORDED_VERSE = `${CHORDED_LINE}\n${SECOND_LINE}`;
export const VERSE_RTF = String.raw`{\rtf1\ansi{\fonttbl{\f0 Arial;}}\f0 ${FIRST_LINE}\par ${SECOND_LINE}}`;
export const SHEET_LINES = [
  "Amazing Grace",
  "John Newton",
  "",
  "Verse 1",
  CHORD_ROW,
  FIRST_LINE,
  SECOND_LINE,
];

const SYLLABLES = "A- maz- ing grace, how sweet the sound That saved a wretch like me".split(" ");
const CHORD_BY_SYLLABLE: Record<string, string> = { "maz-": "G", sweet: "C" };

function printMusicXmlNote(syllable: string): string {
  const root = CHORD_BY_SYLLABLE[syllable];
  const harmony = root
    ? `<harmony><root><root-step>${root}</root-step></root><kind>major</kind></harmony>`
    : "";
  const syllabic = syllable.endsWith("-") ? "begin" : "end";
  return `${harmony}<note><lyric><syllabic>${syllabic}</syllabic><text>${syllable.replace("-", "")}</text></lyric></note>`;
}

/** Formats that hold chords. */
export const CHORD_TEXT_FIXTURES = {
  chordpro: `{title: Amazing Grace}\n{artist: John Newton}\n{key: G}\n\n{start_of_verse: Verse 1}\n${CHORDED_VERSE}\n{end_of_verse}\n`,
  onsong: `Title: Amazing Grace\nArtist: John Newton\nKey: [G]\nOriginal Key: F\n\nVerse 1:\n${CHORDED_VERSE}\n`,
  "chords-over-lyrics": SHEET_LINES.join("\n"),
  "ultimate-guitar": `Amazing Grace Chords by John Newton\n\n[Verse 1]\n[tab]${CHORD_ROW.replace(/\w/g, "[ch]$&[/ch]")}\n${VERSE}[/tab]`,
  "planning-center": `Amazing Grace [G, 72 bpm, 3/4]\nby John Newton\n\nVERSE 1\n{Softly}\n${CHORDED_VERSE}\nCOLUMN_BREAK\n`,
  "songpro-markup": `@title=Amazing Grace\n@artist=John Newton\n@key=G Major\n\n# Verse 1\n\n${CHORDED_VERSE}\n`,
  songbeamer: `#LangCount=1\n#Title=Amazing Grace\n#Author=John Newton\n#Chords=${btoa("1,1,G\r18.5,1,C\r")}\n---\nVers 1\n${VERSE}\n`,
  opensong: `<song><title>Amazing Grace</title><author>John Newton</author><lyrics>[V1]\n.${CHORD_ROW}\n ${FIRST_LINE}\n ${SECOND_LINE}</lyrics></song>`,
  openlyrics: `<song xmlns="http://openlyrics.info/namespace/2009/song"><properties><titles><title>Amazing Grace</title></titles><authors><author>John Newton</author></authors></properties><lyrics><verse name="v1"><lines>${CHORDED_LINE.replace(/\[(.)\]/g, '<chord root="$1"/>')}<br/>\n  ${SECOND_LINE}</lines></verse></lyrics></song>`,
  datasoul: `<Song><Title>Amazing Grace</Title><SongAuthor>John Newton</SongAuthor><Text>${VERSE}</Text><ChordsComplete>${CHORD_ROW}\n${VERSE}</ChordsComplete></Song>`,
  videopsalm: `{Songs:[{Author:"John Newton",Capo:-1,Verses:[{\nText:"${CHORDED_VERSE}"}],\nText:"Amazing Grace"}],Text:"Book"}`,
  freeshow: `["id",{"name":"Amazing Grace","meta":{"author":"John Newton"},"layouts":{"l":{"slides":[{"id":"a"}]}},"slides":{"b":{"group":null,"items":[{"lines":[{"text":[{"value":"${SECOND_LINE}"}]}]}]},"a":{"group":"Verse","children":["b"],"items":[{"lines":[{"text":[{"value":"${FIRST_LINE}"}],"chords":[{"pos":19,"key":"C"},{"pos":1,"key":"G"}]}]}]}}}]`,
  "worship-assistant": `Title,AUTHOR,PriKey,TEMPO,LYRICS,LYRICS2\n"Amazing Grace","John Newton",G,NULL,".${CHORD_ROW}\n ${FIRST_LINE}\n ${SECOND_LINE}","[1]\n${VERSE}"\n`,
  rtf: String.raw`{\rtf1\ansi{\fonttbl{\f0 Courier New;}}{\*\generator Editor;}${SHEET_LINES.join("\\par\n")}}`,
  html: `<!DOCTYPE html><html><head><style>p{}</style></head><body><h1>Amazing Grace</h1><p>by John&nbsp;Newton</p><pre>${CHORD_ROW.replace(/\w/g, "<b>$&</b>")}\n${VERSE}</pre></body></html>`,
  abc: `X:1\nT:Amazing Grace\nC:John Newton\nM:3/4\nK:G % key\nD | "G"G2 B/G/ | B2 A | "C"G2 E | D2 D | G2 B | B2 A | d3 |]\nw: A-maz-ing* grace, how sweet the sound That saved a wretch like me\n`,
  musicxml: `<score-partwise><work><work-title>Amazing Grace</work-title></work><identification><creator>John Newton</creator></identification><part><measure><attributes><key><fifths>1</fifths></key></attributes>${SYLLABLES.map(printMusicXmlNote).join("")}</measure></part></score-partwise>`,
};

/** Formats that hold only words. */
export const LYRIC_TEXT_FIXTURES = {
  "plain-lyrics": `Amazing Grace\n\n${VERSE}\n\nAuthor: John Newton\n`,
  "songselect-text": `Amazing Grace\n\nVerse 1\n${VERSE}\n\nCCLI Song # 22025\nJohn Newton\n© Public Domain\nCCLI License # 11111\n`,
  "songselect-text-2023": `Amazing Grace\n\nVerse 1\n${VERSE}\n\nJohn Newton\nCCLI Song #22025\n© Public Domain\nCCLI License #11111\n`,
  "songselect-usr": `[File]\nType=SongSelect Import File\n[S A22025]\nTitle=Amazing Grace\nAuthor=John Newton\nCopyright=© Public Domain\nFields=Verse 1\nWords=${FIRST_LINE}/n${SECOND_LINE}/n/t\n`,
  lyrix: `\n-------\nA12\nAmazing Grace\n-------\n\n1. ${VERSE}\n\nWords/Music: John Newton\n`,
  "songpro-export": `#T\nAmazing Grace\n#C\n{\\rtf1 \\par }\n#1\n${VERSE_RTF}\n#A\nJohn Newton\n#O\n1\n#E\n`,
  sundayplus: `[#FILE_TYPE: "Song", #title: "Amazing Grace", #Author: "John Newton", #Cell1: [#rtf: "${VERSE_RTF}", #Hotkey: "1"], #CELL2: [:]]`,
  propresenter4: `<RVPresentationDocument CCLISongTitle="Amazing Grace" author="John Newton"><slides><RVDisplaySlide><RVTextElement RTFData="${btoa(VERSE_RTF)}"/></RVDisplaySlide></slides></RVPresentationDocument>`,
  propresenter6: `<RVPresentationDocument CCLISongTitle="Amazing Grace" CCLIAuthor="John Newton"><array><RVSlideGrouping name="Verse 1"><RVDisplaySlide><RVTextElement><NSString rvXMLIvarName="RTFData">${btoa(VERSE_RTF)}</NSString></RVTextElement></RVDisplaySlide></RVSlideGrouping></array></RVPresentationDocument>`,
  easyslides: `<EasiSlides><Item><Title1>Amazing Grace</Title1><Writer>John Newton</Writer><Capo>-1</Capo><Contents>[1]\n${VERSE}</Contents></Item></EasiSlides>`,
  powerpraise: `<ppl><general><title>Amazing Grace</title></general><songtext><part caption="Teil 1"><slide><line>${FIRST_LINE}</line><line>${SECOND_LINE}</line></slide></part></songtext><information><copyright><text><line>Text: John Newton</line></text></copyright></information></ppl>`,
  "presentation-manager": `<song><attributes><Title>Amazing Grace</Title><author>John Newton</author></attributes><verses><verse id="Verse 1">\n${VERSE}\n</verse></verses>\n`,
  liveworship: `<Database><BaseObjectData Name="SlideCol"><Record><f n="_rowid"> 1.0</f><f n="Type">song</f><f n="Title">Amazing Grace</f><f n="Author">John Newton</f></Record></BaseObjectData><BaseObjectData Name="SlideColSlides"><Record><f n="SlideCol_rowid"> 1.0</f><f n="kText"><![CDATA[${FIRST_LINE}&#x0D;${SECOND_LINE}]]></f></Record></BaseObjectData></Database>`,
  mediashout: `{"Folders":[{"Lyrics":[{"Title":"Amazing Grace","Authors":["John Newton"],"LyricParts":[{"PartType":0,"PartTypeNumber":1,"Lyrics":${JSON.stringify(VERSE)}}]}]}]}`,
  zionworx: `"1","Amazing Grace",,"${VERSE}\n","John Newton","Public Domain",,\n`,
};
