import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { deviceTranslator } from "@/lib/translation/device-translator";
import type { LanguagePair, TranslationAvailability } from "@/lib/translation/translator-types";
import { ListRow } from "@/src/components/layout/ListRow";
import type { IconName } from "@/src/components/text/Icon";

interface LanguageRowProps {
  readonly name: string;
  readonly pair: LanguagePair;
  readonly onPress: (availability: TranslationAvailability) => void;
}

const AVAILABILITY_LABELS: Record<
  TranslationAvailability,
  { icon: IconName; text: MessageDescriptor }
> = {
  available: { icon: "check-circle-outline", text: msg`Ready on this device` },
  downloadable: { icon: "download-outline", text: msg`Needs a one-time download` },
  downloading: { icon: "progress-download", text: msg`Downloading the language` },
  unavailable: { icon: "keyboard-outline", text: msg`No translator on this device. Type it in.` },
};

export function LanguageRow({ name, pair, onPress }: LanguageRowProps): ReactNode {
  const { t } = useLingui();
  const { data: availability = "unavailable", isPending } = useQuery({
    queryKey: ["translation-availability", pair],
    queryFn: () => deviceTranslator.getAvailability(pair),
    gcTime: 0,
  });
  const { icon, text } = AVAILABILITY_LABELS[availability];
  return (
    <ListRow
      icon={icon}
      title={name}
      subtitle={isPending ? t`Checking` : t(text)}
      onPress={() => onPress(availability)}
    />
  );
}
