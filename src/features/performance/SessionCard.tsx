import { useLingui } from "@lingui/react/macro";
import { SPACING } from "@worship/tokens";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/src/components/controls/Button";
import { Card } from "@/src/components/layout/Card";
import { Text } from "@/src/components/text/Text";
import { ConnectionBadge } from "@/src/features/band";
import { endPerformance } from "./session-commands";
import { useSession } from "./session-store";
import { useRunningPerformance } from "./use-running-performance";

/** Above the setlists: the way back to a running performance, and the way into a band. */
export function SessionCard(): ReactNode {
  const { t } = useLingui();
  const role = useSession((session) => session.role);
  const itemLabel = useRunningPerformance((performance) => performance?.current?.label);
  return (
    <View style={styles.container}>
      {role && (
        <Card style={styles.card}>
          <View style={styles.row}>
            <Text variant="eyebrow" color="accent">{t`In progress`}</Text>
            <ConnectionBadge />
          </View>
          {itemLabel ? (
            <Text variant="title" color="textStrong" numberOfLines={1}>
              {itemLabel}
            </Text>
          ) : null}
          <View style={styles.row}>
            <Button
              variant="tonal"
              icon="play"
              label={t`Resume`}
              onPress={() => router.push("/perform")}
            />
            <Button
              variant="text"
              label={role === "follower" ? t`Leave the band` : t`End the performance`}
              onPress={endPerformance}
            />
          </View>
        </Card>
      )}
      {role !== "follower" && (
        <Button
          variant="outlined"
          icon="account-group-outline"
          label={t`Join a band`}
          onPress={() => router.push("/band/join")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  card: { gap: SPACING.sm },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
