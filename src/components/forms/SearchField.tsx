import { useLingui } from "@lingui/react/macro";
import { RADII, SPACING } from "@worship/tokens";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { IconButton } from "../controls/IconButton";
import { Icon } from "../text/Icon";
import { createThemedStyles } from "../theme/use-theme";
import { PlainTextInput, type PlainTextInputProps } from "./PlainTextInput";

interface SearchFieldProps extends PlainTextInputProps {
  readonly label: string;
  readonly value: string;
  readonly onChangeText: (text: string) => void;
}

const MAX_QUERY_LENGTH = 200;

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.pill, isFocused && styles.focused]}>
      <Icon name="magnify" color="textMuted" />
      <PlainTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={1.5}
        maxLength={MAX_QUERY_LENGTH}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {inputProps.value ? (
        <IconButton
          icon="close"
          label={t`Clear search`}
          onPress={() => inputProps.onChangeText("")}
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.tonal,
    backgroundColor: colors.tonal,
  },
  focused: { borderColor: colors.primary },
}));
