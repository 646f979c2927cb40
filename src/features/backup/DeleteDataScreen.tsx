import { useLingui } from "@lingui/react/macro";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { deleteAllData } from "@/lib/backup/delete-all-data";
import { useServices } from "@/lib/services/services";
import { useDatabase } from "@/lib/storage/use-database";
import { Button } from "@/src/components/controls/Button";
import { AppBar } from "@/src/components/layout/AppBar";
import { ListRow } from "@/src/components/layout/ListRow";
import { Screen } from "@/src/components/layout/Screen";
import { ScrollContent } from "@/src/components/layout/ScrollContent";
import { RowSection } from "@/src/components/layout/RowSection";
import { Section } from "@/src/components/layout/Section";
import { Dialog } from "@/src/components/overlays/Dialog";
import { Notice } from "@/src/components/states/Notice";
import { BackUpCard } from "./BackUpCard";

export function DeleteDataScreen(): ReactNode {
  const { t } = useLingui();
  const database = useDatabase();
  const { mediaStores } = useServices();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  // The shared scope makes the deletion wait for a running backup.
  const deletion = useMutation({
    scope: { id: "backup" },
    mutationFn: () => deleteAllData(database, mediaStores),
    onMutate: () => setIsDialogOpen(false),
  });
  return (
    <Screen>
      <AppBar title={t`Delete my data`} />
      <ScrollContent>
        <Section title={t`Back up first`}>
          <BackUpCard />
        </Section>
        <RowSection title={t`What will be deleted`}>
          <ListRow
            icon="music-box-multiple-outline"
            title={t`Songs, setlists, cues and import photos`}
          />
          <ListRow
            icon="book-open-page-variant-outline"
            title={t`Bible notes, plans and downloads`}
          />
          <ListRow icon="school-outline" title={t`Chats and learning progress`} />
          <ListRow icon="key-outline" title={t`Settings, stage devices and your keys`} />
        </RowSection>
        {deletion.isError && (
          <Notice
            tone="error"
            message={t`Some data could not be deleted. Restart the app and try again.`}
          />
        )}
        <Button
          variant="destructive"
          icon="trash-can-outline"
          label={deletion.isPending ? t`Deleting…` : t`Delete everything`}
          isBusy={deletion.isPending}
          onPress={() => setIsDialogOpen(true)}
        />
      </ScrollContent>
      {isDialogOpen && (
        <Dialog
          isDestructive
          icon="trash-can-outline"
          title={t`Delete everything?`}
          message={t`This cannot be undone. Your backup files are kept.`}
          confirmLabel={t`Delete`}
          onConfirm={() => deletion.mutate()}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </Screen>
  );
}
