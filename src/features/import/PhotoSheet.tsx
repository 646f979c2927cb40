import { useLingui } from "@lingui/react/macro";
import { useMutation } from "@tanstack/react-query";
import { SPACING } from "@worship/tokens";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { type CropArea, cropPhoto, type Photo, rotatePhoto } from "@/lib/import/pick-photo";
import { Button } from "@/src/components/controls/Button";
import { Sheet } from "@/src/components/overlays/Sheet";
import { Notice } from "@/src/components/states/Notice";
import { CropEditor } from "./CropEditor";
import { PhotoSourceList } from "./PhotoSourceList";
import { selectSources } from "./start-import";

const WHOLE_PHOTO: CropArea = { left: 0, right: 1, top: 0, bottom: 1 };

/** Takes or chooses a photo, then crops and turns it. */
export function PhotoSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const [photo, setPhoto] = useState<Photo | null>(null);
  const [cropArea, setCropArea] = useState(WHOLE_PHOTO);
  const photoEdit = useMutation({ mutationFn: (editPhoto: () => Promise<void>) => editPhoto() });

  if (!photo) {
    return (
      <Sheet title={t`Scan a page`} onClose={onClose}>
        <PhotoSourceList onPicked={setPhoto} />
      </Sheet>
    );
  }

  const turnPhoto = async (): Promise<void> => {
    setPhoto(await rotatePhoto(photo));
    setCropArea(WHOLE_PHOTO);
  };
  const importPhoto = async (): Promise<void> => {
    selectSources([await cropPhoto(photo, cropArea, `${t`Photo`}.jpg`)]);
    onClose();
  };
  const footer = (
    <>
      <Button
        variant="text"
        icon="rotate-right"
        label={t`Rotate`}
        disabled={photoEdit.isPending}
        onPress={() => photoEdit.mutate(turnPhoto)}
      />
      <Button
        label={t`Read the page`}
        disabled={photoEdit.isPending}
        onPress={() => photoEdit.mutate(importPhoto)}
      />
    </>
  );
  return (
    <Sheet hasOwnList title={t`Crop to one song`} footer={footer} onClose={onClose}>
      {photoEdit.isError && (
        <View style={styles.notice}>
          <Notice tone="error" message={t`Not saved. Check the free space, then try again.`} />
        </View>
      )}
      <CropEditor photo={photo} area={cropArea} setArea={setCropArea} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.sm },
});
