import { SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/src/components/controls/Chip";

export function Suggestions({
  prompts,
  onSend,
}: {
  prompts: readonly string[];
  onSend: (prompt: string) => void;
}): ReactNode {
  return (
    <View style={styles.chips}>
      {prompts.map((prompt) => (
        <Chip key={prompt} label={prompt} onPress={() => onSend(prompt)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
});
