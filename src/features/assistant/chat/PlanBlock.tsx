import { useLingui } from "@lingui/react/macro";
import { useMutation } from "@tanstack/react-query";
import type { BlockOfType } from "@worship/core/assistant/answer";
import { formatReferenceCode, localizeDigits } from "@worship/core/bible/reference";
import type { UiLanguage } from "@worship/core/text/ui-language";
import type { ReactNode } from "react";
import { startReadingPlan } from "@/lib/plans/plan-commands";
import { useDatabase } from "@/lib/storage/use-database";
import { reportWriteFailure } from "@/lib/storage/write-failures";
import { Button } from "@/src/components/controls/Button";
import { Text } from "@/src/components/text/Text";
import { openRouteFromChat } from "../use-chat-session";

const PREVIEW_DAY_COUNT = 10;

export function PlanBlock({
  block: { title, days },
  language,
}: {
  block: BlockOfType<"plan">;
  language: UiLanguage;
}): ReactNode {
  const { t } = useLingui();
  const database = useDatabase();
  const { mutate: startPlan, isPending } = useMutation({
    mutationFn: () => startReadingPlan(database, { title, days }),
    onSuccess: (planId) => openRouteFromChat(`/plans/${planId}`),
    onError: reportWriteFailure,
  });
  const lines = days.slice(0, PREVIEW_DAY_COUNT).map((codes, index) => {
    const readings = codes.map((code) => formatReferenceCode(code, language)).join("; ");
    return `${localizeDigits(index + 1, language)}. ${readings}`;
  });
  return (
    <>
      <Text>{[...lines, ...(days.length > lines.length ? ["…"] : [])].join("\n")}</Text>
      <Button
        icon="calendar-check"
        label={t`Start this plan`}
        disabled={isPending}
        onPress={() => startPlan()}
      />
    </>
  );
}
