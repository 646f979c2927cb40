import { useLingui } from "@lingui/react/macro";
import { localizeDigits } from "@worship/core/bible/reference";
import type { LiveItem } from "@worship/core/performance/live-set";
import { preventBreakBeforeDanda } from "@worship/core/text/devanagari";
import { MAX_WIDTHS, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { listLocalBibles, useBibleLibrary } from "@/lib/bible/use-bible-library";
import { useSettings } from "@/lib/settings/use-settings";
import { Notice } from "@/src/components/states/Notice";
import { QueryView } from "@/src/components/states/QueryView";
import { Text } from "@/src/components/text/Text";
import { ItemHeading } from "./ItemHeading";
import { ItemToolbar } from "./ItemToolbar";
import { SectionButtons } from "./SectionButtons";
import { SectionScroller } from "./SectionScroller";
import { type LivePassageResult, useLivePassage } from "./use-live-passage";
import { usePedals } from "./use-pedals";

/** A verse is read from a music stand, further away than in the Bible tab. */
const VERSE_SCALE = 1.25;

/** The loading, error or empty state of a passage. Pedals still move to the adjacent items. */
function PassageStatus({ query }: { query: LivePassageResult }): ReactNode {
  const { t } = useLingui();
  usePedals();
  return (
    <View style={styles.status}>
      <QueryView query={query}>
        {() => (
          <View style={styles.notice}>
            <Notice message={t`No Bible on this device has this passage.`} />
          </View>
        )}
      </QueryView>
    </View>
  );
}

/** True when `item` names a translation that this device lacks, as a band member's may. */
function useIsTranslationMissing({ translationId }: LiveItem): boolean {
  const { data: library } = useBibleLibrary();
  if (!library || !translationId) return false;
  return !listLocalBibles(library).some(({ translation }) => translation.id === translationId);
}

export function PerformedVerse({ item }: { item: LiveItem }): ReactNode {
  const { t, i18n } = useLingui();
  const scale = useSettings((settings) => (settings.chartTextPercent / 100) * VERSE_SCALE);
  const passageQuery = useLivePassage(item);
  const { verses = [], translationNames = [] } = passageQuery.data ?? {};
  const translationNote = useIsTranslationMissing(item)
    ? t`The planned translation is not on this device.`
    : "";
  const labels = verses.map(({ verseNumber }) => localizeDigits(verseNumber, i18n.locale));
  const verseViews = verses.map(({ primary, secondary }, index) => (
    <View key={index} style={styles.verse}>
      <Text variant="eyebrow" color="textMuted">
        {labels[index]}
      </Text>
      <Text variant="verse" scale={scale}>
        {preventBreakBeforeDanda(primary)}
      </Text>
      {secondary ? (
        <Text variant="verse" color="accent" scale={scale}>
          {preventBreakBeforeDanda(secondary)}
        </Text>
      ) : null}
    </View>
  ));
  return (
    <>
      <ItemHeading
        title={item.label}
        details={[...translationNames, ...item.servingPeople].join(" · ")}
        notes={[translationNote, item.notes].filter(Boolean).join("\n")}
      />
      {verses.length > 0 ? (
        <SectionScroller sections={verseViews} />
      ) : (
        <PassageStatus query={passageQuery} />
      )}
      <ItemToolbar>{verses.length > 1 && <SectionButtons labels={labels} />}</ItemToolbar>
    </>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1, overflow: "hidden" },
  notice: { padding: SPACING.lg },
  verse: { maxWidth: MAX_WIDTHS.content * VERSE_SCALE, gap: SPACING.xs },
});
