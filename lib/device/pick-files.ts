import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";
import { readPickedUri } from "./read-picked-uri";

export interface PickedFile {
  readonly name: string;
  /** Null when the file's provider does not state a size. */
  readonly byteCount: number | null;
  readonly readBytes: () => Promise<Uint8Array>;
}

async function readAssetBytes(asset: DocumentPickerAsset): Promise<Uint8Array> {
  // Only browsers set `asset.file`; phones give the URI of a cached copy.
  return asset.file ? new Uint8Array(await asset.file.arrayBuffer()) : readPickedUri(asset.uri);
}

/** Opens the system file picker. Resolves with an empty list when the user cancels. */
export async function pickFiles({ multiple }: { multiple: boolean }): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({
    multiple,
    base64: false,
    copyToCacheDirectory: true,
  });
  return (assets ?? []).map((asset) => ({
    name: asset.name,
    byteCount: asset.size ?? null,
    readBytes: () => readAssetBytes(asset),
  }));
}
