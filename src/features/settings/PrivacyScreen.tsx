import { useLingui } from "@lingui/react/macro";
import { useQuery } from "@tanstack/react-query";
import { PRIVACY_PAGE_PATH, type PrivacyPage } from "@worship/core/content/privacy-page";
import type { ReactNode } from "react";
import { bundledContent } from "@/lib/content/bundled-content";
import { useSettings } from "@/lib/settings/use-settings";
import { AppBar } from "@/src/components/layout/AppBar";
import { Card } from "@/src/components/layout/Card";
import { Screen } from "@/src/components/layout/Screen";
import { ScrollContent } from "@/src/components/layout/ScrollContent";
import { Section } from "@/src/components/layout/Section";
import { QueryView } from "@/src/components/states/QueryView";
import { Text } from "@/src/components/text/Text";

export function PrivacyScreen(): ReactNode {
  const { t } = useLingui();
  const language = useSettings((settings) => settings.uiLang);
  const pageQuery = useQuery({
    queryKey: [PRIVACY_PAGE_PATH],
    queryFn: () => bundledContent.readJson<PrivacyPage>(PRIVACY_PAGE_PATH),
  });
  return (
    <Screen>
      <AppBar title={t`Privacy`} />
      <ScrollContent>
        <QueryView query={pageQuery}>
          {(page) =>
            page[language].map(({ heading, paragraphs }) => (
              <Section key={heading} title={heading}>
                {paragraphs.map((paragraph) => (
                  // Focusable, so that a keyboard can scroll this page, which has no controls.
                  <Card key={paragraph} tabIndex={0}>
                    <Text selectable>{paragraph}</Text>
                  </Card>
                ))}
              </Section>
            ))
          }
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
