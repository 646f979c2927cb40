import { useLingui } from "@lingui/react/macro";
import type { Translation } from "@worship/core/bible/bible";
import type { ReactNode } from "react";
import { Linking, StyleSheet, View } from "react-native";
import { Button } from "@/src/components/controls/Button";
import { showToast } from "@/src/components/overlays/toast";
import { Text } from "@/src/components/text/Text";

/** A translation's copyright line and the link to its licence. */
export function TranslationNotice({ translation }: { translation: Translation }): ReactNode {
  const { t } = useLingui();
  const { abbreviation, notice, licenceUrl, storage } = translation;
  if (!notice && !licenceUrl) return null;
  return (
    <View style={styles.notice}>
      {notice ? (
        <Text variant="supporting" color="textMuted" style={styles.text}>
          {notice}
        </Text>
      ) : null}
      {licenceUrl ? (
        <Button
          role="link"
          variant="text"
          icon="open-in-new"
          label={
            storage === "keyed" ? licenceUrl.replace("https://", "") : t`${abbreviation} licence`
          }
          onPress={() => void Linking.openURL(licenceUrl).catch(() => showToast(licenceUrl))}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: "center" },
  text: { textAlign: "center" },
});
