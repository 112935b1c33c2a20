import type { Asset } from 'expo-asset';

export async function readAsset(asset: Asset): Promise<string> {
  const reply = await fetch(asset.uri);
  if (!reply.ok) throw new Error(`${asset.name}: HTTP ${reply.status}`);
  return reply.text();
}
