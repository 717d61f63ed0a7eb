import type { Scenarios } from '../scenario';

const scenarios: Scenarios = {
  async documents({ page, openApp, navigateTo, waitForText, captureScreen }) {
    await openApp('/');
    await page.getByRole('link', { name: 'Help' }).click();
    await waitForText('Contact support');
    await captureScreen('help');

    for (const [name, text] of Object.entries({
      terms: 'What Shopstroll does',
      privacy: 'What we keep',
      credits: 'Place names',
    })) {
      await navigateTo(`/legal/${name}`);
      await waitForText(text);
      await captureScreen(name);
    }
  },

  async notFound({ page, openApp, waitForText, captureScreen }) {
    await openApp('/no-such-screen', 'shopper');
    await waitForText('Go to Discover');
    await captureScreen('not-found');

    await page.getByRole('button', { name: 'Go to Discover' }).click();
    await waitForText('Closest');
  },
};

export default scenarios;
