import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { useSetlistSummaries } from "@/lib/sets/use-setlists";
import { copyCues, listSetlistIdsWithCues } from "@/lib/stage/cue-repository";
import { useDatabase, useDatabaseQuery } from "@/lib/storage/use-database";
import { reportWriteFailure } from "@/lib/storage/write-failures";
import { Button } from "@/src/components/controls/Button";
import { ChoiceSheet } from "@/src/components/overlays/ChoiceSheet";
import { showToast } from "@/src/components/overlays/toast";
import { Notice } from "@/src/components/states/Notice";
import { listServiceOptions } from "./service-options";

export function NoCuesNotice({ setlistId }: { setlistId: string }): ReactNode {
  const { t, i18n } = useLingui();
  const database = useDatabase();
  const [isChoosing, setIsChoosing] = useState(false);
  const { data: setlists = [] } = useSetlistSummaries();
  const { data: sourceIds = [] } = useDatabaseQuery({
    queryKey: ["setlists-with-cues"],
    tables: ["cues"],
    load: listSetlistIdsWithCues,
  });
  const options = listServiceOptions(
    i18n,
    setlists.filter(({ id }) => sourceIds.includes(id)),
  );
  const copyFromService = async (sourceId: string): Promise<void> => {
    const copiedCount = await database.write(["cues"], (transaction) =>
      copyCues(transaction, sourceId, setlistId),
    );
    if (copiedCount === 0) showToast(t`That service has no cues for these items.`);
  };
  return (
    <Notice
      message={t`A cue runs several actions with one press of Go: mixer, camera, keyboard and display. Add one to any item.`}
    >
      {options.length > 0 && (
        <Button
          variant="outlined"
          icon="content-copy"
          label={t`Copy from a service`}
          onPress={() => setIsChoosing(true)}
        />
      )}
      {isChoosing && (
        <ChoiceSheet
          label={t`Copy from a service`}
          options={options}
          value=""
          onChange={(sourceId) => void copyFromService(sourceId).catch(reportWriteFailure)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Notice>
  );
}
