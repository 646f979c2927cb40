import { SLIDE_METRICS } from "./audience-frame";

export interface AudienceColors {
  readonly page: string;
  readonly textStrong: string;
  readonly accent: string;
  readonly textMuted: string;
}

export const EVENTS_PATH = "/events";
export const FONT_PATH = "/devanagari.ttf";
export const SCRIPT_PATH = "/audience.js";

const SILENCE_TIMEOUT_MS = 10_000;

/** ES5, for the browsers built into televisions. Text is assigned to `textContent` only. */
export const AUDIENCE_SCRIPT = `var source, watchdog;
function setText(id, text) { document.getElementById(id).textContent = text; }
function restartWatchdog() { clearTimeout(watchdog); watchdog = setTimeout(openStream, ${SILENCE_TIMEOUT_MS}); }
function openStream() {
  if (source) source.close();
  source = new EventSource("${EVENTS_PATH}");
  source.onmessage = function (event) {
    var frame = JSON.parse(event.data), isSlide = frame.type === "slide";
    document.body.className = frame.type;
    setText("lines", isSlide ? frame.lines.join("\\n") : "");
    setText("secondary", isSlide ? frame.secondaryLines.join("\\n") : "");
    setText("credit", isSlide ? frame.credit : "");
    restartWatchdog();
  };
  restartWatchdog();
}
document.onclick = function () {
  if (document.documentElement.requestFullscreen) document.documentElement.requestFullscreen();
};
openStream();`;

/** Returns the page for plain browsers. It contains no user text. */
export function renderAudiencePage(colors: AudienceColors): string {
  const { widthEm, heightEm, lineHeightEm, secondaryScale, creditScale } = SLIDE_METRICS;
  return `<!doctype html>
<html lang="mul">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Worship Music Bible</title>
<style>
@font-face { font-family: Devanagari; src: url(${FONT_PATH}); unicode-range: U+900-97F, U+200C-200D; font-display: swap }
html, body { height: 100%; margin: 0; overflow: hidden }
body { display: flex; flex-direction: column; background: ${colors.page}; color: ${colors.textStrong}; cursor: none;
  font: 500 ${100 / widthEm}vw/${lineHeightEm} Devanagari, Inter, Roboto, Arial, sans-serif; text-align: center }
@media (min-aspect-ratio: ${widthEm * 10}/${heightEm * 10}) { body { font-size: ${100 / heightEm}vh } }
body.black { background: #000 }
main { flex: 1; display: flex; flex-direction: column; justify-content: center; padding: 0 1em }
p { margin: 0; white-space: pre-line; word-wrap: break-word }
#secondary { color: ${colors.accent}; font-size: ${secondaryScale}em; margin-top: .4em }
#credit { color: ${colors.textMuted}; font-size: ${creditScale}em; padding: 1em }
</style>
<body class="black"><main><p id="lines"></p><p id="secondary"></p></main><p id="credit"></p>
<script src="${SCRIPT_PATH}"></script>`;
}
