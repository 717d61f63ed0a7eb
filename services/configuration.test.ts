import { parseConfiguration } from './configuration';

const SETTINGS = {
  FIREBASE_API_KEY: 'key',
  FIREBASE_PROJECT_ID: 'project',
  FIREBASE_APP_ID: 'app',
  GOOGLE_WEB_CLIENT_ID: 'web',
  GOOGLE_IOS_CLIENT_ID: 'ios',
  SUPPORT_EMAIL: 'help@example.com',
  MEDIA_BASE_URL: 'https://media.example/',
};

it('names each missing or invalid setting', () => {
  const settings = { ...SETTINGS, FIREBASE_APP_ID: undefined, SUPPORT_EMAIL: 'help' };

  expect(() => parseConfiguration(settings)).toThrow(/: FIREBASE_APP_ID, SUPPORT_EMAIL$/);
});

it('removes the trailing slash of the media address', () => {
  expect(parseConfiguration(SETTINGS).MEDIA_BASE_URL).toBe('https://media.example');
});
