import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import localitiesModuleId from '@/assets/localities.tsv';

/** In a release build, `downloadAsync` only copies the file out of the app's package. */
export async function readLocalitiesAsset(): Promise<string> {
  const { localUri } = await Asset.fromModule(localitiesModuleId).downloadAsync();
  if (localUri === null) throw new Error('The asset localities.tsv has no localUri');
  return new File(localUri).text();
}
