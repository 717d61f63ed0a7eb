import '@/global.css';
import '@/locales/i18n';

import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { ServicesProvider } from '@/hooks/useServices';
import type { Services } from '@/services/services';

const routeContext = require.context('../app', true, /\.tsx$/);

/** The whole app, running on the services that an entry point supplies. */
export function Application({ services }: { services: Services }): ReactElement {
  return (
    <ServicesProvider value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesProvider>
  );
}
