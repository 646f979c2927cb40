import { useLingui } from "@lingui/react";
import { keepPreviousData } from "@tanstack/react-query";
import type { TimelineEntry } from "@worship/core/system/widget-timeline";
import { useEffect, useState } from "react";
import { DOWNLOAD_TABLES } from "@/lib/bible/download-repository";
import { useBibleSettings } from "@/lib/bible/use-bible-settings";
import { useToday } from "@/lib/device/use-today";
import { useDatabaseQuery } from "@/lib/storage/use-database";
import { useRunningPerformance } from "@/src/features/performance";
import { updateServiceWidget, updateVerseWidget } from "./update-widgets";

const LAUNCH_DELAY_MS = 2000;

/** Keeps both widgets current, and returns the verse timeline. A failed update is retried next day. */
export function useWidgetUpdates(): readonly TimelineEntry[] | undefined {
  const { locale } = useLingui().i18n;
  const today = useToday();
  const translationId = useBibleSettings((settings) => settings.defaultTranslationId);
  const isPerforming = useRunningPerformance((performance) => performance !== null);
  const [hasLaunched, setHasLaunched] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setHasLaunched(true), LAUNCH_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  useDatabaseQuery({
    queryKey: ["service-widget", today, locale],
    tables: ["setlists", "setItems", "songs"],
    load: updateServiceWidget,
    enabled: hasLaunched,
  });
  return useDatabaseQuery({
    queryKey: ["verse-widget", today, locale, translationId],
    tables: DOWNLOAD_TABLES,
    load: updateVerseWidget,
    placeholderData: keepPreviousData,
    // Parsing Bible books could make the auto-scroll stutter.
    enabled: hasLaunched && !isPerforming,
  }).data;
}
