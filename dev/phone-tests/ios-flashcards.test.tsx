import { beforeAll, expect, jest, test } from "@jest/globals";
import { i18n } from "@lingui/core";
import { I18nProvider } from "@lingui/react";
import { render } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { FlashcardView } from "@/src/features/learn/flashcards/FlashcardView";

jest.mock("@/lib/bible/use-passage", () => ({
  usePassage: () => ({ data: { text: "Jesus wept." } }),
}));
jest.mock("@/lib/storage/use-database", () => ({
  useDatabaseQuery: () => ({ data: "JHN 11:35" }),
}));
jest.mock("@/lib/bible/local-bibles", () => ({}));
jest.mock("@/src/components/bible/PassageView", () => ({ PassageView: () => null }));
jest.mock("@/src/components/diagrams/ChordShapeBrowser", () => ({ ChordShapeBrowser: () => null }));
jest.mock("@/src/features/learn/glossary/use-glossary", () => ({
  useGlossary: () => ({ data: [{ id: "capo", title: { en: "Capo" }, body: { en: "A clamp." } }] }),
}));

function createCard(subject, isRevealed) {
  return (
    <I18nProvider i18n={i18n}>
      <FlashcardView subject={subject} isRevealed={isRevealed} />
    </I18nProvider>
  );
}

beforeAll(() => i18n.loadAndActivate({ locale: "en", messages: {} }));

test.each([
  [{ deck: "terms", termId: "capo" }, "A clamp."],
  [{ deck: "chords", instrument: "guitar", symbol: "G" }, "Frets: 3 2 0 0 0 3"],
  [{ deck: "keys", tonic: "D" }, "F# · C#"],
  [{ deck: "nashville", tonic: "G", degree: 6 }, "Em"],
  [{ deck: "verses", translationId: "WEB", reference: "JHN 11:35" }, "Jesus wept."],
])("VoiceOver speaks the answer of %j once, when it is revealed", async (subject, expectedText) => {
  const announceText = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  const { rerender } = await render(createCard(subject, false));
  await rerender(createCard(subject, true));
  expect(announceText.mock.calls).toEqual([[expectedText]]);
});
