import { useLingui } from "@lingui/react/macro";
import type { GlossaryTerm } from "@worship/core/learn/glossary";
import { SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSettings } from "@/lib/settings/use-settings";
import { Chip } from "@/src/components/controls/Chip";
import { ScrollContent } from "@/src/components/layout/ScrollContent";
import { Section } from "@/src/components/layout/Section";
import { useIsWide } from "@/src/components/layout/use-is-wide";
import { Text } from "@/src/components/text/Text";
import { CATEGORY_NAMES } from "./category-names";
import { TermExample } from "./TermExample";

interface TermDetailProps {
  readonly term: GlossaryTerm;
  readonly terms: readonly GlossaryTerm[];
  readonly onOpenTerm: (termId: string) => void;
}

export function TermDetail({ term, terms, onOpenTerm }: TermDetailProps): ReactNode {
  const { t } = useLingui();
  const language = useSettings((settings) => settings.uiLang);
  const isWide = useIsWide();
  const otherTitles = [...new Set(Object.values(term.title))].filter(
    (title) => title !== term.title[language],
  );
  return (
    <ScrollContent>
      <View style={[styles.heading, isWide && styles.paneHeading]}>
        <Text variant="eyebrow" color="accent">
          {t(CATEGORY_NAMES[term.category])}
        </Text>
        <Text role="heading" aria-level={2} variant="screenTitle" color="textStrong">
          {term.title[language]}
        </Text>
        <Text color="textMuted">{otherTitles.join(" · ")}</Text>
      </View>
      <Text variant="verse">{term.body[language]}</Text>
      {term.example && <TermExample example={term.example} />}
      <Section title={t`See also`}>
        <View style={styles.links}>
          {terms
            .filter(({ id }) => term.relatedIds.includes(id))
            .map(({ id, title }) => (
              <Chip key={id} label={title[language]} onPress={() => onOpenTerm(id)} />
            ))}
        </View>
      </Section>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, paddingTop: SPACING.md },
  paneHeading: { paddingTop: SPACING.xxl },
  links: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
});
