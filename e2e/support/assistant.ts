import { expect, type Locator, type Page } from "@playwright/test";
import { getButton } from "./app";

export async function openAssistant(page: Page): Promise<void> {
  await getButton(page, "Open the assistant").click();
  await expect(page.getByLabel("Message to the assistant")).toBeVisible();
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await page.getByLabel("Message to the assistant").fill(text);
  await getButton(page, "Send").click();
}

/** The list is inverted, so the latest reply is the first element. */
export function getLatestReply(page: Page): Locator {
  return page.getByTestId("assistant-reply").first();
}

/** Turns the cloud on and enters `apiKey`. The Settings screen must be open. */
export async function enableCloud(page: Page, apiKey: string): Promise<void> {
  await page.getByRole("switch", { name: /Cloud assistant/ }).click();
  await getButton(page, /^Provider key/).click();
  await page.getByRole("dialog").locator("input").fill(apiKey);
  await getButton(page, "Save").click();
  await expect(page.getByRole("dialog")).toBeHidden();
}
