import { useLingui } from "@lingui/react/macro";
import { SONG_LIMITS } from "@worship/core/songs/song";
import { type ReactNode, useDeferredValue } from "react";
import { useWatch } from "react-hook-form";
import { ChartView } from "../chart/ChartView";
import { useArrangement } from "../chart/use-arrangement";
import { Card } from "../layout/Card";
import { Section } from "../layout/Section";
import type { SongFormControl } from "./SongMetadataFields";

/** Renders the form's chart at a lower priority than typing. */
export function SongPreview({ control }: { control: SongFormControl }): ReactNode {
  const { t } = useLingui();
  const [body, songKey] = useWatch({ control, name: ["body", "key"] });
  const arrangement = useArrangement(useDeferredValue(body).slice(0, SONG_LIMITS.bodyLength), {
    songKey,
  });
  return (
    <Section title={t`Preview`}>
      <Card>
        <ChartView arrangement={arrangement} scale={1} />
      </Card>
    </Section>
  );
}
