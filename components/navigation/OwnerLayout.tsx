import type { ReactElement } from 'react';

import { MyStoreGate } from '@/components/stores/MyStoreGate';

import { AppStack } from './AppStack';

export function OwnerLayout(): ReactElement {
  return (
    <MyStoreGate>
      <AppStack />
    </MyStoreGate>
  );
}
