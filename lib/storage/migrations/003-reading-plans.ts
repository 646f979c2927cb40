export const READING_PLANS = `
  CREATE TABLE readingPlans (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    days TEXT NOT NULL,
    startDate TEXT NOT NULL,
    completedDays TEXT NOT NULL
  )
`;
