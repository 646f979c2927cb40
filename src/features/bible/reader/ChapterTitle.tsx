import { useLingui } from "@lingui/react/macro";
import { hasRenumberedVerses, hasUnmappedNumbering } from "@worship/core/bible/align-chapter";
import { createReference, formatReference } from "@worship/core/bible/reference";
import { UI_LANGUAGES } from "@worship/core/text/ui-language";
import { SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSettings } from "@/lib/settings/use-settings";
import { useReferenceLanguage } from "@/src/components/bible/use-reference-language";
import { Notice } from "@/src/components/states/Notice";
import { Text } from "@/src/components/text/Text";
import { DownloadOffer } from "../translations/DownloadOffer";
import type { ChapterContent } from "./use-chapter";

export function ChapterTitle({
  content,
  notice,
}: {
  content: ChapterContent;
  notice: ReactNode;
}): ReactNode {
  const { t } = useLingui();
  const uiLang = useSettings((settings) => settings.uiLang);
  const { book, chapter, books, rows, translations } = content;
  const language = useReferenceLanguage(translations[0]);
  const listing = books.find(({ code }) => code === book);
  const hasOwnName = listing && !UI_LANGUAGES.some((uiLanguage) => uiLanguage === language);
  return (
    <View style={styles.title}>
      <Text variant="eyebrow" color="textMuted" style={styles.centered}>
        {translations.length > 1
          ? translations.map(({ abbreviation }) => abbreviation).join(" · ")
          : translations[0].name}
      </Text>
      <Text
        role="heading"
        variant="screenTitle"
        color="textStrong"
        maxFontSizeMultiplier={1.3}
        style={styles.centered}
      >
        {hasOwnName
          ? `${listing.name} ${chapter}`
          : formatReference(createReference(book, chapter), language)}
      </Text>
      {uiLang !== "en" && <DownloadOffer language={uiLang} style={styles.offer} />}
      {notice}
      {translations
        .filter((_, index) => hasRenumberedVerses(rows, index))
        .map(({ id, abbreviation }) => (
          <Text key={id} variant="supporting" color="textMuted" style={styles.centered}>
            {t`${abbreviation} numbers these verses differently. Its own numbers are in brackets.`}
          </Text>
        ))}
      {hasUnmappedNumbering(rows) && (
        <Notice
          message={t`These translations number this chapter differently, so some verses may not line up.`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.sm,
  },
  offer: { alignSelf: "center", maxWidth: "100%", marginTop: SPACING.sm },
  centered: { textAlign: "center" },
});
