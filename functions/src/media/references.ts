import type { DocumentData, Firestore } from 'firebase-admin/firestore';

import type { MediaFile } from '@/domain/media/mediaFile';

export interface MediaHolder {
  collectionName: string;
  /** The field that names the document's user, or its store. */
  ownerField: 'userId' | 'ownerId' | 'storeId';
  urlFields: { name: string; isList?: boolean }[];
}

/** Every field that stores an upload's URL. An upload that none of them holds is removed. */
export const MEDIA_HOLDERS = {
  Product: {
    collectionName: 'products',
    ownerField: 'storeId',
    urlFields: [{ name: 'imageUrls', isList: true }],
  },
  Offer: { collectionName: 'offers', ownerField: 'storeId', urlFields: [{ name: 'imageUrl' }] },
  Reel: {
    collectionName: 'reels',
    ownerField: 'storeId',
    urlFields: [{ name: 'videoUrl' }, { name: 'thumbUrl' }],
  },
  Store: { collectionName: 'stores', ownerField: 'ownerId', urlFields: [{ name: 'coverUrl' }] },
  Requirement: {
    collectionName: 'requirements',
    ownerField: 'userId',
    urlFields: [{ name: 'photoUrls', isList: true }],
  },
} satisfies Record<string, MediaHolder>;

export function listMediaUrls(holder: MediaHolder, data: DocumentData | undefined): string[] {
  return holder.urlFields
    .flatMap(({ name }): unknown => data?.[name])
    .filter((url) => typeof url === 'string');
}

/** Returns the user who controls a document, or `undefined` once its store is deleted. */
export async function findHolderUserId(
  firestore: Firestore,
  { ownerField }: MediaHolder,
  data: DocumentData,
): Promise<string | undefined> {
  if (ownerField !== 'storeId') return data[ownerField];
  return (await firestore.collection('stores').doc(data.storeId).get()).get('ownerId');
}

/** Only the uploader's own documents count, so that nobody else can keep a file from removal. */
export async function isFileInUse(firestore: Firestore, file: MediaFile): Promise<boolean> {
  if (file.userId === null) return false;
  const user = await firestore.collection('users').doc(file.userId).get();
  const ownerValues = { userId: file.userId, ownerId: file.userId, storeId: user.get('storeId') };
  const queries = Object.values<MediaHolder>(MEDIA_HOLDERS)
    .filter(({ ownerField }) => typeof ownerValues[ownerField] === 'string')
    .flatMap(({ collectionName, ownerField, urlFields }) =>
      urlFields.map(({ name, isList }) =>
        firestore
          .collection(collectionName)
          .where(ownerField, '==', ownerValues[ownerField])
          .where(name, isList ? 'array-contains' : '==', file.url),
      ),
    );
  const results = await Promise.all(queries.map((query) => query.select().limit(1).get()));
  return results.some((result) => !result.empty);
}
