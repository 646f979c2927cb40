import { Asset } from "expo-asset";
import { File } from "expo-file-system";

/** Android copies an asset to the cache, and a concurrent second copy truncates the first one's file. */
const pendingDownloads = new Map<number, Promise<Asset>>();

function downloadAsset(assetModule: number): Promise<Asset> {
  const download =
    pendingDownloads.get(assetModule) ??
    Asset.fromModule(assetModule)
      .downloadAsync()
      .finally(() => pendingDownloads.delete(assetModule));
  pendingDownloads.set(assetModule, download);
  return download;
}

async function openAssetFile(assetModule: number): Promise<File> {
  const asset = await downloadAsset(assetModule);
  if (!asset.localUri) throw new Error(`Asset "${asset.name}" has no localUri after downloadAsync`);
  return new File(asset.localUri);
}

export async function readAssetText(assetModule: number): Promise<string> {
  return (await openAssetFile(assetModule)).text();
}

export async function readAssetBytes(assetModule: number): Promise<Uint8Array> {
  return (await openAssetFile(assetModule)).bytes();
}
