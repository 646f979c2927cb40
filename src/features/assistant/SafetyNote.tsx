import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { Text } from "@/src/components/text/Text";

/** Safety advice that depends on neither crisis detection nor an available engine. */
export function SafetyNote(): ReactNode {
  const { t } = useLingui();
  return (
    <Text variant="supporting" color="textMuted">
      {t`If anyone is in danger, tell someone you trust and call your local emergency service.`}
    </Text>
  );
}
