export const LEARN = `
  CREATE TABLE earTrainingResults (
    id TEXT PRIMARY KEY NOT NULL,
    exercise TEXT NOT NULL,
    prompt TEXT NOT NULL,
    correct INTEGER NOT NULL,
    at TEXT NOT NULL
  );
  CREATE INDEX earTrainingResultsByExercise ON earTrainingResults (exercise, at);

  CREATE TABLE flashcards (
    id TEXT PRIMARY KEY NOT NULL,
    subject TEXT NOT NULL,
    schedule TEXT
  )
`;
