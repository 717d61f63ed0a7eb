import { screen } from '@testing-library/react-native';

import { createTestStoreOwner, createTestUser } from '@/tests/support/testUsers';
import { pressButton } from '@/tests/support/interactions';
import { renderApp } from '@/tests/support/renderApp';

it('leads from an unknown link to Discover', async () => {
  await renderApp({ signedInAs: await createTestUser(), path: '/no-such-screen' });

  await pressButton('Go to Discover');

  expect(await screen.findByRole('tab', { name: 'Discover' })).toBeOnTheScreen();
});

it('recovers from a render error on retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const MapView = jest.fn((): null => {
    throw new Error('MapView failed to render');
  });
  const owner = await createTestStoreOwner();
  await renderApp({ signedInAs: owner, path: '/location', services: { MapView } });
  await screen.findByText('Something broke');
  MapView.mockImplementation(() => null);

  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'Discover' })).toBeOnTheScreen();
});

it('opens the privacy policy before sign-in', async () => {
  await renderApp({ path: '/legal/privacy' });

  expect(await screen.findByText('What the AI receives')).toBeOnTheScreen();
});
