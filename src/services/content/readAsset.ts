import type { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export async function readAsset(asset: Asset): Promise<string> {
  // For a bundled asset this uses no network: Android copies it to the cache, iOS reads it in place.
  const { localUri } = await asset.downloadAsync();
  if (!localUri) throw new Error(`${asset.name} has no local file`);
  return new File(localUri).text();
}
