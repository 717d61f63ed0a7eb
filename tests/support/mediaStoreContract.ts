import type { LocalPhoto, LocalVideo, MediaStore } from '@/services/media/types';

export interface ContractSubject {
  mediaStore: MediaStore;
  photo: LocalPhoto;
  video: LocalVideo;
}

/** Declares the tests that every `MediaStore` must pass. */
export function describeMediaStoreContract(
  name: string,
  createSubject: () => Promise<ContractSubject>,
): void {
  describe(`${name} as a MediaStore`, () => {
    it.each(['photo', 'video'] as const)('reports a stored %s as uploaded', async (kind) => {
      const subject = await createSubject();

      const { url } = await subject.mediaStore.uploadFile(subject[kind]);

      expect(await subject.mediaStore.getStatus(url)).toBe('uploaded');
    });

    it('gives each upload of one file its own URL', async () => {
      const { mediaStore, photo } = await createSubject();

      const first = await mediaStore.uploadFile(photo);
      const second = await mediaStore.uploadFile(photo);

      expect(second.url).not.toBe(first.url);
    });

    it('resolves the URL of an upload', async () => {
      const { mediaStore, photo } = await createSubject();

      const { url } = await mediaStore.uploadFile(photo);

      expect(mediaStore.resolveUrl(url)).toEqual(expect.any(String));
    });

    it('reports progress up to 1', async () => {
      const { mediaStore, video } = await createSubject();
      const onProgress = jest.fn();

      await mediaStore.uploadFile(video, { onProgress });

      expect(onProgress).toHaveBeenLastCalledWith(1);
    });

    it('rejects a cancelled upload', async () => {
      const { mediaStore, video } = await createSubject();
      const controller = new AbortController();
      controller.abort();

      const upload = mediaStore.uploadFile(video, { signal: controller.signal });

      await expect(upload).rejects.toMatchObject({ reason: 'upload_cancelled' });
    });

    it('reports a removed file as missing', async () => {
      const { mediaStore, photo } = await createSubject();
      const { url } = await mediaStore.uploadFile(photo);

      await mediaStore.removeFile(url);

      expect(await mediaStore.getStatus(url)).toBe('missing');
    });

    it('accepts a repeated removal', async () => {
      const { mediaStore, photo } = await createSubject();
      const { url } = await mediaStore.uploadFile(photo);
      await mediaStore.removeFile(url);

      await expect(mediaStore.removeFile(url)).resolves.toBeUndefined();
    });
  });
}
