import { useLingui } from "@lingui/react/macro";
import { getLyricLines } from "@worship/core/chart/chart-content";
import { parseChart } from "@worship/core/chart/parse-chart";
import type { SongFields } from "@worship/core/songs/song";
import type { ReactNode } from "react";
import { Button } from "@/src/components/controls/Button";
import { Notice } from "@/src/components/states/Notice";
import { Text } from "@/src/components/text/Text";

interface PreetiNoticeProps {
  readonly convertedFields: SongFields;
  readonly isConverted: boolean;
  readonly onToggle: () => void;
}

const PREVIEW_LINE_COUNT = 4;

export function PreetiNotice({
  convertedFields,
  isConverted,
  onToggle,
}: PreetiNoticeProps): ReactNode {
  const { t } = useLingui();
  if (isConverted) {
    return (
      <Notice tone="success" message={t`Converted from the Preeti font`}>
        <Button variant="outlined" label={t`Undo`} onPress={onToggle} />
      </Notice>
    );
  }
  return (
    <Notice
      tone="warning"
      message={t`This looks like Nepali typed in the Preeti font. Converted, it reads:`}
    >
      <Text>
        {getLyricLines(parseChart(convertedFields.body)).slice(0, PREVIEW_LINE_COUNT).join("\n")}
      </Text>
      <Button variant="outlined" icon="translate" label={t`Convert to Nepali`} onPress={onToggle} />
    </Notice>
  );
}
