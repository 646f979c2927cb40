export const IMPORT = `
  CREATE TABLE importJobs (
    id TEXT PRIMARY KEY NOT NULL,
    fileName TEXT NOT NULL,
    status TEXT NOT NULL,
    error TEXT,
    draftSongId TEXT
  );

  CREATE TABLE importCorrections (
    id TEXT PRIMARY KEY NOT NULL,
    before TEXT NOT NULL,
    after TEXT NOT NULL,
    field TEXT NOT NULL
  )
`;
