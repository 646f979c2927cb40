import { createBibleSearch } from "@worship/core/bible/search/search-bible";
import { bundledContent } from "../content/bundled-content";

/** The app's one Bible search, so that every feature shares the loaded indexes. */
export const searchLocalBible = createBibleSearch(bundledContent);
