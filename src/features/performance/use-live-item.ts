import { useLingui } from "@lingui/react/macro";
import { formatReferenceCode } from "@worship/core/bible/reference";
import { getHymn } from "@worship/core/hymnal/hymnal";
import {
  createLiveItem,
  findNeighbors,
  type ItemNeighbors,
  type LiveItem,
  type LiveSet,
  parseUnplannedId,
} from "@worship/core/performance/live-set";
import { useMemo } from "react";
import { bundledContent } from "@/lib/content/bundled-content";
import type { ServicePlan } from "@/lib/sets/service-plan";
import { useServicePlan } from "@/lib/sets/use-setlists";
import { getSong } from "@/lib/songs/song-repository";
import type { SqlReader } from "@/lib/storage/database";
import { useDatabaseQuery } from "@/lib/storage/use-database";
import { useJoinedRoom } from "@/src/features/band";
import { useSession } from "./session-store";

export interface LiveItemResult extends ItemNeighbors {
  /** The setlist on this device, when there is one. */
  readonly plan: ServicePlan | null;
  readonly set: LiveSet | null;
  readonly item: LiveItem | null;
  readonly isLoading: boolean;
  /** Null unless a read has failed. */
  readonly retryLoad: (() => unknown) | null;
}

async function loadUnplannedItem(
  reader: SqlReader,
  id: string,
  language: string,
): Promise<LiveItem | null> {
  const target = parseUnplannedId(id);
  if (!target) return null;
  if (target.type === "verse") {
    const { verseRef, translationId } = target;
    return createLiveItem({
      id,
      type: "verse",
      label: formatReferenceCode(verseRef, language),
      verseRef,
      translationId,
    });
  }
  const song =
    (await getSong(reader, target.songId)) ?? (await getHymn(bundledContent, target.songId));
  return song && createLiveItem({ id, type: "song", label: song.title, song });
}

function convertToLiveSet({ setlist: { id, name, serviceDate }, items }: ServicePlan): LiveSet {
  return { id, name, serviceDate, items: [...items] };
}

/** Resolves the session's current item: from what the host sent, else from this device. */
export function useLiveItem(): LiveItemResult {
  const { i18n } = useLingui();
  const setlistId = useSession((session) => session.setlistId);
  const itemId = useSession((session) => session.position.currentItemId);
  const lastPlannedItemId = useSession((session) => session.lastPlannedItemId);
  const hostSet = useJoinedRoom((room) => room.topics.set);
  const hostItem = useJoinedRoom((room) => room.topics.unplannedItem);
  const planQuery = useServicePlan(setlistId ?? "");
  const unplannedQuery = useDatabaseQuery({
    queryKey: ["unplanned-item", itemId, i18n.locale],
    tables: ["songs"],
    load: (database) => loadUnplannedItem(database, itemId, i18n.locale),
    enabled: parseUnplannedId(itemId) !== null,
  });
  const plan = planQuery.data ?? null;
  const set = useMemo(() => hostSet ?? (plan && convertToLiveSet(plan)), [hostSet, plan]);
  const items = set?.items ?? [];
  const queries = [planQuery, unplannedQuery];
  return {
    ...findNeighbors(items, itemId, lastPlannedItemId),
    plan,
    set,
    item: [...items, hostItem, unplannedQuery.data].find((item) => item?.id === itemId) ?? null,
    isLoading: queries.some(({ isFetching }) => isFetching),
    retryLoad: queries.find(({ isError }) => isError)?.refetch ?? null,
  };
}
