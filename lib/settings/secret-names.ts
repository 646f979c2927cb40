/** Secrets never enter the database, a backup, a log or a sync message. */
export const SECRET_NAMES = ["aiKey", "esvKey", "backupPassphrase"] as const;
export type SecretName = (typeof SECRET_NAMES)[number];
