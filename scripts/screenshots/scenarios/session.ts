import type { Scenarios } from '../scenario';

const scenarios: Scenarios = {
  async signIn({ page, openApp, waitForText, captureScreen, failBackend }) {
    await openApp('/');
    await waitForText('Continue with Google');
    await captureScreen('sign-in');

    await page.getByRole('button', { name: 'Continue with Google' }).click();
    await waitForText('Choose a test login');
    await captureScreen('test-logins');

    await failBackend(['auth']);
    await page.getByRole('button', { name: /Asha Rao/ }).click();
    await waitForText('We couldn’t sign you in');
    await captureScreen('sign-in-failed');
  },

  async displayName({ page, openApp, captureScreen }) {
    await openApp('/', 'newUser');
    await page.getByLabel('Your name').waitFor();
    await captureScreen('display-name');

    await page.getByLabel('Your name').clear();
    await page.getByRole('button', { name: 'Continue' }).click();
    await captureScreen('display-name-invalid');
  },

  async crash({ page, openApp, navigateTo, waitForText, captureScreen, expectConsoleError }) {
    await openApp('/profile', 'shopper');
    await waitForText('Sign out');

    expectConsoleError(/Simulated render error/);
    await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none }' });
    await page.evaluate(
      'Intl.DateTimeFormat = function () { throw Error("Simulated render error"); }',
    );
    await navigateTo('/bills');
    await waitForText('Something broke');
    await captureScreen('crash');
  },
};

export default scenarios;
