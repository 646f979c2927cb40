import { useLingui } from "@lingui/react/macro";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";
import { type Photo, pickPhoto } from "@/lib/import/pick-photo";
import { ListRow } from "@/src/components/layout/ListRow";
import { Notice } from "@/src/components/states/Notice";
import { PermissionNotice } from "@/src/components/states/PermissionNotice";
import { Text } from "@/src/components/text/Text";

/** Offers the camera and the gallery, below a hint or the reason that the last attempt failed. */
export function PhotoSourceList({ onPicked }: { onPicked: (photo: Photo) => void }): ReactNode {
  const { t } = useLingui();
  const picker = useMutation({
    mutationFn: pickPhoto,
    onSuccess: (result) => {
      if (typeof result !== "string") onPicked(result);
    },
  });
  const isCameraDenied = picker.data === "permission-denied";
  const failureMessage =
    picker.variables === "camera"
      ? t`The photo could not be taken. Try again, or choose a photo that you already have.`
      : t`The photo could not be opened. Try again, or use another one.`;
  return (
    <>
      {picker.isError && <Notice tone="error" message={failureMessage} />}
      {isCameraDenied && (
        <PermissionNotice
          message={t`The camera is needed to photograph a chord sheet. Allow it in settings, or choose a photo that you already have.`}
        />
      )}
      {!picker.isError && !isCameraDenied && (
        <Text color="textMuted">{t`Lay a printed sheet flat and fill the frame with it. The photo is read on this device.`}</Text>
      )}
      <View>
        <ListRow
          icon="camera-outline"
          title={t`Take a photo`}
          disabled={picker.isPending}
          onPress={() => picker.mutate("camera")}
        />
        <ListRow
          icon="image-outline"
          title={t`Choose a photo`}
          disabled={picker.isPending}
          onPress={() => picker.mutate("gallery")}
        />
      </View>
    </>
  );
}
