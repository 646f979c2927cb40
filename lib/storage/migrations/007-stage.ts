export const STAGE = `
  CREATE TABLE mixerProfiles (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    brand TEXT NOT NULL,
    host TEXT NOT NULL,
    port INTEGER NOT NULL CHECK (port BETWEEN 1 AND 65535),
    midiChannel INTEGER NOT NULL CHECK (midiChannel BETWEEN 1 AND 16),
    faderLaw TEXT NOT NULL CHECK (faderLaw IN ('linear', 'audio')),
    lastSeen TEXT
  );

  CREATE TABLE cameras (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    protocol TEXT NOT NULL,
    host TEXT NOT NULL,
    port INTEGER NOT NULL CHECK (port BETWEEN 1 AND 65535)
  );

  CREATE TABLE cameraPresets (
    id TEXT PRIMARY KEY NOT NULL,
    cameraId TEXT NOT NULL REFERENCES cameras (id) ON DELETE CASCADE,
    name TEXT NOT NULL,
    presetNumber INTEGER NOT NULL
  );

  CREATE TABLE keyboardPresets (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    model TEXT NOT NULL,
    midiChannel INTEGER NOT NULL CHECK (midiChannel BETWEEN 1 AND 16),
    sound TEXT NOT NULL CHECK (json_type(sound) = 'object')
  );

  CREATE TABLE songKeyboardPresets (
    songId TEXT PRIMARY KEY NOT NULL REFERENCES songs (id) ON DELETE CASCADE,
    presetId TEXT NOT NULL REFERENCES keyboardPresets (id) ON DELETE CASCADE
  );

  CREATE TABLE cues (
    id TEXT PRIMARY KEY NOT NULL,
    setlistId TEXT NOT NULL REFERENCES setlists (id) ON DELETE CASCADE,
    setItemId TEXT NOT NULL REFERENCES setItems (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    name TEXT NOT NULL,
    action TEXT NOT NULL CHECK (json_type(action) = 'array')
  );

  CREATE INDEX cuesBySetlist ON cues (setlistId);
  CREATE INDEX cuesBySetItem ON cues (setItemId)
`;
