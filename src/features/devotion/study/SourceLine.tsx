import { useLingui } from "@lingui/react/macro";
import { STUDY_SOURCE_NAMES, type StudySource } from "@worship/core/study/study-sources";
import type { UiLanguage } from "@worship/core/text/ui-language";
import type { ReactNode } from "react";
import { Text } from "@/src/components/text/Text";

/** Credits a source, and says when its text is not in the interface language. */
export function SourceLine({
  source,
  language,
}: {
  source: StudySource;
  language?: UiLanguage;
}): ReactNode {
  const { t, i18n } = useLingui();
  const sourceName = STUDY_SOURCE_NAMES[source];
  const credit =
    source === "app" ? t`Source: ${sourceName}, written with AI` : t`Source: ${sourceName}`;
  const isUntranslated = language !== undefined && language !== i18n.locale;
  return (
    <Text variant="label" color="textMuted">
      {isUntranslated ? t`${credit} (in English)` : credit}
    </Text>
  );
}
