import { Asset } from "expo-asset";

async function fetchAsset(assetModule: number): Promise<Response> {
  const { uri } = Asset.fromModule(assetModule);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  return response;
}

export async function readAssetText(assetModule: number): Promise<string> {
  return (await fetchAsset(assetModule)).text();
}

export async function readAssetBytes(assetModule: number): Promise<Uint8Array> {
  return new Uint8Array(await (await fetchAsset(assetModule)).arrayBuffer());
}
