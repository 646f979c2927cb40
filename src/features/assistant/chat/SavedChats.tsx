import { useLingui } from "@lingui/react/macro";
import { SPACING } from "@worship/tokens";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CHAT_TABLES, type ChatSummary, listChats } from "@/lib/assistant/chat-repository";
import { formatDate } from "@/lib/i18n/format-date";
import { useDatabaseQuery } from "@/lib/storage/use-database";
import { IconButton } from "@/src/components/controls/IconButton";
import { ListRow } from "@/src/components/layout/ListRow";
import { VirtualList } from "@/src/components/layout/VirtualList";
import { useUndoableDelete } from "@/src/components/overlays/use-undoable-delete";
import { EmptyState } from "@/src/components/states/EmptyState";
import { QueryView } from "@/src/components/states/QueryView";
import { useChatSession } from "../use-chat-session";

export function SavedChats({ onOpened }: { onOpened: () => void }): ReactNode {
  const { t, i18n } = useLingui();
  const chatsQuery = useDatabaseQuery({
    queryKey: ["chats"],
    tables: CHAT_TABLES,
    load: listChats,
  });
  const deleteRow = useUndoableDelete();

  const renderChat = ({
    item: { id, title, context, createdAt },
  }: {
    item: ChatSummary;
  }): ReactElement => (
    <View style={styles.row}>
      <View style={styles.title}>
        <ListRow
          title={title}
          subtitle={formatDate(i18n, new Date(createdAt))}
          onPress={() => {
            useChatSession.setState({ chatId: id, subject: context });
            onOpened();
          }}
        />
      </View>
      <IconButton
        icon="trash-can-outline"
        label={t`Delete the chat: ${title}`}
        onPress={() =>
          deleteRow({
            table: "chats",
            id,
            message: t`Chat deleted`,
            onDeleted: () => useChatSession.setState({ consentKey: null }),
          })
        }
      />
    </View>
  );

  return (
    <QueryView query={chatsQuery}>
      {(chats) =>
        chats.length > 0 ? (
          <VirtualList data={chats} keyExtractor={({ id }) => id} renderItem={renderChat} />
        ) : (
          <EmptyState
            icon="history"
            title={t`No saved chats`}
            message={t`Ask something, and the chat is kept here on this device.`}
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.md,
  },
  title: { flex: 1 },
});
