import { useLingui } from "@lingui/react/macro";
import { suggestServiceDate } from "@worship/core/sets/service-dates";
import { createTemplateItems, insertItems } from "@worship/core/sets/service-template";
import type { SetlistDetails } from "@worship/core/sets/set-forms";
import type { SetItemFields, Setlist } from "@worship/core/sets/setlist";
import { parseISO } from "date-fns/parseISO";
import { type ReactNode, useState } from "react";
import { formatWeekday } from "@/lib/i18n/format-date";
import { createSetlist } from "@/lib/sets/setlist-commands";
import { useSettings } from "@/lib/settings/use-settings";
import { useDatabase } from "@/lib/storage/use-database";
import { SwitchRow } from "@/src/components/controls/SwitchRow";
import { ServiceFormSheet } from "./ServiceFormSheet";

interface NewServiceSheetProps {
  /** The existing setlists, which suggest the date and start time. */
  readonly setlists: readonly Setlist[];
  /** Items that the service starts with, besides the template's. */
  readonly getItems?: () => Promise<readonly SetItemFields[]>;
  readonly onCreated: (setlistId: string, name: string) => void;
  readonly onClose: () => void;
}

export function NewServiceSheet({
  setlists,
  getItems,
  onCreated,
  onClose,
}: NewServiceSheetProps): ReactNode {
  const { t, i18n } = useLingui();
  const database = useDatabase();
  const language = useSettings((settings) => settings.uiLang);
  const [usesTemplate, setUsesTemplate] = useState(false);
  const serviceDate = suggestServiceDate(setlists, new Date());
  const weekday = formatWeekday(i18n, parseISO(serviceDate));
  const saveService = async (details: SetlistDetails): Promise<void> => {
    const items = insertItems(
      usesTemplate ? createTemplateItems(language) : [],
      (await getItems?.()) ?? [],
    );
    onCreated(await createSetlist(database, details, items), details.name);
  };
  return (
    <ServiceFormSheet
      title={t`New service`}
      submitLabel={t`Create`}
      initialDetails={{
        name: t`${weekday} service`,
        serviceDate,
        startTime: setlists[0]?.startTime ?? null,
        notes: "",
      }}
      onSubmit={saveService}
      onClose={onClose}
    >
      <SwitchRow
        title={t`Start from a template`}
        subtitle={t`From the welcome to the sermon`}
        value={usesTemplate}
        onChange={setUsesTemplate}
      />
    </ServiceFormSheet>
  );
}
