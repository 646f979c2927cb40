export const ASSISTANT = `
  CREATE TABLE chats (
    id TEXT PRIMARY KEY NOT NULL,
    context TEXT,
    createdAt TEXT NOT NULL
  );

  CREATE TABLE messages (
    id TEXT PRIMARY KEY NOT NULL,
    chatId TEXT NOT NULL REFERENCES chats (id) ON DELETE CASCADE,
    role TEXT NOT NULL,
    text TEXT NOT NULL,
    engine TEXT NOT NULL,
    sources TEXT NOT NULL,
    details TEXT,
    createdAt TEXT NOT NULL
  );

  CREATE INDEX messagesByChat ON messages (chatId, createdAt)
`;
