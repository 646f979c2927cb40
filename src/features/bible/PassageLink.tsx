import { RADII, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PassageView } from "@/src/components/bible/PassageView";
import { Touchable } from "@/src/components/controls/Touchable";

interface PassageLinkProps {
  /** A stored reference. */
  readonly reference: string;
  readonly translationId?: string;
  readonly onPress: () => void;
  /** A control beside the link. */
  readonly trailing?: ReactNode;
}

/** A pressable excerpt of a passage. */
export function PassageLink({
  reference,
  translationId,
  onPress,
  trailing,
}: PassageLinkProps): ReactNode {
  return (
    <View style={styles.row}>
      <Touchable onPress={onPress} style={styles.link}>
        <PassageView reference={reference} translationId={translationId} numberOfLines={3} />
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", marginHorizontal: -SPACING.sm },
  link: { flex: 1, padding: SPACING.sm, borderRadius: RADII.row },
});
