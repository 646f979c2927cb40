import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/src/components/controls/Button";
import { Notice } from "@/src/components/states/Notice";
import { retryUnsavedSources, useSelection } from "./start-import";

export function UnsavedSourcesNotice(): ReactNode {
  const { t } = useLingui();
  const sourceCount = useSelection(({ unsavedSources }) => unsavedSources.length);
  if (sourceCount === 0) return null;
  return (
    <Notice
      tone="error"
      message={t`${plural(sourceCount, { one: "# item was not imported.", other: "# items were not imported." })} Check the free space, then try again.`}
    >
      <View style={styles.actions}>
        <Button variant="outlined" label={t`Try again`} onPress={retryUnsavedSources} />
        <Button
          variant="text"
          label={t({ message: "Discard", context: "import drafts" })}
          onPress={() => useSelection.setState({ unsavedSources: [] })}
        />
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
