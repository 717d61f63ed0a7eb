import { File, Paths } from 'expo-file-system';

import { describeMediaStoreContract } from '@/tests/support/mediaStoreContract';

import { createLocalMediaStore } from './localMediaStore';
import { createMemoryMediaStore } from './memoryMediaStore';

const DEV_SERVER_URL = new URL('http://127.0.0.1:8081');

function createCachedFile(name: string): string {
  const file = new File(Paths.cache, name);
  file.write(name);
  return file.uri;
}

function createFiles() {
  return {
    photo: { kind: 'photo', uri: createCachedFile('a.jpg'), smallUri: createCachedFile('b.jpg') },
    video: { kind: 'video', uri: createCachedFile('c.mp4'), contentType: 'video/mp4' },
  } as const;
}

describeMediaStoreContract('the memory store', async () => ({
  mediaStore: createMemoryMediaStore(),
  ...createFiles(),
}));

describeMediaStoreContract('the local store', async () => ({
  mediaStore: createLocalMediaStore(DEV_SERVER_URL),
  ...createFiles(),
}));

it('resolves a seed URL against the dev server', () => {
  expect(createLocalMediaStore(DEV_SERVER_URL).resolveUrl('/seed-media/bread.jpg')).toBe(
    'http://127.0.0.1:8081/seed-media/bread.jpg',
  );
});
