import { useLingui } from "@lingui/react/macro";
import { isLocalTranslation } from "@worship/core/bible/bible";
import { router } from "expo-router";
import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { useBibleLibrary } from "@/lib/bible/use-bible-library";
import { Button } from "@/src/components/controls/Button";

/** Links to the catalog of `language` when no Bible on the device is in it. */
export function DownloadOffer({
  language,
  style,
  onOpen,
}: {
  language: "ne" | "hi";
  style?: StyleProp<ViewStyle>;
  onOpen?: () => void;
}): ReactNode {
  const { t } = useLingui();
  const { data: library } = useBibleLibrary();
  if (
    !library ||
    library.bibles.some(
      ({ translation }) => translation.lang === language && isLocalTranslation(translation),
    )
  )
    return null;
  const openCatalog = (): void => {
    onOpen?.();
    router.push({ pathname: "/translations", params: { language } });
  };
  return (
    <Button
      variant="tonal"
      icon="download-outline"
      label={language === "hi" ? t`Download a Hindi Bible` : t`Download a Nepali Bible`}
      style={style}
      onPress={openCatalog}
    />
  );
}
