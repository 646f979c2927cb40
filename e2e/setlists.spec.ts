import { createService, getButton, getVisibleByTestId, openService } from "./support/app";
import { LIBRARIES } from "./support/libraries";
import { expect, test } from "./support/test";

test.use({ storageState: LIBRARIES.service });

test.describe("a service with two songs", () => {
  test.beforeEach(({ page }) => openService(page, "Morning"));

  test("an item's duration changes the total and later start times", async ({ page }) => {
    await page.getByTestId("set-item").first().click();
    await page.getByLabel("Duration").fill("10");
    await getButton(page, "Save").click();
    await expect(page.getByTestId("service-total")).toHaveText("Total about 12 min");
    await expect(page.getByTestId("set-item").last()).toContainText("10:00");
  });

  test("an order set with the move buttons survives a restart", async ({ page }) => {
    await getButton(page, "Reorder").click();
    await getButton(page, "Move Amazing Grace down").click();
    await expect(getButton(page, "Move Amazing Grace down")).toBeDisabled();
    await page.reload();
    await expect(page.getByTestId("set-item")).toHaveText([/धन्यवाद/, /Amazing Grace/]);
  });

  test("dragging an item reorders the service", async ({ page }) => {
    const handle = page.getByTestId("drag-handle").first();
    const otherItem = page.getByTestId("set-item").filter({ hasText: "धन्यवाद" });
    // The list ignores a press until it has measured its items, so each attempt presses again.
    await expect(async () => {
      await page.mouse.up();
      await handle.hover();
      const { x, y } = await handle.boundingBox();
      await page.mouse.down();
      await page.mouse.move(x + 20, y + 130, { steps: 20 });
      await expect
        .poll(async () => (await otherItem.boundingBox()).y, { timeout: 3000 })
        .toBeLessThan(y + 20);
    }).toPass();
    await page.mouse.up();
    await expect(page.getByTestId("set-item")).toHaveText([/धन्यवाद/, /Amazing Grace/]);
  });

  test("a key for one service is used in its performance", async ({ page }) => {
    await page.getByTestId("set-item").first().click();
    await getButton(page, "Key for this service: As written").click();
    await page.getByRole("radio", { name: "Bb", exact: true }).click();
    await getButton(page, "Save").click();
    await getButton(page, "Perform").click();
    await expect(getVisibleByTestId(page, "chord").first()).toHaveText("Bb");
  });

  test("a duplicate has the same items", async ({ page }) => {
    await getButton(page, "More actions").click();
    await getButton(page, "Duplicate").click();
    await page.getByLabel("Service name").fill("Next week");
    await getButton(page, "Create").click();
    await expect(page.getByRole("heading", { name: "Next week" })).toBeVisible();
    await expect(getVisibleByTestId(page, "set-item")).toHaveText([/Amazing Grace/, /धन्यवाद/]);
  });
});

test("the template fills an empty service from welcome to sermon", async ({ page }) => {
  await createService(page, "Evening");
  await getButton(page, "Use the template").click();
  await expect(page.getByTestId("set-item")).toContainText(["Welcome", "Sermon"]);
});

test("songs join a template after the opening prayer, or where the user chooses", async ({
  page,
}) => {
  await createService(page, "Evening");
  await getButton(page, "Use the template").click();
  await expect(page.getByTestId("set-item")).toHaveCount(8);
  await getButton(page, "Add song").click();
  await getButton(page, /^Amazing Grace/).click();
  await getButton(page, "After “Amazing Grace”").click();
  await page.getByRole("radio", { name: "After “Sermon”" }).click();
  await getButton(page, /^धन्यवाद/).click();
  await expect(page.getByTestId("set-item")).toContainText([
    "Opening prayer",
    "Amazing Grace",
    "Testimonies",
    "Sermon",
    "धन्यवाद",
    "Closing prayer",
  ]);
});
