import type { UseQueryResult } from "@tanstack/react-query";
import { CHAT_TABLES, type ChatMessage, listMessages } from "@/lib/assistant/chat-repository";
import { useDatabaseQuery } from "@/lib/storage/use-database";

export function useChatMessages(chatId: string): UseQueryResult<ChatMessage[]> {
  return useDatabaseQuery({
    queryKey: ["messages", chatId],
    tables: CHAT_TABLES,
    load: (database) => listMessages(database, chatId),
  });
}
