import { getDirectiveValue, getLyricLines } from "@worship/core/chart/chart-content";
import { parseChart } from "@worship/core/chart/parse-chart";
import type { SongFields } from "@worship/core/songs/song";
import type { SongFormValues } from "@worship/core/songs/song-form";
import { detectLyricLanguage } from "@worship/core/text/detect-language";
import { useEffect } from "react";
import type { UseFormReturn } from "react-hook-form";

/** Sets a new song's title and language from its body, until the user sets them. */
export function useFieldDetection(
  { subscribe, getFieldState, setValue }: UseFormReturn<SongFormValues, unknown, SongFields>,
  isEnabled: boolean,
): void {
  useEffect(() => {
    if (!isEnabled) return;
    return subscribe({
      name: "body",
      formState: { values: true },
      callback: ({ values }) => {
        const chart = parseChart(values.body);
        const title = getDirectiveValue(chart, "title");
        if (title && !values.title) setValue("title", title);
        if (!getFieldState("language").isTouched)
          setValue("language", detectLyricLanguage(getLyricLines(chart).join("\n")));
      },
    });
  }, [isEnabled, subscribe, getFieldState, setValue]);
}
