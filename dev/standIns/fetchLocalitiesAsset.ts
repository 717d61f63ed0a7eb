import { Asset } from 'expo-asset';

import localitiesModuleId from '@/assets/localities.tsv';

/** A browser has no file system, so the preview fetches the asset from Metro. */
export async function fetchLocalitiesAsset(): Promise<string> {
  const response = await fetch(Asset.fromModule(localitiesModuleId).uri);
  if (!response.ok) throw new Error(`localities.tsv returned HTTP status ${response.status}`);
  return response.text();
}
