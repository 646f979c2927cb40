import type { I18n } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import {
  encodeWatchState,
  parseRemoteCommand,
  type RemoteItem,
} from "@worship/core/system/remote-messages";
import type { TimelineEntry } from "@worship/core/system/widget-timeline";
import { useEffect } from "react";
import { useToday } from "@/lib/device/use-today";
import { performanceNotification } from "@/lib/system/performance-notification";
import { watchLink } from "@/lib/system/watch-link";
import { type RunningItem, useRunningPerformance } from "@/src/features/performance";
import { runStepAction } from "./step-actions";
import { useSystemSettings } from "./use-system-settings";

function createRemoteItem(
  i18n: I18n,
  { id, label, key, capoFret, tempo }: RunningItem,
): RemoteItem {
  const details = [
    key && i18n._(msg`Key ${key}`),
    capoFret > 0 && i18n._(msg`capo ${capoFret}`),
    tempo && i18n._(msg`${tempo} BPM`),
  ];
  return { id, title: label, detail: details.filter(Boolean).join(" · "), tempo };
}

function handleRemoteMessage(message: unknown): void {
  const name = parseRemoteCommand(
    message,
    useRunningPerformance.getState()?.current?.id,
    Date.now(),
  );
  if (name) runStepAction(name);
}

/** Mirrors the running performance and `verses` to the watch app, and runs its commands. */
export function useWatchApp(verses: readonly TimelineEntry[] | undefined): void {
  const { i18n } = useLingui();
  const language = i18n.locale;
  const today = useToday();
  const { current, next } = useRunningPerformance() ?? {};
  useEffect(() => watchLink?.subscribe(handleRemoteMessage), []);
  useEffect(() => {
    const state = {
      language,
      current: current ? createRemoteItem(i18n, current) : null,
      next: next ? createRemoteItem(i18n, next) : null,
      verses: verses ?? [],
    };
    watchLink?.sendState(encodeWatchState(state, today));
  }, [i18n, language, current, next, verses, today]);
}

/** Mirrors the running performance to Android's notification, and runs its commands. */
export function usePerformanceNotification(): void {
  const { i18n, t } = useLingui();
  const isEnabled = useSystemSettings((settings) => settings.showsPerformanceNotification);
  const { current, next } = useRunningPerformance() ?? {};
  useEffect(() => performanceNotification?.subscribe(handleRemoteMessage), []);
  useEffect(() => performanceNotification?.hide, []);
  useEffect(() => {
    if (!isEnabled || !current) return performanceNotification?.hide();
    const { id, title, detail } = createRemoteItem(i18n, current);
    const nextLabel =
      next && [next.label, createRemoteItem(i18n, next).detail].filter(Boolean).join(" · ");
    performanceNotification?.show({
      itemId: id,
      title,
      text: [detail, nextLabel && t`Next: ${nextLabel}`].filter(Boolean).join("\n"),
      channelName: t`Performance notification`,
      previousLabel: t`Previous`,
      nextLabel: t`Next`,
    });
  }, [i18n, t, isEnabled, current, next]);
}
