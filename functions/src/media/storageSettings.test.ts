import { parseStorageSettings } from './storageSettings';

it('names each missing or invalid storage setting', () => {
  const environment = {
    MEDIA_BUCKET_URL: 'bucket',
    MEDIA_BASE_URL: 'https://media.example',
    MEDIA_ACCESS_KEY_ID: 'id',
    MEDIA_SECRET_ACCESS_KEY: 'secret',
  };

  expect(() => parseStorageSettings(environment)).toThrow(/: MEDIA_BUCKET_URL, MEDIA_REGION$/);
});
