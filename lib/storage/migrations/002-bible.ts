export const BIBLE = `
  CREATE TABLE annotations (
    id TEXT PRIMARY KEY NOT NULL,
    translationId TEXT NOT NULL,
    ref TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('highlight', 'bookmark', 'note')),
    color TEXT,
    text TEXT,
    createdAt TEXT NOT NULL
  );
  CREATE INDEX annotationsByRef ON annotations (ref);

  CREATE TABLE downloadedBibles (
    id TEXT PRIMARY KEY NOT NULL,
    translation TEXT NOT NULL,
    books TEXT NOT NULL,
    searchIndex BLOB NOT NULL
  );

  CREATE TABLE downloadedChapters (
    translationId TEXT NOT NULL REFERENCES downloadedBibles (id) ON DELETE CASCADE,
    book TEXT NOT NULL,
    chapter INTEGER NOT NULL,
    verses TEXT NOT NULL,
    PRIMARY KEY (translationId, book, chapter)
  )
`;
