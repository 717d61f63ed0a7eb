import type { Scenarios } from '../scenario';

const scenarios: Scenarios = {
  async ownerConfirmation({ page, openApp, waitForText, captureScreen, setOnline }) {
    await openApp('/profile', 'owner');
    await page.getByRole('button', { name: 'Delete account' }).click();
    await waitForText('What goes');
    await captureScreen('confirm-owner');

    await setOnline(false);
    await waitForText('You’re offline');
    await captureScreen('confirm-offline');
  },

  async deletion(preview) {
    const { page, openApp, waitForText, captureScreen } = preview;
    const confirmButton = page.getByRole('button', { name: 'Delete my account' });
    await openApp('/profile', await preview.createUser());
    await page.getByRole('button', { name: 'Delete account' }).click();
    await waitForText('What goes');
    await captureScreen('confirm-shopper');

    await preview.failBackend(['functions']);
    await confirmButton.click();
    await waitForText('We can’t reach Shopstroll');
    await captureScreen('confirm-error');

    await preview.restoreBackend();
    await confirmButton.click();
    await waitForText('Continue with Google');
    await captureScreen('deleted');
  },

  async progress({ createUser, openApp, waitForText, captureScreen }) {
    await openApp('/', await createUser({ isDeleting: true }));
    await waitForText('This can take a few minutes');
    await captureScreen('deleting');
  },
};

export default scenarios;
