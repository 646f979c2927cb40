import { useLingui } from "@lingui/react/macro";
import { formatCitation } from "@worship/core/bible/passage";
import { formatReferenceCode } from "@worship/core/bible/reference";
import { PRESSED_SCALES, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePassage } from "@/lib/bible/use-passage";
import { VerseText } from "@/src/components/bible/VerseText";
import { Touchable } from "@/src/components/controls/Touchable";
import { Card } from "@/src/components/layout/Card";
import { Skeleton } from "@/src/components/states/Skeleton";
import { Icon, type IconName } from "@/src/components/text/Icon";
import { Text } from "@/src/components/text/Text";

interface PassageCardProps {
  readonly referenceCode: string;
  /** Shows where a press leads. */
  readonly icon: IconName;
  readonly onPress: () => void;
}

const MAX_LINE_COUNT = 8;

/** A pressable passage. After a failed read it shows the reference alone. */
export function PassageCard({ referenceCode, icon, onPress }: PassageCardProps): ReactNode {
  const { i18n } = useLingui();
  const { data: passage, isPending } = usePassage(referenceCode);
  return (
    <Touchable testID="passage-card" pressedScale={PRESSED_SCALES.button} onPress={onPress}>
      <Card style={styles.card}>
        <View style={styles.heading}>
          <Text variant="button" color="accent" style={styles.citation}>
            {passage ? formatCitation(passage) : formatReferenceCode(referenceCode, i18n.locale)}
          </Text>
          <Icon name={icon} size={20} color="accent" />
        </View>
        {isPending && <Skeleton />}
        {passage && (
          <VerseText
            text={passage.text}
            translation={passage.translation}
            numberOfLines={MAX_LINE_COUNT}
          />
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  citation: { flex: 1 },
});
