import { useLingui } from "@lingui/react/macro";
import { listSuggestions } from "@worship/core/assistant/suggestions";
import { SPACING } from "@worship/tokens";
import { type ComponentProps, type ReactNode, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { GiftedChat, type IMessage } from "react-native-gifted-chat";
import type { ChatMessage } from "@/lib/assistant/chat-repository";
import { useSettings } from "@/lib/settings/use-settings";
import { createKeyBindingProps } from "@/src/components/controls/key-bindings";
import { QueryView } from "@/src/components/states/QueryView";
import { Text } from "@/src/components/text/Text";
import { SafetyNote } from "../SafetyNote";
import { useChatSession } from "../use-chat-session";
import { Composer } from "./Composer";
import { PromptMessage, ReplyMessage } from "./Messages";
import { Suggestions } from "./Suggestions";
import { useChatMessages } from "./use-chat-messages";

interface ListMessage extends IMessage {
  readonly reply?: ChatMessage;
}

type ListRef = NonNullable<ComponentProps<typeof GiftedChat<ListMessage>>["messagesContainerRef"]>;

const USER = { _id: "user" };
const SCROLL_STEPS = { line: 48, page: 240 };

function convertMessage(message: ChatMessage): ListMessage {
  const { id, text, role, createdAt } = message;
  return {
    _id: id,
    text,
    createdAt: new Date(createdAt),
    user: { _id: role },
    reply: role === "assistant" ? message : undefined,
  };
}

export function Conversation({
  chatId,
  onSend,
}: {
  chatId: string;
  onSend: (prompt: string) => void;
}): ReactNode {
  const { t } = useLingui();
  const language = useSettings((settings) => settings.uiLang);
  const subject = useChatSession((session) => session.subject);
  const pendingText = useChatSession(({ pendingPrompt }) =>
    pendingPrompt?.chatId === chatId ? pendingPrompt.text : null,
  );
  const listRef = useRef(null) as unknown as ListRef;
  const scrollOffset = useRef(0);
  const messagesQuery = useChatMessages(chatId);
  const savedMessages = (messagesQuery.data ?? []).map(convertMessage).reverse();
  const messages = pendingText
    ? [{ _id: "pending", text: pendingText, createdAt: 0, user: USER }, ...savedMessages]
    : savedMessages;
  const isInverted = messages.length > 0;

  /** Shows a long reply from its prompt down, where the inverted list would show its end. */
  const scrollToLatestPrompt = (): void => {
    if (messages.length > 1)
      listRef.current?.scrollToIndex({
        index: pendingText ? 0 : 1,
        viewPosition: 1,
        animated: false,
      });
  };

  /** Replaces the browser's key handling, which scrolls an inverted list backwards. */
  const scrollDownBy = (distance: number): void =>
    listRef.current?.scrollToOffset({
      offset: scrollOffset.current + (isInverted ? -distance : distance),
      animated: false,
    });

  return (
    <QueryView query={messagesQuery}>
      {() => (
        <GiftedChat<ListMessage>
          messages={messages}
          user={USER}
          isInverted={isInverted}
          renderFooter={() =>
            pendingText === null ? null : (
              <Text
                role="status"
                variant="quote"
                color="textMuted"
                style={styles.status}
              >{t`Finding an answer…`}</Text>
            )
          }
          isDayAnimationEnabled={false}
          // The sheet already avoids the keyboard.
          disableKeyboardProvider
          keyboardAvoidingViewProps={{ enabled: false }}
          messagesContainerRef={listRef}
          listProps={{
            ...createKeyBindingProps({
              ArrowDown: () => scrollDownBy(SCROLL_STEPS.line),
              ArrowUp: () => scrollDownBy(-SCROLL_STEPS.line),
              PageDown: () => scrollDownBy(SCROLL_STEPS.page),
              PageUp: () => scrollDownBy(-SCROLL_STEPS.page),
            }),
            role: "region",
            "aria-label": t`Conversation`,
            onScroll: ({ contentOffset }) => {
              scrollOffset.current = contentOffset.y;
            },
            // renderChatEmpty would be drawn upside down.
            ListEmptyComponent: (
              <View style={styles.welcome}>
                <Text
                  variant="quote"
                  color="textMuted"
                >{t`Ask about the Bible, your songs, music or this app, in English, Nepali or Hindi.`}</Text>
                <Suggestions prompts={listSuggestions(subject, language)} onSend={onSend} />
                <SafetyNote />
              </View>
            ),
            // Cells report their layout after the list's content size changes.
            onContentSizeChange: () => requestAnimationFrame(scrollToLatestPrompt),
            onScrollToIndexFailed: () => listRef.current?.scrollToOffset({ offset: 0 }),
          }}
          renderDay={() => null}
          renderMessage={({ currentMessage: { reply, text } }) =>
            reply ? <ReplyMessage message={reply} onSend={onSend} /> : <PromptMessage text={text} />
          }
          renderInputToolbar={<Composer onSubmit={onSend} />}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md },
  welcome: { gap: SPACING.md, padding: SPACING.xl },
});
