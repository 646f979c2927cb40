import { useLingui } from "@lingui/react/macro";
import type { GlossaryTerm } from "@worship/core/learn/glossary";
import { foldText } from "@worship/core/search/fold-text";
import type { UiLanguage } from "@worship/core/text/ui-language";
import { router } from "expo-router";
import { type ReactNode, useMemo } from "react";
import { useSettings } from "@/lib/settings/use-settings";
import { AppBar } from "@/src/components/layout/AppBar";
import { ListDetail } from "@/src/components/layout/ListDetail";
import { Screen } from "@/src/components/layout/Screen";
import { useIsWide } from "@/src/components/layout/use-is-wide";
import { QueryView } from "@/src/components/states/QueryView";
import { TermDetail } from "./TermDetail";
import { TermList } from "./TermList";
import { useGlossary } from "./use-glossary";

function sortTermsByTitle(terms: readonly GlossaryTerm[], language: UiLanguage): GlossaryTerm[] {
  const getSortKey = ({ title }: GlossaryTerm): string => foldText(title[language]);
  return [...terms].sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1));
}

/** Shows the list, the term `termId`, or on a wide screen both. */
export function GlossaryScreen({ termId }: { termId?: string }): ReactNode {
  const { t } = useLingui();
  const isWide = useIsWide();
  const language = useSettings((settings) => settings.uiLang);
  const { data, error, refetch } = useGlossary();
  const sortedTerms = useMemo(() => data && sortTermsByTitle(data, language), [data, language]);

  function openTerm(term: string): void {
    if (isWide) router.setParams({ term });
    else router.push({ pathname: "/glossary", params: { term } });
  }

  return (
    <Screen>
      <AppBar title={t`Glossary`} />
      <QueryView query={{ data: sortedTerms, error, refetch }}>
        {(terms) => {
          const term = terms.find(({ id }) => id === termId) ?? (isWide ? terms[0] : undefined);
          const detail = term && (
            <TermDetail key={term.id} term={term} terms={terms} onOpenTerm={openTerm} />
          );
          const list = <TermList terms={terms} selectedId={term?.id} onOpenTerm={openTerm} />;
          return isWide ? <ListDetail detail={detail}>{list}</ListDetail> : (detail ?? list);
        }}
      </QueryView>
    </Screen>
  );
}
