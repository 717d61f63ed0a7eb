import type { Backend } from '@/services/backend/types';
import type { FileTransport } from '@/services/media/types';

import { createSignedMediaStore } from './signedMediaStore';

const BASE_URL = 'https://media.example/bucket';
const { resolveUrl } = createSignedMediaStore({} as Backend, {} as FileTransport, BASE_URL);

describe('resolveUrl', () => {
  it('accepts a file of the configured bucket', () => {
    expect(resolveUrl(`${BASE_URL}/0a1b.small.jpg`)).toBe(`${BASE_URL}/0a1b.small.jpg`);
  });

  it.each([
    'https://other.example/bucket/0a1b.jpg',
    `${BASE_URL}2/0a1b.jpg`,
    `${BASE_URL}/../other/0a1b.jpg`,
    'file:///0a1b.jpg',
  ])('refuses %s', (url) => {
    expect(resolveUrl(url)).toBeNull();
  });
});
