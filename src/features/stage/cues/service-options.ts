import type { I18n } from "@lingui/core";
import { sortSetlistsByRelevance } from "@worship/core/sets/service-dates";
import type { Setlist } from "@worship/core/sets/setlist";
import { parseISO } from "date-fns/parseISO";
import { formatDate } from "@/lib/i18n/format-date";
import type { ChoiceOption } from "@/src/components/controls/choice";

/** Any other service's cues open from its own menu. */
const MAX_OPTION_COUNT = 30;

/** Returns the nearest services, the next one first. */
export function listServiceOptions(
  i18n: I18n,
  setlists: readonly Setlist[],
): ChoiceOption<string>[] {
  return sortSetlistsByRelevance(setlists, new Date())
    .slice(0, MAX_OPTION_COUNT)
    .map(({ id, name, serviceDate }) => ({
      value: id,
      label: name,
      subtitle: serviceDate ? formatDate(i18n, parseISO(serviceDate)) : undefined,
    }));
}
