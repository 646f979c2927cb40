import { useLingui } from "@lingui/react/macro";
import { isLocalTranslation, type Translation } from "@worship/core/bible/bible";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { deleteDownload } from "@/lib/bible/download-repository";
import { useBibleSettings } from "@/lib/bible/use-bible-settings";
import { useDatabase } from "@/lib/storage/use-database";
import { reportWriteFailure } from "@/lib/storage/write-failures";
import { Button } from "@/src/components/controls/Button";
import { SwitchRow } from "@/src/components/controls/SwitchRow";
import { ListRow } from "@/src/components/layout/ListRow";
import { Dialog } from "@/src/components/overlays/Dialog";
import { Sheet } from "@/src/components/overlays/Sheet";
import {
  forgetTranslation,
  saveOnlineTranslation,
  setTranslationPinned,
  useIsPinned,
} from "./saved-translations";
import { TranslationNotice } from "./TranslationNotice";
import { useDownload } from "./use-download";

export function TranslationDetailsSheet({
  translation,
  onClose,
}: {
  translation: Translation;
  onClose: () => void;
}): ReactNode {
  const { t } = useLingui();
  const database = useDatabase();
  const isPinned = useIsPinned(translation);
  const [, beginDownload] = useDownload(translation);
  const [isRemovalDialogOpen, setIsRemovalDialogOpen] = useState(false);
  const { id, name, abbreviation, storage } = translation;
  const isSavedOnline = useBibleSettings(({ onlineTranslations }) =>
    onlineTranslations.some((saved) => saved.id === id),
  );

  const openInReader = (): void => {
    saveOnlineTranslation(translation);
    useBibleSettings.setState({ readerTranslationId: id });
    onClose();
    router.dismissTo("/bible");
  };
  const downloadTranslation = (): void => {
    beginDownload();
    onClose();
  };
  const removeFromList = (): void => {
    forgetTranslation(id);
    onClose();
  };

  return (
    <Sheet
      title={name}
      onClose={onClose}
      footer={
        <Button
          icon="book-open-page-variant-outline"
          label={isLocalTranslation(translation) ? t`Read now` : t`Read online`}
          onPress={openInReader}
        />
      }
    >
      <View>
        <SwitchRow
          icon="star-outline"
          title={t`Pin to the top`}
          value={isPinned}
          onChange={(value) => setTranslationPinned(translation, value)}
        />
        {storage === "online" && (
          <ListRow
            icon="download-outline"
            title={t`Download`}
            subtitle={t`To read and search without a connection`}
            onPress={downloadTranslation}
          />
        )}
        {storage === "online" && isSavedOnline && (
          <ListRow
            isDestructive
            icon="playlist-remove"
            title={t`Remove from your translations`}
            onPress={removeFromList}
          />
        )}
        {storage === "downloaded" && (
          <ListRow
            isDestructive
            icon="trash-can-outline"
            title={t`Remove the download`}
            onPress={() => setIsRemovalDialogOpen(true)}
          />
        )}
      </View>
      <TranslationNotice translation={translation} />
      {isRemovalDialogOpen && (
        <Dialog
          isDestructive
          icon="trash-can-outline"
          title={t`Remove the download?`}
          message={t`You will need a connection to read ${abbreviation} again. Your highlights and notes stay.`}
          confirmLabel={t`Remove`}
          onConfirm={() =>
            void deleteDownload(database, id).then(removeFromList, reportWriteFailure)
          }
          onCancel={() => setIsRemovalDialogOpen(false)}
        />
      )}
    </Sheet>
  );
}
