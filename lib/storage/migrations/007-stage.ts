export const STAGE = `
  CREATE TABLE mixerProfiles (
    id TEXT PRIMARY KEY NOT NULL,
    brand TEXT NOT NULL,
    host TEXT NOT NULL,
    port INTEGER NOT NULL,
    lastSeen TEXT
  );

  CREATE TABLE cues (
    id TEXT PRIMARY KEY NOT NULL,
    setlistId TEXT NOT NULL REFERENCES setlists (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    action TEXT NOT NULL
  )
`;
