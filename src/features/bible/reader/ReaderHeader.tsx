import { useLingui } from "@lingui/react/macro";
import type { Translation } from "@worship/core/bible/bible";
import type { ChapterLocation } from "@worship/core/bible/books";
import { createReference, formatReference } from "@worship/core/bible/reference";
import { MAX_WIDTHS, RADII, SIZES, SPACING } from "@worship/tokens";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useReferenceLanguage } from "@/src/components/bible/use-reference-language";
import { IconButton } from "@/src/components/controls/IconButton";
import { Touchable } from "@/src/components/controls/Touchable";
import { navigateBack } from "@/src/components/layout/navigate-back";
import { useIsWide } from "@/src/components/layout/use-is-wide";
import { FeatureSlot } from "@/src/components/slots/FeatureSlot";
import { Icon } from "@/src/components/text/Icon";
import { Text } from "@/src/components/text/Text";
import { createThemedStyles } from "@/src/components/theme/use-theme";
import type { ReaderSheet } from "./Reader";

interface ReaderHeaderProps {
  readonly isTab: boolean;
  readonly location: ChapterLocation;
  readonly translation: Translation;
  readonly onOpenSheet: (sheet: ReaderSheet) => void;
}

const MAX_FONT_SCALE = 1.2;
/** A longer chapter name already fills its button on a phone that is 360 wide. */
const MAX_SCALED_NAME_LENGTH = 13;

function TabLinks(): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const links = [
    { icon: "white-balance-sunny", label: t`Today`, href: "/today" },
    { icon: "barley", label: t`Manna`, href: "/manna" },
    { icon: "calendar-check-outline", label: t`Plans`, href: "/plans" },
    {
      icon: "bookmark-outline",
      label: t({ message: "Notes", context: "Bible annotations" }),
      href: "/bible-notes",
    },
  ] as const;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.linkScroller}
      contentContainerStyle={styles.links}
    >
      {links.map(({ icon, label, href }) => (
        <Touchable key={href} onPress={() => router.push(href)} style={styles.link}>
          <Icon name={icon} size={18} color="accent" />
          <Text variant="button" color="primary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {label}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

export function ReaderHeader({
  isTab,
  location,
  translation,
  onOpenSheet,
}: ReaderHeaderProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const isWide = useIsWide();
  const chapterName = formatReference(
    createReference(location.book, location.chapter),
    useReferenceLanguage(translation),
  );
  const { abbreviation } = translation;
  const maxFontScale = chapterName.length > MAX_SCALED_NAME_LENGTH ? 1 : MAX_FONT_SCALE;
  return (
    <View style={styles.header}>
      <View style={[styles.bar, isTab && (isWide ? styles.wideTabBar : styles.tabBar)]}>
        {!isTab && <IconButton icon="arrow-left" label={t`Back`} onPress={navigateBack} />}
        <View style={styles.pickers}>
          <Touchable
            aria-label={t`${chapterName}, choose a chapter`}
            onPress={() => onOpenSheet("chapter")}
            style={[styles.picker, styles.chapterPicker]}
          >
            <Text
              variant="bodyStrong"
              color="textStrong"
              maxFontSizeMultiplier={maxFontScale}
              scale={0.94}
            >
              {chapterName}
            </Text>
          </Touchable>
          <Touchable
            aria-label={t`${abbreviation}, choose a translation`}
            onPress={() => onOpenSheet("translation")}
            style={[styles.picker, styles.translationPicker]}
          >
            <Text
              variant="button"
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScale}
              style={styles.shrink}
            >
              {abbreviation}
            </Text>
            {isTab && <Icon name="chevron-down" size={18} />}
          </Touchable>
        </View>
        {isTab && isWide && <TabLinks />}
        <IconButton
          icon="magnify"
          label={t`Search the Bible`}
          onPress={() => onOpenSheet("search")}
        />
        {isTab ? (
          <IconButton
            icon="cog-outline"
            label={t`Settings`}
            onPress={() => router.push("/settings")}
          />
        ) : (
          <FeatureSlot name="bubble" props={{}} />
        )}
      </View>
      {isTab && !isWide && <TabLinks />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  bar: { flexDirection: "row", alignItems: "center", padding: SPACING.sm, paddingLeft: SPACING.xs },
  tabBar: { paddingLeft: SPACING.lg, paddingBottom: 0 },
  wideTabBar: { padding: SPACING.lg, paddingLeft: SPACING.lg, paddingBottom: SPACING.md },
  pickers: { flex: 1, flexDirection: "row", gap: 2 },
  picker: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    justifyContent: "center",
    backgroundColor: colors.tonal,
  },
  chapterPicker: {
    flexShrink: 1,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderTopLeftRadius: SIZES.touchTarget / 2,
    borderBottomLeftRadius: SIZES.touchTarget / 2,
  },
  translationPicker: {
    maxWidth: "45%",
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.sm,
    borderTopRightRadius: SIZES.touchTarget / 2,
    borderBottomRightRadius: SIZES.touchTarget / 2,
  },
  shrink: { flexShrink: 1 },
  linkScroller: { maxWidth: MAX_WIDTHS.sheet },
  links: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  link: {
    flexGrow: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.row,
  },
}));
