import { useLingui } from "@lingui/react/macro";
import { SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useServicePlan } from "@/lib/sets/use-setlists";
import { AppBar } from "@/src/components/layout/AppBar";
import { Screen } from "@/src/components/layout/Screen";
import { RecordView } from "@/src/components/states/RecordView";
import { LockButton } from "../LockButton";
import { ServiceCues } from "./ServiceCues";

export function CueListScreen({ setlistId }: { setlistId: string }): ReactNode {
  const { t } = useLingui();
  return (
    <Screen>
      <RecordView
        query={useServicePlan(setlistId)}
        missingTitle={t`This service is not on this device`}
      >
        {(plan) => (
          <>
            <AppBar title={plan.setlist.name}>
              <View style={styles.lock}>
                <LockButton />
              </View>
            </AppBar>
            <ServiceCues plan={plan} />
          </>
        )}
      </RecordView>
    </Screen>
  );
}

const styles = StyleSheet.create({ lock: { paddingRight: SPACING.sm } });
