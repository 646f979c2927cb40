import { useLingui } from "@lingui/react/macro";
import type { Bible, Translation } from "@worship/core/bible/bible";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { BibleLibrary } from "@/lib/bible/use-bible-library";
import { Button } from "@/src/components/controls/Button";
import { IconButton } from "@/src/components/controls/IconButton";
import { Sheet } from "@/src/components/overlays/Sheet";
import { DownloadOffer } from "./DownloadOffer";
import { setTranslationPinned, useIsPinned } from "./saved-translations";
import { TranslationRow } from "./TranslationRow";

interface TranslationSheetProps {
  readonly title: string;
  readonly library: BibleLibrary;
  readonly selectedBible: Bible | undefined;
  readonly excludedBible?: Bible;
  readonly onSelect: (translationId: string) => void;
  readonly onTurnOff?: () => void;
  readonly onClose: () => void;
}

function PinButton({ translation }: { translation: Translation }): ReactNode {
  const { t } = useLingui();
  const isPinned = useIsPinned(translation);
  const { abbreviation } = translation;
  return (
    <IconButton
      icon={isPinned ? "star" : "star-outline"}
      label={isPinned ? t`Unpin ${abbreviation}` : t`Pin ${abbreviation}`}
      onPress={() => setTranslationPinned(translation, !isPinned)}
    />
  );
}

/** Picks one of the user's translations. It makes no network request. */
export function TranslationSheet({
  title,
  library,
  selectedBible,
  excludedBible,
  onSelect,
  onTurnOff,
  onClose,
}: TranslationSheetProps): ReactNode {
  const { t, i18n } = useLingui();
  const runAndClose = (action: () => void): void => {
    onClose();
    action();
  };
  const footer = (
    <>
      {onTurnOff && (
        <Button variant="text" label={t`Turn off`} onPress={() => runAndClose(onTurnOff)} />
      )}
      <Button
        variant="tonal"
        icon="web"
        label={t`More translations`}
        onPress={() => runAndClose(() => router.push("/translations"))}
      />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      {i18n.locale === "hi" && <DownloadOffer language="hi" onOpen={onClose} />}
      <DownloadOffer language="ne" onOpen={onClose} />
      <View>
        {library.bibles
          .filter((bible) => bible !== excludedBible)
          .map(({ translation }) => (
            <TranslationRow
              key={translation.id}
              translation={translation}
              isSelected={translation === selectedBible?.translation}
              onPress={() => runAndClose(() => onSelect(translation.id))}
              trailing={<PinButton translation={translation} />}
            />
          ))}
      </View>
    </Sheet>
  );
}
