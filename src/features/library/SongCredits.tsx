import { useLingui } from "@lingui/react/macro";
import { getDirectiveValue } from "@worship/core/chart/chart-content";
import { parseChart } from "@worship/core/chart/parse-chart";
import { isMachineTranslated } from "@worship/core/translation/lyric-translation";
import { memo, type ReactNode } from "react";
import { Text } from "@/src/components/text/Text";

/** The facts that a song's body holds as directives. */
export const SongCredits = memo(function SongCredits({ body }: { body: string }): ReactNode {
  const { t } = useLingui();
  const chart = parseChart(body);
  const order = getDirectiveValue(chart, "x_order");
  const capoFret = Number(getDirectiveValue(chart, "capo"));
  const ccliNumber = getDirectiveValue(chart, "ccli");
  const lines = [
    isMachineTranslated(chart) && t`The second language is machine-made.`,
    order && t`Order: ${order}`,
    capoFret > 0 && t`The original chart uses capo ${capoFret}.`,
    getDirectiveValue(chart, "copyright"),
    ccliNumber && t`CCLI song ${ccliNumber}`,
  ].filter(Boolean);
  return (
    lines.length > 0 && (
      <Text variant="supporting" color="textMuted">
        {lines.join("\n")}
      </Text>
    )
  );
});
