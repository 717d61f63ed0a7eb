import type { Preview, Scenarios } from '../scenario';
import { setStoreDaytime } from '../setStoreDaytime';

async function submitSearch({ page }: Preview, text: string): Promise<void> {
  await page.getByRole('searchbox').fill(text);
  await page.getByRole('searchbox').press('Enter');
}

function clickButton({ page }: Preview, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

const scenarios: Scenarios = {
  async results(preview) {
    const { page, openApp, createUser, waitForText, captureScreen } = preview;
    await setStoreDaytime(page);
    await openApp('/search', await createUser());
    await waitForText('wireless headphones');
    await captureScreen('start');

    await submitSearch(preview, 'running shoes under 3000');
    await waitForText('Refined by AI');
    await captureScreen('results');
    await page
      .getByText('Not quite')
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await captureScreen('results-prompt');

    await clickButton(preview, 'See all Products');
    await captureScreen('see-all');

    await clickButton(preview, 'Filters');
    await page.getByLabel('Highest price').fill('12abc');
    await clickButton(preview, 'Show results');
    await page.getByRole('alert').waitFor();
    await captureScreen('filters');
    await page.getByLabel('Highest price').fill('');
    await clickButton(preview, 'Food');
    await clickButton(preview, 'Show results');
    await waitForText('Nothing fits these filters');
    await captureScreen('empty-filtered');

    await submitSearch(preview, 'my tap is leaking');
    await waitForText('Refined by AI');
    await captureScreen('service');

    await submitSearch(preview, 'wireles headphone deals');
    await waitForText('Showing results for');
    await captureScreen('typo');

    await submitSearch(preview, 'cake open now');
    await page.getByRole('button', { name: 'Remove Open now' }).waitFor();
    await page.getByText('AI is refining').waitFor({ state: 'hidden' });
    await captureScreen('open-now');

    await submitSearch(preview, 'telescope');
    await waitForText('Try other words');
    await page.getByText('AI is refining').waitFor({ state: 'hidden' });
    await captureScreen('empty');

    await submitSearch(preview, 'under 500');
    await waitForText('looking for?');
    await page.getByText('AI is refining').waitFor({ state: 'hidden' });
    await captureScreen('no-keywords');

    await clickButton(preview, 'Clear');
    await waitForText('Recent');
    await captureScreen('recent');
  },

  async failures(preview) {
    const { page, openApp, createUser, waitForText, captureScreen } = preview;
    await openApp('/search', await createUser());
    await waitForText('wireless headphones');

    await preview.failBackend(['functions']);
    await submitSearch(preview, 'shoes for jogging');
    await waitForText('AI unavailable');
    await waitForText('Blue running shoes');
    await captureScreen('fallback');
    await preview.restoreBackend();

    // The repeated search has cached keyword results, and the model answers once they are opened.
    await page.route('**/aiSearch', async (route) => {
      await page.getByRole('button', { name: 'Back', exact: true }).waitFor();
      await route.fallback();
    });
    await submitSearch(preview, 'shoes for jogging');
    await clickButton(preview, 'See all Products');
    await waitForText('Show refined results');
    await captureScreen('refinement-offered');
    await page.unroute('**/aiSearch');

    await preview.setOnline(false);
    await waitForText('Search needs a');
    await captureScreen('offline');
    await preview.setOnline(true);

    await preview.stallBackend();
    await submitSearch(preview, 'books');
    await captureScreen('loading');

    await preview.restoreBackend();
    await preview.failBackend();
    await submitSearch(preview, 'indoor plants');
    await waitForText('Try again');
    await captureScreen('error');
  },
};

export default scenarios;
