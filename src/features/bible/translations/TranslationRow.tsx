import { useLingui } from "@lingui/react/macro";
import { isLocalTranslation, type Translation } from "@worship/core/bible/bible";
import { RADII, SIZES, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "@/src/components/controls/Touchable";
import { Icon } from "@/src/components/text/Icon";
import { Text } from "@/src/components/text/Text";
import { createThemedStyles } from "@/src/components/theme/use-theme";

interface TranslationRowProps {
  readonly translation: Translation;
  /** Replaces the storage state after the language. */
  readonly detail?: string;
  readonly isSelected?: boolean;
  readonly onPress: () => void;
  /** A control beside the row. */
  readonly trailing?: ReactNode;
}

export function TranslationRow({
  translation,
  detail,
  isSelected = false,
  onPress,
  trailing,
}: TranslationRowProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const storageText = isLocalTranslation(translation) ? t`Works offline` : t`Online only`;
  return (
    <View testID="translation-row" style={[styles.row, isSelected && styles.selected]}>
      <Touchable aria-current={isSelected} onPress={onPress} style={styles.main}>
        <Text
          variant="quote"
          color="accent"
          numberOfLines={1}
          scale={0.9}
          maxFontSizeMultiplier={1.2}
          style={styles.abbreviation}
        >
          {translation.abbreviation}
        </Text>
        <View style={styles.texts}>
          <Text style={styles.name}>{translation.name}</Text>
          <Text variant="supporting" color="textMuted" style={styles.name}>
            {`${detail ?? storageText} · ${translation.languageName}`}
          </Text>
        </View>
        {isSelected && <Icon name="check" color="accent" size={20} />}
      </Touchable>
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: -SPACING.sm,
    borderRadius: RADII.row,
  },
  selected: { backgroundColor: colors.chip },
  main: {
    flex: 1,
    minHeight: SIZES.row,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    padding: SPACING.sm,
    paddingRight: 0,
    borderRadius: RADII.row,
  },
  abbreviation: { width: 52 },
  texts: { flex: 1 },
  name: { textAlign: "left" },
}));
