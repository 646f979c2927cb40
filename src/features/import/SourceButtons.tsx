import { useLingui } from "@lingui/react/macro";
import { MAX_IMPORT_FILE_COUNT } from "@worship/core/import/import-limits";
import { PRESSED_SCALES, RADII, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { pickFiles } from "@/lib/device/pick-files";
import { Touchable } from "@/src/components/controls/Touchable";
import { showToast } from "@/src/components/overlays/toast";
import { Notice } from "@/src/components/states/Notice";
import { Icon } from "@/src/components/text/Icon";
import { Text } from "@/src/components/text/Text";
import { createThemedStyles } from "@/src/components/theme/use-theme";
import { selectSources, useSelection } from "./start-import";

export function SourceButtons({
  onOpenSheet,
}: {
  onOpenSheet: (sheet: "photo" | "paste") => void;
}): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const fileCount = useSelection(({ rejectedFileCount }) => rejectedFileCount);
  const chooseFiles = (): void =>
    void pickFiles({ multiple: true }).then(selectSources, () =>
      showToast(t`The file picker could not be opened. Try again.`),
    );
  const buttons = [
    { icon: "folder-open-outline", label: t`Choose files`, onPress: chooseFiles },
    { icon: "camera-outline", label: t`Scan a page`, onPress: () => onOpenSheet("photo") },
    { icon: "content-paste", label: t`Paste text`, onPress: () => onOpenSheet("paste") },
  ] as const;
  return (
    <>
      <View style={styles.row}>
        {buttons.map(({ icon, label, onPress }) => (
          <Touchable
            key={icon}
            pressedScale={PRESSED_SCALES.button}
            style={styles.button}
            onPress={onPress}
          >
            <Icon name={icon} />
            <Text variant="button" style={styles.label}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
      {fileCount > 0 && (
        <Notice
          tone="error"
          message={t`You chose ${fileCount} files. Import at most ${MAX_IMPORT_FILE_COUNT} at a time.`}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", gap: SPACING.sm },
  button: {
    flex: 1,
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: 2,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.tonal,
  },
  label: { maxWidth: "100%", textAlign: "center" },
}));
