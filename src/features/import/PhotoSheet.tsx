import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import {
  type CropArea,
  cropPhoto,
  type Photo,
  pickPhoto,
  rotatePhoto,
} from "@/lib/import/pick-photo";
import { Button } from "@/src/components/controls/Button";
import { ListRow } from "@/src/components/layout/ListRow";
import { Sheet } from "@/src/components/overlays/Sheet";
import { showToast } from "@/src/components/overlays/toast";
import { PermissionNotice } from "@/src/components/states/PermissionNotice";
import { Text } from "@/src/components/text/Text";
import { CropEditor } from "./CropEditor";
import { selectSources } from "./start-import";

const WHOLE_PHOTO: CropArea = { left: 0, right: 1, top: 0, bottom: 1 };

/** Takes or chooses a photo, then crops and turns it. */
export function PhotoSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const [photo, setPhoto] = useState<Photo | null>(null);
  const [cropArea, setCropArea] = useState(WHOLE_PHOTO);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [isBusy, setIsBusy] = useState(false);

  const runTask = (task: () => Promise<void>): void => {
    setIsBusy(true);
    task()
      .catch(() => showToast(t`The photo could not be opened. Try again, or use another one.`))
      .finally(() => setIsBusy(false));
  };
  const choosePhoto = async (source: "camera" | "gallery"): Promise<void> => {
    const result = await pickPhoto(source);
    setIsCameraDenied(result === "permission-denied");
    if (typeof result !== "string") setPhoto(result);
  };

  if (!photo) {
    return (
      <Sheet title={t`Scan a page`} onClose={onClose}>
        {isCameraDenied ? (
          <PermissionNotice
            message={t`The camera is needed to photograph a chord sheet. Allow it in settings, or choose a photo that you already have.`}
          />
        ) : (
          <Text color="textMuted">{t`Lay a printed sheet flat and fill the frame with it. The photo is read on this device.`}</Text>
        )}
        <View>
          <ListRow
            icon="camera-outline"
            title={t`Take a photo`}
            disabled={isBusy}
            onPress={() => runTask(() => choosePhoto("camera"))}
          />
          <ListRow
            icon="image-outline"
            title={t`Choose a photo`}
            disabled={isBusy}
            onPress={() => runTask(() => choosePhoto("gallery"))}
          />
        </View>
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
        disabled={isBusy}
        onPress={() => runTask(turnPhoto)}
      />
      <Button label={t`Read the page`} disabled={isBusy} onPress={() => runTask(importPhoto)} />
    </>
  );
  return (
    <Sheet hasOwnList title={t`Crop to one song`} footer={footer} onClose={onClose}>
      <CropEditor photo={photo} area={cropArea} setArea={setCropArea} />
    </Sheet>
  );
}
