import { buildSongSlides, buildVerseSlides } from "@worship/core/slides/build-slides";
import type { PlannedItem } from "@/lib/sets/service-plan";
import type { SqlReader } from "@/lib/storage/database";
import { showAudienceLyrics } from "@/src/features/audience";
import { goToItem, setScrollPos, startPerformance } from "./session-commands";
import { loadLivePassage } from "./use-live-passage";

/** Moves the performance to a slide of `item` and projects it. Returns false if it has no such slide. */
export async function showItemSlide(
  reader: SqlReader,
  item: PlannedItem,
  slideIndex: number,
): Promise<boolean> {
  const passage = await loadLivePassage(reader, item);
  const slides = item.song ? buildSongSlides(item.song) : buildVerseSlides(passage?.verses ?? []);
  const slide = slides[slideIndex];
  if (!slide) return false;
  startPerformance(item.setlistId);
  goToItem(item.id);
  setScrollPos(slide.scrollPos);
  showAudienceLyrics();
  return true;
}
