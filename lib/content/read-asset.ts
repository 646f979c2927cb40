import { Asset } from "expo-asset";
import { File } from "expo-file-system";

async function openAssetFile(assetModule: number): Promise<File> {
  const asset = await Asset.fromModule(assetModule).downloadAsync();
  if (!asset.localUri) throw new Error(`Asset "${asset.name}" has no localUri after downloadAsync`);
  return new File(asset.localUri);
}

export async function readAssetText(assetModule: number): Promise<string> {
  return (await openAssetFile(assetModule)).text();
}

export async function readAssetBytes(assetModule: number): Promise<Uint8Array> {
  return (await openAssetFile(assetModule)).bytes();
}
