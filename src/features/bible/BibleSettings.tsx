import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { listLocalBibles, useBibleLibrary } from "@/lib/bible/use-bible-library";
import { useBibleSettings } from "@/lib/bible/use-bible-settings";
import { SecretRow } from "@/src/components/forms/SecretRow";
import { LinkRow } from "@/src/components/layout/LinkRow";
import { ListRow } from "@/src/components/layout/ListRow";
import { RowSection } from "@/src/components/layout/RowSection";
import { ChoiceSheet } from "@/src/components/overlays/ChoiceSheet";
import { Icon } from "@/src/components/text/Icon";

export function BibleSettings(): ReactNode {
  const { t } = useLingui();
  const { data: library } = useBibleLibrary();
  const [isChoiceOpen, setIsChoiceOpen] = useState(false);
  return (
    <RowSection title={t`Bible`}>
      <ListRow
        icon="book-open-page-variant-outline"
        title={t`Default translation`}
        subtitle={library?.defaultBible.translation.name}
        trailing={<Icon name="chevron-right" color="textMuted" />}
        onPress={() => setIsChoiceOpen(true)}
      />
      <LinkRow
        icon="download-outline"
        title={t`More translations`}
        subtitle={t`Download or remove`}
        href="/translations"
      />
      <SecretRow
        name="esvKey"
        title={t`ESV key`}
        description={t`Create a free key at api.esv.org to read the English Standard Version online. Its publisher allows only non-commercial use, and no download.`}
      />

      {isChoiceOpen && library && (
        <ChoiceSheet
          label={t`Default translation`}
          options={listLocalBibles(library).map(({ translation: { id, name } }) => ({
            value: id,
            label: name,
          }))}
          value={library.defaultBible.translation.id}
          onChange={(defaultTranslationId) =>
            useBibleSettings.setState({ defaultTranslationId, readerTranslationId: null })
          }
          onClose={() => setIsChoiceOpen(false)}
        />
      )}
    </RowSection>
  );
}
