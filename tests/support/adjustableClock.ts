import { fireEvent, screen } from '@testing-library/react-native';

import { registerCleanup } from './cleanups';
import { waitUntil } from './waitUntil';

/**
 * Lets the test move the clock forward while it otherwise keeps running. `findBy…` would then
 * fast-forward it too, so these tests wait with `waitUntil`.
 */
export function installAdjustableClock(): void {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: [
      'nextTick',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
      'performance',
      'hrtime',
    ],
  });
  registerCleanup(async () => void jest.useRealTimers());
}

export async function pressWhenShown(name: string): Promise<void> {
  fireEvent.press(await waitUntil(() => screen.getByRole('button', { name })));
}
