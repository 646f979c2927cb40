import { toBase64 } from "@exodus/bytes/base64.js";
import { useLingui } from "@lingui/react/macro";
import { SPACING } from "@worship/tokens";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { readStoredFile } from "@/lib/import/file-repository";
import type { ReviewJob } from "@/lib/import/job-repository";
import { useMediaStore } from "@/lib/media/use-media-store";
import { useDatabaseQuery } from "@/lib/storage/use-database";
import { Card } from "@/src/components/layout/Card";
import { Section } from "@/src/components/layout/Section";
import { Text } from "@/src/components/text/Text";

/** The draft's photo, or else its text as the file holds it. */
export function DraftSource({ job: { fileId, fileName, draft } }: { job: ReviewJob }): ReactNode {
  const { t } = useLingui();
  const mediaStore = useMediaStore();
  const { data: photoUri } = useDatabaseQuery({
    queryKey: ["import-photo", fileId],
    tables: [],
    gcTime: 0,
    load: async (database) => {
      const bytes = await readStoredFile({ database, mediaStore }, fileId, "photo");
      // Image decoders detect the real type from the content.
      return bytes && `data:image/jpeg;base64,${toBase64(bytes)}`;
    },
  });
  return (
    <Section title={t`Source`}>
      <Card style={styles.card}>
        <Text variant="supporting" color="textMuted">{`${fileName} · ${draft.formatName}`}</Text>
        <ScrollView nestedScrollEnabled tabIndex={0} style={styles.viewport}>
          <ScrollView horizontal tabIndex={0}>
            {photoUri ? (
              <Image
                accessibilityLabel={t`Photo`}
                source={{ uri: photoUri }}
                contentFit="contain"
                contentPosition="top left"
                cachePolicy="none"
                style={styles.photo}
              />
            ) : (
              <Text selectable variant="mono">
                {draft.sourceText}
              </Text>
            )}
          </ScrollView>
        </ScrollView>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  viewport: { maxHeight: 320 },
  // Wider than a phone, so that a whole page's print stays legible.
  photo: { width: 560, height: 790 },
});
