import { useLingui } from "@lingui/react/macro";
import { MAX_PROMPT_LENGTH } from "@worship/core/assistant/reply";
import { RADII, SPACING } from "@worship/tokens";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { IconButton } from "@/src/components/controls/IconButton";
import { PlainTextInput } from "@/src/components/forms/PlainTextInput";
import { createThemedStyles } from "@/src/components/theme/use-theme";
import { useChatSession } from "../use-chat-session";

const MAX_INPUT_HEIGHT = 120;

export function Composer({ onSubmit }: { onSubmit: (prompt: string) => void }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const draft = useChatSession((session) => session.draft);
  const canSend = useChatSession(({ pendingPrompt }) => !pendingPrompt) && draft.trim() !== "";
  const [isFocused, setIsFocused] = useState(false);
  const submitDraft = (): void => {
    if (!canSend) return;
    useChatSession.setState({ draft: "" });
    onSubmit(draft.trim());
  };
  return (
    <View style={styles.bar}>
      <View style={[styles.field, isFocused && styles.focused]}>
        <PlainTextInput
          multiline
          aria-label={t`Message to the assistant`}
          placeholder={t`Ask a question`}
          value={draft}
          maxLength={MAX_PROMPT_LENGTH}
          returnKeyType="send"
          submitBehavior="blurAndSubmit"
          // react-native-web reads only this older form of submitBehavior.
          blurOnSubmit
          onChangeText={(text) => useChatSession.setState({ draft: text })}
          onSubmitEditing={submitDraft}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
      <IconButton
        icon="arrow-up"
        variant="filled"
        label={t({ message: "Send", context: "chat message" })}
        disabled={!canSend}
        onPress={submitDraft}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingLeft: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  field: {
    flex: 1,
    flexDirection: "row",
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
  focused: { borderColor: colors.primary },
  input: { maxHeight: MAX_INPUT_HEIGHT, paddingVertical: SPACING.sm },
}));
