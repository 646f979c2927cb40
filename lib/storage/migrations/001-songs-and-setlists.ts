export const SONGS_AND_SETLISTS = `
  CREATE TABLE songs (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    artist TEXT,
    key TEXT NOT NULL,
    tempo INTEGER,
    timeSig TEXT,
    language TEXT NOT NULL,
    hymnNumber TEXT,
    tags TEXT NOT NULL CHECK (json_type(tags) = 'array'),
    source TEXT NOT NULL CHECK (source IN ('import', 'manual', 'hymnal')),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    sortKey TEXT NOT NULL,
    searchText TEXT NOT NULL,
    body TEXT NOT NULL
  );

  -- Covers the song list, so that listing reads no chart bodies.
  CREATE INDEX songSummaries ON songs (
    sortKey, id, title, artist, key, tempo, language, hymnNumber, tags, source, createdAt, updatedAt
  );

  CREATE TABLE songPreferences (
    songId TEXT PRIMARY KEY NOT NULL REFERENCES songs (id) ON DELETE CASCADE,
    transposeSemis INTEGER NOT NULL CHECK (transposeSemis BETWEEN -11 AND 11),
    capoFret INTEGER NOT NULL CHECK (capoFret BETWEEN 0 AND 11),
    flipEnharmonic INTEGER NOT NULL,
    scrollSpeed INTEGER NOT NULL
  );

  CREATE TABLE setlists (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    serviceDate TEXT,
    startTime TEXT,
    notes TEXT NOT NULL,
    createdAt TEXT NOT NULL
  );

  CREATE TABLE setItems (
    id TEXT PRIMARY KEY NOT NULL,
    setlistId TEXT NOT NULL REFERENCES setlists (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    type TEXT NOT NULL CHECK (type IN ('song', 'verse', 'segment')),
    songId TEXT REFERENCES songs (id) ON DELETE CASCADE,
    verseRef TEXT,
    label TEXT NOT NULL,
    durationSec INTEGER NOT NULL CHECK (durationSec >= 0),
    isDurationEstimated INTEGER NOT NULL,
    keyOverride TEXT,
    notes TEXT NOT NULL,
    servingPeople TEXT NOT NULL CHECK (json_type(servingPeople) = 'array')
  );

  CREATE INDEX setItemsBySetlist ON setItems (setlistId, position);
  CREATE INDEX setItemsBySong ON setItems (songId)
`;
