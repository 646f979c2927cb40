import { useLingui } from "@lingui/react/macro";
import { useQuery } from "@tanstack/react-query";
import { type Credit, CREDITS_PATH } from "@worship/core/content/credit";
import { openURL } from "expo-linking";
import type { ReactNode } from "react";
import { bundledContent } from "@/lib/content/bundled-content";
import { AppBar } from "@/src/components/layout/AppBar";
import { Card } from "@/src/components/layout/Card";
import { ListRow } from "@/src/components/layout/ListRow";
import { Screen } from "@/src/components/layout/Screen";
import { ScrollContent } from "@/src/components/layout/ScrollContent";
import { QueryView } from "@/src/components/states/QueryView";
import { Text } from "@/src/components/text/Text";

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
          {(credits) =>
            credits.map(({ name, notice, licence, url }) => (
              <Card key={name}>
                <Text role="heading" aria-level={2} variant="title" color="textStrong">
                  {name}
                </Text>
                <Text variant="button" color="accent">
                  {licence}
                </Text>
                <Text variant="supporting" color="textMuted">
                  {notice}
                </Text>
                {url ? (
                  <ListRow
                    role="link"
                    icon="open-in-new"
                    title={new URL(url).hostname}
                    onPress={() => void openURL(url)}
                  />
                ) : null}
              </Card>
            ))
          }
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
