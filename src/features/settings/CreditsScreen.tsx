import { useLingui } from "@lingui/react/macro";
import { useQuery } from "@tanstack/react-query";
import { type Credit, CREDITS_PATH } from "@worship/core/content/credit";
import type { LocalizedText } from "@worship/core/text/ui-language";
import { SPACING } from "@worship/tokens";
import { openURL } from "expo-linking";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { bundledContent } from "@/lib/content/bundled-content";
import { useSettings } from "@/lib/settings/use-settings";
import { AppBar } from "@/src/components/layout/AppBar";
import { Card } from "@/src/components/layout/Card";
import { ListRow } from "@/src/components/layout/ListRow";
import { Screen } from "@/src/components/layout/Screen";
import { ScrollContent } from "@/src/components/layout/ScrollContent";
import { showToast } from "@/src/components/overlays/toast";
import { QueryView } from "@/src/components/states/QueryView";
import { Text } from "@/src/components/text/Text";

function CreditCard({ name, licence, description, notice, url }: Credit): ReactNode {
  const language = useSettings((settings) => settings.uiLang);
  const localizeText = (text: LocalizedText | string): string =>
    typeof text === "string" ? text : text[language];
  return (
    <Card style={styles.card}>
      <Text role="heading" aria-level={2} variant="title" color="textStrong">
        {localizeText(name)}
      </Text>
      <Text variant="button" color="accent">
        {localizeText(licence)}
      </Text>
      {description && <Text variant="supporting">{description[language]}</Text>}
      {notice ? (
        <Text variant="supporting" color="textMuted" accessibilityLanguage="en">
          {notice}
        </Text>
      ) : null}
      {url ? (
        <ListRow
          style={styles.link}
          role="link"
          icon="open-in-new"
          title={new URL(url).hostname}
          onPress={() => void openURL(url).catch(() => showToast(url))}
        />
      ) : null}
    </Card>
  );
}

export function CreditsScreen(): ReactNode {
  const { t } = useLingui();
  const creditsQuery = useQuery({
    queryKey: [CREDITS_PATH],
    queryFn: () => bundledContent.readJson<Credit[]>(CREDITS_PATH),
  });
  return (
    <Screen>
      <AppBar title={t`Credits`} />
      <ScrollContent>
        <QueryView query={creditsQuery}>
          {(credits) => credits.map((credit, index) => <CreditCard key={index} {...credit} />)}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  link: { marginBottom: -SPACING.md },
});
