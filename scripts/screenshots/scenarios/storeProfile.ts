import type { Scenarios } from '../scenario';
import { setStoreDaytime } from '../setStoreDaytime';

const scenarios: Scenarios = {
  async details({ page, openApp, navigateTo, waitForText, captureScreen, setOnline }) {
    await setStoreDaytime(page);
    await openApp('/store/strideSports', 'shopper');
    await waitForText('48, 12th Main Road');
    await captureScreen('store');

    await navigateTo('/store/dosaDistrict');
    await waitForText('7, Double Road');
    await page
      .getByRole('button', { name: /Hours for the week/ })
      .last()
      .click();
    await captureScreen('weekly-hours');

    await navigateTo('/store/ledgerAndCo');
    await waitForText('By appointment');
    await setOnline(false);
    await captureScreen('free-text-hours-offline');
  },

  async states({ openApp, navigateTo, waitForText, captureScreen, stallBackend }) {
    await openApp('/store/deletedStore', 'shopper');
    await waitForText('Discover other stores');
    await captureScreen('unavailable');

    await stallBackend();
    await navigateTo('/store/soundAlley');
    await captureScreen('loading');
    await waitForText('Try again');
    await captureScreen('error');
  },
};

export default scenarios;
