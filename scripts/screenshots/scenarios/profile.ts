import type { Scenarios } from '../scenario';

const scenarios: Scenarios = {
  async profile({ page, openApp, waitForText, captureScreen }) {
    await openApp('/profile', 'shopper');
    await waitForText('Show this bill code');
    await captureScreen('profile');

    await page.getByRole('button', { name: 'Appearance' }).click();
    await page.getByRole('radio', { name: 'Dark' }).waitFor();
    await captureScreen('appearance');
    await page.getByRole('radio', { name: 'System' }).click();

    await page.getByRole('button', { name: 'Sign out' }).click();
    await waitForText('Sign out of Shopstroll?');
    await captureScreen('sign-out');
    await page.getByRole('button', { name: 'Cancel' }).click();

    await page.getByRole('button', { name: 'Edit name' }).click();
    await waitForText('Stores see your first name');
    await captureScreen('edit-name');
  },
};

export default scenarios;
