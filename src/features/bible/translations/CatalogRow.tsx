import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { Translation } from "@worship/core/bible/bible";
import { SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/src/components/controls/IconButton";
import { ProgressBar } from "@/src/components/states/ProgressBar";
import { ServiceErrorNotice } from "../ServiceErrorNotice";
import { TranslationRow } from "./TranslationRow";
import { useDownload } from "./use-download";

interface CatalogRowProps {
  readonly translation: Translation;
  /** Known only for an entry of the catalog. */
  readonly bookCount?: number;
  readonly onPress: () => void;
}

/** A translation with its download button, progress and failure. */
export function CatalogRow({ translation, bookCount, onPress }: CatalogRowProps): ReactNode {
  const { t } = useLingui();
  const [download, beginDownload] = useDownload(translation);
  const { name, storage } = translation;
  const downloadButton =
    download?.status === "active" ? (
      <IconButton icon="close" label={t`Cancel the download`} onPress={download.cancel} />
    ) : (
      <IconButton icon="download-outline" label={t`Download ${name}`} onPress={beginDownload} />
    );
  return (
    <View style={styles.row}>
      <TranslationRow
        translation={translation}
        detail={
          bookCount === undefined
            ? undefined
            : t`${plural(bookCount, { one: "# book", other: "# books" })}`
        }
        onPress={onPress}
        trailing={storage === "online" && downloadButton}
      />
      {download?.status === "active" && (
        <ProgressBar fraction={download.fraction} label={t`Downloading ${name}`} />
      )}
      {download?.status === "failed" && (
        <ServiceErrorNotice
          error={download.error}
          fallbackMessage={t`The download could not be saved. Free some space and try again.`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACING.lg } });
