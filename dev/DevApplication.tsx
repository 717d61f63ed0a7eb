import type { ReactElement } from 'react';

import { Application } from '@/components/Application';
import type { Services } from '@/services/services';

import { TestLoginPicker } from './testLoginPicker/TestLoginPicker';

export function DevApplication({ services }: { services: Services }): ReactElement {
  return (
    <>
      <Application services={services} />
      <TestLoginPicker />
    </>
  );
}
