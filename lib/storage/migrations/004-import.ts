export const IMPORT = `
  -- A copy of each selected file, kept until it has been read. A photo stays until it is reviewed.
  CREATE TABLE importFiles (
    id TEXT PRIMARY KEY NOT NULL,
    groupId TEXT NOT NULL,
    name TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('file', 'text', 'photo', 'set')),
    mediaName TEXT,
    byteCount INTEGER NOT NULL
  );

  -- Not a BLOB: on the web, expo-sqlite copies its whole heap to return one.
  CREATE TABLE importFileChunks (
    fileId TEXT NOT NULL REFERENCES importFiles (id) ON DELETE CASCADE,
    byteOffset INTEGER NOT NULL,
    base64 TEXT NOT NULL,
    PRIMARY KEY (fileId, byteOffset)
  );

  -- A queued or parsing job is a whole file and has its id. Every other job is one song or service.
  CREATE TABLE importJobs (
    id TEXT PRIMARY KEY NOT NULL,
    fileId TEXT NOT NULL,
    fileName TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('queued', 'parsing', 'review', 'saved', 'failed')),
    error TEXT,
    errorDetail TEXT,
    draftSongId TEXT,
    setlistId TEXT,
    title TEXT,
    key TEXT,
    needsCheck INTEGER,
    isPreeti INTEGER,
    duplicateSongId TEXT,
    isIdentical INTEGER,
    isSkipped INTEGER,
    resultCount INTEGER
  );

  CREATE INDEX importJobsByStatus ON importJobs (status);

  CREATE TABLE importDrafts (
    jobId TEXT PRIMARY KEY NOT NULL REFERENCES importJobs (id) ON DELETE CASCADE,
    draft TEXT NOT NULL
  );

  CREATE TABLE importCorrections (
    id TEXT PRIMARY KEY NOT NULL,
    before TEXT NOT NULL,
    after TEXT NOT NULL,
    field TEXT NOT NULL
  );

  -- The content that a set file last wrote to a song, setlist or item. Any other content is an edit.
  CREATE TABLE setFileReceipts (
    recordId TEXT PRIMARY KEY NOT NULL,
    contentHash TEXT NOT NULL,
    exportedAt TEXT NOT NULL
  )
`;
