import { useLingui } from "@lingui/react/macro";
import { listDueCards } from "@worship/core/learn/flashcards";
import { PRESSED_SCALES, RADII, SIZES, SPACING } from "@worship/tokens";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { Button } from "@/src/components/controls/Button";
import { Touchable } from "@/src/components/controls/Touchable";
import { Card } from "@/src/components/layout/Card";
import { Screen } from "@/src/components/layout/Screen";
import { ScrollContent } from "@/src/components/layout/ScrollContent";
import { TabHeader } from "@/src/components/layout/TabHeader";
import { Icon, type IconName } from "@/src/components/text/Icon";
import { Text } from "@/src/components/text/Text";
import { createThemedStyles, useColors } from "@/src/components/theme/use-theme";
import { useHasLargeText } from "@/src/components/text/use-has-large-text";
import { useDecks } from "./flashcards/use-decks";
import { PracticeSongPicker } from "./practice/PracticeSongPicker";

interface ToolTileProps {
  readonly icon: IconName;
  readonly title: string;
  readonly subtitle: string;
  readonly onPress: () => void;
}

function ToolTile({ icon, title, subtitle, onPress }: ToolTileProps): ReactNode {
  const styles = useStyles();
  const flexBasis = useHasLargeText() ? "100%" : "40%";
  return (
    <Touchable
      pressedScale={PRESSED_SCALES.button}
      style={[styles.tile, { flexBasis }]}
      onPress={onPress}
    >
      <Card style={styles.tileCard}>
        <View style={styles.badge}>
          <Icon name={icon} color="accent" />
        </View>
        <Text variant="title" color="textStrong">
          {title}
        </Text>
        <Text variant="supporting" color="textMuted">
          {subtitle}
        </Text>
      </Card>
    </Touchable>
  );
}

function TunerCard(): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const colors = useColors();
  return (
    <Card style={styles.tunerCard}>
      <View style={styles.tunerRow}>
        <View style={styles.tunerTexts}>
          <Text
            role="heading"
            aria-level={2}
            variant="sheetTitle"
            color="textStrong"
          >{t`Tuner`}</Text>
          <Text
            variant="supporting"
            color="textMuted"
          >{t`Play a string. The screen turns green when it is in tune.`}</Text>
        </View>
        <View aria-hidden>
          <Svg width={96} height={60} viewBox="0 0 96 60">
            <Path
              d="M8 52a40 40 0 0 1 80 0"
              fill="none"
              stroke={colors.gold}
              strokeWidth={12}
              strokeDasharray={[3, 9.26]}
            />
            <Path d="M48 52V5" stroke={colors.success} strokeWidth={4} strokeLinecap="round" />
            <Circle cx={48} cy={52} r={6} fill={colors.success} />
          </Svg>
        </View>
      </View>
      <Button
        icon="microphone-outline"
        label={t`Start tuning`}
        onPress={() => router.push("/tuner")}
      />
    </Card>
  );
}

export function LearnScreen(): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const [isPickingSong, setIsPickingSong] = useState(false);
  const decks = useDecks().data;
  const dueCount = decks ? listDueCards(Object.values(decks).flat(), new Date()).length : 0;
  return (
    <Screen isTab>
      <TabHeader title={t`Learn`} />
      <ScrollContent>
        <View style={styles.grid}>
          <TunerCard />
          <ToolTile
            icon="guitar-acoustic"
            title={t`Chord library`}
            subtitle={t`Shapes for five instruments`}
            onPress={() => router.push("/chords")}
          />
          <ToolTile
            icon="repeat"
            title={t`Practise a song`}
            subtitle={t`Loop a section at your speed`}
            onPress={() => setIsPickingSong(true)}
          />
          <ToolTile
            icon="ear-hearing"
            title={t`Ear training`}
            subtitle={t`Name what you hear`}
            onPress={() => router.push("/ear-training")}
          />
          <ToolTile
            icon="cards-outline"
            title={t`Flashcards`}
            subtitle={dueCount > 0 ? t`${dueCount} to review today` : t`Theory and memory verses`}
            onPress={() => router.push("/flashcards")}
          />
          <ToolTile
            icon="piano"
            title={t`Chord trainer`}
            subtitle={t`Find chords fast on the keys`}
            onPress={() => router.push("/chord-trainer")}
          />
          <ToolTile
            icon="book-alphabet"
            title={t`Glossary`}
            subtitle={t`Music, worship and sound terms`}
            onPress={() => router.push("/glossary")}
          />
        </View>
      </ScrollContent>
      {isPickingSong && <PracticeSongPicker onClose={() => setIsPickingSong(false)} />}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  tunerCard: { width: "100%", gap: SPACING.lg },
  tunerRow: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  tunerTexts: { flex: 1, gap: SPACING.xs },
  tile: { flexGrow: 1 },
  tileCard: { flexGrow: 1, gap: SPACING.xs, paddingRight: SPACING.sm },
  badge: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.chip,
  },
}));
