import { formatAnswer } from "@worship/core/assistant/answer";
import type { Reply } from "@worship/core/assistant/reply";
import type { Subject } from "@worship/core/assistant/subject";
import { randomUUID } from "expo-crypto";
import { queryJsonItems, type TableDefinition, upsertRows } from "../storage/bulk-rows";
import type { Database, SqlReader } from "../storage/database";

export interface ChatMessage extends Pick<Reply, "engine" | "sources"> {
  readonly id: string;
  readonly chatId: string;
  readonly role: "user" | "assistant";
  readonly text: string;
  /** Null for the user's messages. */
  readonly details: Omit<Reply, "engine" | "sources"> | null;
  readonly createdAt: string;
}

export interface ChatSummary {
  readonly id: string;
  readonly context: Subject | null;
  /** The first message. */
  readonly title: string;
  readonly createdAt: string;
}

export const CHAT_TABLES = ["chats", "messages"];

const MESSAGES_TABLE: TableDefinition<ChatMessage> = {
  name: "messages",
  primaryKey: ["id"],
  columns: ["id", "chatId", "role", "text", "engine", "sources", "details", "createdAt"],
};

/** Saves a prompt with its reply, and the chat itself if it is new. */
export function saveExchange(
  database: Database,
  chat: Pick<ChatSummary, "id" | "context">,
  prompt: string,
  reply: Reply,
): Promise<void> {
  const { engine, sources, ...details } = reply;
  const shared = { chatId: chat.id, engine, createdAt: new Date().toISOString() };
  return database.write(CHAT_TABLES, async (transaction) => {
    await transaction.run(
      "INSERT INTO chats (id, context, createdAt) VALUES (?, ?, ?) ON CONFLICT (id) DO UPDATE SET context = excluded.context",
      [chat.id, chat.context && JSON.stringify(chat.context), shared.createdAt],
    );
    await upsertRows(transaction, MESSAGES_TABLE, [
      { ...shared, id: randomUUID(), role: "user", text: prompt, sources: [], details: null },
      {
        ...shared,
        id: randomUUID(),
        role: "assistant",
        text: formatAnswer(reply.answer),
        sources,
        details,
      },
    ]);
  });
}

/** Returns a chat's messages, oldest first. A prompt and its reply share one `createdAt`. */
export function listMessages(reader: SqlReader, chatId: string): Promise<ChatMessage[]> {
  return queryJsonItems(
    reader,
    `SELECT json_object('id', id, 'chatId', chatId, 'role', role, 'text', text, 'engine', engine,
       'sources', json(sources), 'details', json(details), 'createdAt', createdAt) AS item
     FROM messages WHERE chatId = ? ORDER BY createdAt, role DESC`,
    [chatId],
  );
}

/** Returns every chat, newest first. */
export function listChats(reader: SqlReader): Promise<ChatSummary[]> {
  return queryJsonItems(
    reader,
    `SELECT json_object('id', id, 'context', json(context), 'createdAt', createdAt, 'title', coalesce(
       (SELECT substr(text, 1, 80) FROM messages WHERE chatId = chats.id ORDER BY createdAt, role DESC LIMIT 1), ''
     )) AS item FROM chats ORDER BY createdAt DESC`,
  );
}
