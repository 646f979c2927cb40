export const BIBLE = `
  CREATE TABLE annotations (
    id TEXT PRIMARY KEY NOT NULL,
    translationId TEXT NOT NULL,
    ref TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('highlight', 'bookmark', 'note')),
    color TEXT,
    text TEXT,
    createdAt TEXT NOT NULL
  )
`;
