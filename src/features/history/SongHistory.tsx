import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { formatIsoDate } from "@worship/core/sets/service-dates";
import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { formatDate } from "@/lib/i18n/format-date";
import { listSongServiceDates } from "@/lib/sets/song-usage";
import { useDatabaseQuery } from "@/lib/storage/use-database";
import { LinkRow } from "@/src/components/layout/LinkRow";
import type { SlotProps } from "@/src/components/slots/FeatureSlot";

/** When a song was last sung and how often. A song that no service has used shows nothing. */
export function SongHistory({ song }: SlotProps["songFooter"]): ReactNode {
  const { t, i18n } = useLingui();
  const today = formatIsoDate(new Date());
  const { data: dates = [] } = useDatabaseQuery({
    queryKey: ["song-service-dates", song.id, today],
    tables: ["setlists", "setItems"],
    load: (database) => listSongServiceDates(database, song.id, today),
  });
  const serviceCount = dates.length;
  if (serviceCount === 0) return null;
  const lastDate = formatDate(i18n, parseISO(dates[serviceCount - 1]!));
  return (
    <LinkRow
      icon="history"
      title={t`Last sung on ${lastDate}`}
      subtitle={t`${plural(serviceCount, { one: "Sung in # service", other: "Sung in # services" })}`}
      href="/settings/usage"
    />
  );
}
