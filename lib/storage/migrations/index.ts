import { SONGS_AND_SETLISTS } from "./001-songs-and-setlists";
import { BIBLE } from "./002-bible";
import { READING_PLANS } from "./003-reading-plans";
import { IMPORT } from "./004-import";
import { LEARN } from "./005-learn";
import { ASSISTANT } from "./006-assistant";
import { STAGE } from "./007-stage";
import { VERSE_ITEM_TRANSLATION } from "./008-verse-item-translation";

/** Entry N upgrades `user_version` N to N + 1. Append only: never edit a released entry. */
export const MIGRATIONS: readonly string[] = [
  SONGS_AND_SETLISTS,
  BIBLE,
  READING_PLANS,
  IMPORT,
  LEARN,
  ASSISTANT,
  STAGE,
  VERSE_ITEM_TRANSLATION,
];
