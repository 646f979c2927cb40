import { getButton, getVisibleText, openSong } from "./support/app";
import { LIBRARIES } from "./support/libraries";
import { expect, test } from "./support/test";

test.use({ storageState: LIBRARIES.service });

test.beforeEach(async ({ page }) => {
  // Headless Chromium has no language packs, so this stands in for its Translator API.
  await page.addInitScript(() => {
    window.Translator = {
      availability: async ({ targetLanguage }) =>
        ({ es: "available", fr: "downloadable" })[targetLanguage] ?? "unavailable",
      create: async () => ({ translate: async (text) => `es: ${text}`, destroy: () => undefined }),
    };
  });
  await page.goto("/");
});

async function openTranslation(page, title) {
  await openSong(page, title);
  await getButton(page, "More actions").click();
  await getButton(page, "Translate lyrics").click();
}

test("each language shows its availability", async ({ page }) => {
  await openTranslation(page, "Amazing Grace");
  await expect(getButton(page, /^(Nepali|French|Spanish)/)).toContainText([
    "No translator",
    "one-time download",
    "Ready",
  ]);
});

test("a machine translation is kept under the original and marked", async ({ page }) => {
  await openTranslation(page, "Amazing Grace");
  await getButton(page, /^Spanish/).click();
  await getButton(page, "Save").click();
  await expect(page.getByTestId("chart")).toContainText("es: That saved a wretch like me");
  await expect(getVisibleText(page, "The second language is machine-made.")).toBeVisible();
});

test("a language without a translator can be typed in", async ({ page }) => {
  await openTranslation(page, "Amazing Grace");
  await getButton(page, /^Nepali/).click();
  await page.getByLabel("That saved a wretch like me").fill("मजस्तो पापीलाई बचायो");
  await getButton(page, "Save").click();
  await expect(page.getByTestId("chart")).toContainText("मजस्तो पापीलाई बचायो");
});

test("a language whose download never ends can be typed in", async ({ page }) => {
  await page.evaluate(() => {
    window.Translator.create = () => new Promise(() => undefined);
  });
  await openTranslation(page, "Amazing Grace");
  await getButton(page, /^French.*one-time download/).click();
  await getButton(page, "Type it in instead").click();
  await expect(page.getByLabel("That saved a wretch like me")).toBeEditable();
});

test("Devanagari lyrics can be romanised", async ({ page }) => {
  await openTranslation(page, "धन्यवाद येशू");
  await getButton(page, /^Romanised/).click();
  await getButton(page, "Save").click();
  await expect(page.getByTestId("chart")).toContainText("dhanyawaad yeshu, tapaainko mahimaa hos");
});

test("copied lines fill the fields in order", async ({ page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await openTranslation(page, "Amazing Grace");
  await getButton(page, /^Nepali/).click();
  const fields = await page.getByRole("textbox").all();
  const lines = fields.map((_, index) => `हरफ ${index}`);
  await page.evaluate((text) => navigator.clipboard.writeText(text), lines.join("\r\n\r\n"));
  await getButton(page, "Paste all lines").click();
  await expect(fields.at(-1)).toHaveValue(lines.at(-1));
});
