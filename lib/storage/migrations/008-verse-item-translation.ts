export const VERSE_ITEM_TRANSLATION = "ALTER TABLE setItems ADD COLUMN translationId TEXT";
