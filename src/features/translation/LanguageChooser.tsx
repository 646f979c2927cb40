import { useLingui } from "@lingui/react/macro";
import { useMutation } from "@tanstack/react-query";
import { containsDevanagari } from "@worship/core/text/devanagari";
import type { LyricTranslation } from "@worship/core/translation/lyric-translation";
import { romanizeLyrics } from "@worship/core/translation/romanize-lyrics";
import { type ReactNode, useState } from "react";
import { deviceTranslator } from "@/lib/translation/device-translator";
import type { TranslationAvailability } from "@/lib/translation/translator-types";
import { Button } from "@/src/components/controls/Button";
import { RowCard } from "@/src/components/layout/RowCard";
import { ListRow } from "@/src/components/layout/ListRow";
import { ScrollContent } from "@/src/components/layout/ScrollContent";
import { RowSection } from "@/src/components/layout/RowSection";
import { Notice } from "@/src/components/states/Notice";
import { ProgressBar } from "@/src/components/states/ProgressBar";
import { Skeleton } from "@/src/components/states/Skeleton";
import { LanguageRow } from "./LanguageRow";
import { TARGET_LANGUAGES } from "./target-languages";

interface LanguageChooserProps {
  /** The song's language. */
  readonly source: string;
  readonly originals: string[];
  readonly onDraft: (draft: LyricTranslation) => void;
}

export function LanguageChooser({ source, originals, onDraft }: LanguageChooserProps): ReactNode {
  const { t } = useLingui();
  const [downloadFraction, setDownloadFraction] = useState(1);
  const translation = useMutation({
    mutationFn: (target: string) =>
      deviceTranslator.translateLines(originals, { source, target }, setDownloadFraction),
  });
  const openDraft = (language: string, machineLines: readonly string[]): void =>
    onDraft({
      language,
      isMachineMade: machineLines.length > 0,
      lines: originals.map((original, index) => ({
        original,
        translation: machineLines[index] ?? "",
      })),
    });
  const selectLanguage = (target: string, availability: TranslationAvailability): void => {
    if (availability === "unavailable") return openDraft(target, []);
    setDownloadFraction(availability === "available" ? 1 : 0);
    translation.mutate(target, { onSuccess: (lines) => openDraft(target, lines) });
  };

  // Without a connection, a language's download neither finishes nor fails.
  const requestedTarget = translation.variables;
  const manualEntryButton = requestedTarget ? (
    <Button
      variant="outlined"
      label={t`Type it in instead`}
      onPress={() => openDraft(requestedTarget, [])}
    />
  ) : null;

  if (translation.isPending) {
    const isDownloading = downloadFraction < 1;
    const message = isDownloading ? t`Downloading the language` : t`Translating on this device`;
    return (
      <ScrollContent>
        <Notice message={message}>
          {manualEntryButton}
          <Button variant="text" label={t`Choose another language`} onPress={translation.reset} />
        </Notice>
        {isDownloading && downloadFraction > 0 ? (
          <ProgressBar label={message} fraction={downloadFraction} />
        ) : (
          <Skeleton />
        )}
      </ScrollContent>
    );
  }
  return (
    <ScrollContent>
      {translation.isError && (
        <Notice
          tone="error"
          message={t`The lyrics were not translated. If the language needs a download, finish it and try again.`}
        >
          {manualEntryButton}
        </Notice>
      )}
      {originals.some(containsDevanagari) && (
        <RowCard>
          <ListRow
            icon="alphabetical-variant"
            title={t`Romanised`}
            subtitle={t`The same words in English letters`}
            onPress={() =>
              openDraft(
                `${source}-Latn`,
                originals.map((line) => romanizeLyrics(line, source)),
              )
            }
          />
        </RowCard>
      )}
      <RowSection title={t`Translate into`}>
        {[...TARGET_LANGUAGES]
          .filter(([target]) => target !== source)
          .map(([target, name]) => (
            <LanguageRow
              key={target}
              name={t(name)}
              pair={{ source, target }}
              onPress={(availability) => selectLanguage(target, availability)}
            />
          ))}
      </RowSection>
    </ScrollContent>
  );
}
