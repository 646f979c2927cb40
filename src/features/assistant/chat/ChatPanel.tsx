import { useLingui } from "@lingui/react/macro";
import { useMutation, useQuery } from "@tanstack/react-query";
import { formatAnswer } from "@worship/core/assistant/answer";
import { precompileLookups } from "@worship/core/assistant/precompile-lookups";
import { createFallbackSources, loadSources, type Sources } from "@worship/core/assistant/sources";
import { SPACING } from "@worship/tokens";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { loadUserData } from "@/lib/assistant/load-user-data";
import { useCurrentSubject } from "@/lib/assistant/use-assistant-subject";
import { bundledContent } from "@/lib/content/bundled-content";
import { useServices } from "@/lib/services/services";
import { useDatabase } from "@/lib/storage/use-database";
import { Chip } from "@/src/components/controls/Chip";
import { IconButton } from "@/src/components/controls/IconButton";
import { showToast } from "@/src/components/overlays/toast";
import { Text } from "@/src/components/text/Text";
import { VoiceOverAnnouncement } from "@/src/components/text/VoiceOverAnnouncement";
import { createThemedStyles } from "@/src/components/theme/use-theme";
import { startNewChat, useChatSession } from "../use-chat-session";
import { ConsentDialog } from "./ConsentDialog";
import { Conversation } from "./Conversation";
import { SavedChats } from "./SavedChats";
import { sendPrompt } from "./send-prompt";
import { useChatMessages } from "./use-chat-messages";
import { useSubjectLabel } from "./use-subject-label";

const SUBJECT_ICONS = {
  song: "music-note",
  setlist: "playlist-music",
  passage: "book-open-variant",
} as const;

export function loadBundledSources(): Promise<Sources> {
  return loadSources(bundledContent).catch(() => createFallbackSources(bundledContent));
}

export function ChatPanel({
  waitForSources,
}: {
  waitForSources: () => Promise<Sources>;
}): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const database = useDatabase();
  const { firebase } = useServices();
  const chatId = useChatSession((session) => session.chatId);
  const subject = useChatSession((session) => session.subject);
  const resolveConsent = useChatSession((session) => session.resolveConsent);
  const subjectLabel = useSubjectLabel(subject);
  const [showsSavedChats, setShowsSavedChats] = useState(false);
  const isConversationLoaded = useChatMessages(chatId).isSuccess;
  // Prepares the engine and reads the library while the user types, after the chat has appeared.
  useQuery({
    queryKey: ["assistant-preparation"],
    queryFn: async () => {
      await Promise.all([waitForSources().then(precompileLookups), loadUserData(database)]);
      return null;
    },
    enabled: isConversationLoaded,
  });
  const { mutate: submitPrompt, data: newReply } = useMutation({
    mutationFn: (prompt: string) => sendPrompt({ database, waitForSources, firebase }, prompt),
    onError: () => showToast(t`The assistant could not answer. Try again.`),
  });

  return (
    <>
      <View style={styles.toolbar}>
        <View style={styles.subject}>
          {showsSavedChats && <Text variant="bodyStrong" color="textMuted">{t`Saved chats`}</Text>}
          {subject && subjectLabel && !showsSavedChats ? (
            <Chip
              icon={SUBJECT_ICONS[subject.type]}
              trailingIcon="close"
              label={subjectLabel}
              numberOfLines={1}
              aria-label={t`Remove the context: ${subjectLabel}`}
              onPress={() => useChatSession.setState({ subject: null })}
            />
          ) : null}
        </View>
        <IconButton
          icon="history"
          label={t`Saved chats`}
          variant={showsSavedChats ? "tonal" : "plain"}
          aria-expanded={showsSavedChats}
          onPress={() => setShowsSavedChats(!showsSavedChats)}
        />
        <IconButton
          icon="square-edit-outline"
          label={t`New chat`}
          onPress={() => {
            startNewChat(useCurrentSubject.getState());
            setShowsSavedChats(false);
          }}
        />
      </View>
      {showsSavedChats ? (
        <SavedChats onOpened={() => setShowsSavedChats(false)} />
      ) : (
        <Conversation key={chatId} chatId={chatId} onSend={submitPrompt} />
      )}
      <VoiceOverAnnouncement text={newReply ? formatAnswer(newReply.answer) : ""} />
      {resolveConsent && <ConsentDialog subjectLabel={subjectLabel} onAnswer={resolveConsent} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  subject: { flex: 1, alignItems: "flex-start" },
}));
