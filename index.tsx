import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { createSignedMediaStore } from '@/api/media/signedMediaStore';
import { Application } from '@/components/Application';
import { createBackend } from '@/services/backend/createBackend';
import { parseConfiguration } from '@/services/configuration';
import { deviceServices } from '@/services/deviceServices';
import { createGoogleSignIn } from '@/services/googleSignIn/createGoogleSignIn';
import { fileTransport } from '@/services/media/fileTransport';
import type { Services } from '@/services/services';

const configuration = parseConfiguration(Constants.expoConfig?.extra?.settings);

const backend = createBackend({
  apiKey: configuration.FIREBASE_API_KEY,
  projectId: configuration.FIREBASE_PROJECT_ID,
  appId: configuration.FIREBASE_APP_ID,
});

const services: Services = {
  ...deviceServices,
  backend,
  googleSignIn: createGoogleSignIn({
    webClientId: configuration.GOOGLE_WEB_CLIENT_ID,
    iosClientId: configuration.GOOGLE_IOS_CLIENT_ID,
  }),
  supportEmail: configuration.SUPPORT_EMAIL,
  mediaStore: createSignedMediaStore(backend, fileTransport, configuration.MEDIA_BASE_URL),
};

function Root(): ReactElement {
  return <Application services={services} />;
}

registerRootComponent(Root);
