import type { I18n } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import type { Arrangement } from "@worship/core/chart/arrange-chart";
import { formatKey, getKeyDistance } from "@worship/core/music/key";

/** Returns the key line of a chart: "Key of G" or "Sounds in Bb · capo 3 · G shapes". */
export function describeKeys(i18n: I18n, { keys, view }: Arrangement): string {
  if (!keys) return i18n._(msg`Key not set`);
  const soundingKey = formatKey(keys.sounding);
  const shapesKey = formatKey(keys.shapes);
  const capoFret = view === "standard" ? getKeyDistance(keys.shapes, keys.sounding) : 0;
  const description = i18n._(
    capoFret > 0
      ? msg`Sounds in ${soundingKey} · capo ${capoFret} · ${shapesKey} shapes`
      : msg`Key of ${soundingKey}`,
  );
  return keys.isEstimated ? i18n._(msg`${description} (guessed from the chords)`) : description;
}
