import type { Subject } from "@worship/core/assistant/subject";
import { formatReferenceCode } from "@worship/core/bible/reference";
import { useServicePlan } from "@/lib/sets/use-setlists";
import { useSettings } from "@/lib/settings/use-settings";
import { useSong } from "@/lib/songs/use-songs";

/** Returns the subject's name, or null when there is none or it has been deleted. */
export function useSubjectLabel(subject: Subject | null): string | null {
  const language = useSettings((settings) => settings.uiLang);
  const song = useSong(subject?.type === "song" ? subject.id : "").data;
  const plan = useServicePlan(subject?.type === "setlist" ? subject.id : "").data;
  if (subject?.type === "passage") return formatReferenceCode(subject.id, language);
  return song?.title ?? plan?.setlist.name ?? null;
}
