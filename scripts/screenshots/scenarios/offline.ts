import type { Scenarios } from '../scenario';

const scenarios: Scenarios = {
  async coldStart(preview) {
    const { page, openApp, navigateTo, waitForText, captureScreen } = preview;
    const waitUntilStored = (text: string): Promise<unknown> =>
      page.waitForFunction((part) => JSON.stringify(localStorage).includes(part), text);

    await openApp('/', 'shopper');
    await waitUntilStored('lastNearbyStores');
    await navigateTo('/bills');
    await waitUntilStored('recentSummaries');
    await navigateTo('/saved');
    await waitUntilStored('savedAt');

    await preview.failBackend();
    await openApp('/saved', 'shopper');
    await waitForText('Couldn’t refresh');
    await captureScreen('saved-unreachable');

    await preview.setOnline(false);
    for (const [name, path] of Object.entries({
      discover: '/',
      bills: '/bills',
      requests: '/requests',
    })) {
      await navigateTo(path);
      await waitForText('Offline');
      await captureScreen(name);
    }
  },
};

export default scenarios;
