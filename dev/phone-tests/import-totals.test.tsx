import { beforeAll, expect, jest, test } from "@jest/globals";
import { i18n } from "@lingui/core";
import { I18nProvider } from "@lingui/react";
import { render, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";
import { ImportTotals } from "@/src/features/import/ImportTotals";

const COUNTS = { clean: 2, check: 0, duplicate: 0, saved: 1, skipped: 0, failed: 4 };
const RESULT_TEXT = "Found 3, Saved 1, Failed 4";

function createTotals(isBusy) {
  return (
    <I18nProvider i18n={i18n}>
      <ImportTotals counts={COUNTS} isBusy={isBusy} />
    </I18nProvider>
  );
}

beforeAll(() => i18n.loadAndActivate({ locale: "en", messages: {} }));

test("the result is announced once on iOS, and left to the live region on Android", async () => {
  const announceText = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  const { rerender } = await render(createTotals(true));
  await rerender(createTotals(false));
  expect(announceText.mock.calls).toEqual(Platform.select({ ios: [[RESULT_TEXT]], android: [] }));
});

test.each([
  [true, { "aria-live": "off" }],
  [false, { "aria-live": "polite", "aria-label": RESULT_TEXT }],
])("with isBusy %s, the live region has %j", async (isBusy, expectedProps) => {
  await render(createTotals(isBusy));
  expect(screen.getByTestId("import-totals").props).toMatchObject(expectedProps);
});
