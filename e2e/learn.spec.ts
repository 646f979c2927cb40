import { parseChord } from "@worship/core/music/chord";
import { listChordShapes } from "@worship/core/music/chord-shapes";
import { getButton, getVisibleByTestId, openSong } from "./support/app";
import { LIBRARIES } from "./support/libraries";
import { expect, test } from "./support/test";

const getRadio = (page, name) => page.getByRole("radio", { name, exact: true });

/** Replaces Web MIDI with one input, driven through `window.sendMidi` and `window.unplugMidi`. */
function installMidiKeyboard() {
  const input = Object.assign(new EventTarget(), {
    id: "1",
    name: "Test Piano",
    type: "input",
    state: "connected",
    open: async () => input,
  });
  const access = Object.assign(new EventTarget(), {
    inputs: new Map([["1", input]]),
    outputs: new Map(),
  });
  navigator.requestMIDIAccess = async () => access;
  window.sendMidi = (messages) =>
    messages.forEach((data) =>
      input.dispatchEvent(Object.assign(new Event("midimessage"), { data })),
    );
  window.unplugMidi = () => {
    input.state = "disconnected";
    access.dispatchEvent(new Event("statechange"));
  };
}

async function connectKeyboard(page) {
  await page.addInitScript(installMidiKeyboard);
  await page.goto("/chord-trainer");
  await getButton(page, "Connect a MIDI keyboard").click();
  await expect(page.getByText("Connected", { exact: true })).toBeVisible();
}

const sendNotes = (page, notes, velocity) =>
  page.evaluate(
    (messages) => window.sendMidi(messages),
    notes.map((note) => [0x90, note, velocity]),
  );

test("the glossary finds a term and follows its cross-link", async ({ page }) => {
  await page.goto("/glossary");
  await page.getByLabel("Search the glossary").fill("capo");
  await getVisibleByTestId(page, "glossary-row").filter({ hasText: /^Capo/ }).click();
  await getButton(page, "Barre chord").click();
  await expect(page.getByRole("img", { name: "Frets: 1 3 3 2 1 1" })).toBeVisible();
});

test("the chord library steps through voicings", async ({ page }) => {
  await page.goto("/chords");
  await getRadio(page, "G").click();
  await expect(page.getByRole("img", { name: "Frets: 3 2 0 0 0 3" })).toBeVisible();
  await getButton(page, "Next voicing").click();
  await expect(page.getByRole("img", { name: "Frets: 3 5 5 4 3 3" })).toBeVisible();
});

test("an ear training answer is charted after a restart", async ({ page }) => {
  await page.goto("/ear-training?exercise=interval&focus=minor 6th,perfect 4th");
  await getButton(page, "Start").click();
  await getButton(page, "Minor 6th").click();
  const chartColumn = page.getByRole("img", { name: /% correct/ });
  await expect(chartColumn).toBeVisible();
  await page.reload();
  await expect(chartColumn).toBeVisible();
});

test("a reviewed flashcard is due again days later", async ({ page }) => {
  await page.goto("/flashcards/keys");
  await getButton(page, "Show answer").click();
  await getButton(page, /^Good/).click();
  await expect(page.getByRole("heading", { name: "G major" })).toBeVisible();
  await page.clock.setSystemTime(Date.now() + 10 * 24 * 3600 * 1000);
  await page.goto("/flashcards");
  await expect(page.getByText("1 to review · 12 new")).toBeVisible();
});

test("a memory verse is quoted from the local Bible", async ({ page }) => {
  await page.goto("/flashcards/verses");
  await getButton(page, /Add a verse to learn/).click();
  await page.getByPlaceholder("Reference or words").fill("John 3:16");
  await page.getByTestId("search-result").first().click();
  await getButton(page, "Add John 3:16").click();
  await getButton(page, "Show answer").click();
  await expect(page.getByText("God so loved")).toBeVisible();
});

test("the chord trainer scores an inversion from a MIDI keyboard", async ({ page }) => {
  await connectKeyboard(page);
  await getButton(page, "Start").click();
  const symbol = await page.getByTestId("trainer-target").innerText();
  const [, firstInversion] = listChordShapes(parseChord(symbol), "piano");
  await sendNotes(page, firstInversion.notes, 100);
  await expect(page.getByText(/^Score: [1-9]/)).toBeVisible();
});

test("unplugging the keyboard releases its held notes", async ({ page }) => {
  await connectKeyboard(page);
  await sendNotes(page, [54, 57, 62], 100);
  await expect(page.getByTestId("played-chord")).toHaveText("You are playing D/F#");
  await page.evaluate(() => window.unplugMidi());
  await expect(page.getByTestId("played-chord")).toHaveText("Tap keys to build a chord");
});

test("the on-screen keys name a chord", async ({ page }) => {
  await page.goto("/chord-trainer");
  for (const name of ["C", "Eb", "G"])
    await page.getByRole("checkbox", { name, exact: true }).getByText(name).click();
  await expect(page.getByTestId("played-chord")).toHaveText("You are playing Cm");
});

test.describe("with a song", () => {
  test.use({ storageState: LIBRARIES.oneSong });

  test("a song's section loops through its chords", async ({ page }) => {
    await page.goto("/");
    await openSong(page, "Amazing Grace");
    await getButton(page, "More actions").click();
    await getButton(page, "Practise").click();
    await getButton(page, /^Verse 1/).click();
    await getButton(page, "Faster").click();
    await getButton(page, "Play the loop").click();
    await expect(page.getByTestId("sounding-chord")).toHaveText("G7");
  });
});
