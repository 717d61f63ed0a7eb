import { randomUUID } from 'node:crypto';

import type { Page } from 'playwright-core';
import sharp from 'sharp';

import { CITY_CENTER } from '@/dev/seed/city';
import { SAMPLE_REEL_PATH } from '@/dev/seed/sampleReels';
import { writeDocuments } from '@/dev/seed/writeDocuments';
import type { Reel } from '@/domain/reels/reel';
import { buildReel } from '@/tests/support/builders/reel';
import { buildStore } from '@/tests/support/builders/store';
import { buildVideo } from '@/tests/support/videoFiles';

import type { Preview, Scenarios } from '../scenario';

const OWN_REELS: Partial<Reel>[] = [
  { caption: 'Out of the oven at eight', likeCount: 24 },
  { caption: 'A tour of the new kitchen', status: 'failed', failureReason: 'reel_too_long' },
  { caption: 'The best in the world', moderationStatus: 'hidden', moderationReason: 'misleading' },
];

/** A logo on a transparent background. */
const LOGO_SVG =
  '<svg width="600" height="600"><circle cx="300" cy="300" r="190" fill="none" stroke="#B4451D" stroke-width="70"/></svg>';

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).first().click();
}

/** Scrolls past the last page if `index` is too large. */
async function swipeTo(page: Page, index: number): Promise<void> {
  await page
    .getByLabel(/Swipe up/)
    .last()
    .evaluate((pager, pageIndex) => {
      pager.scrollTop = pageIndex * pager.clientHeight;
    }, index);
}

async function chooseFile(
  page: Page,
  buttonName: string,
  file: { name: string; mimeType: string; buffer: Buffer },
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await chooser.setFiles(file);
}

async function chooseVideo(page: Page, durationSeconds: number): Promise<void> {
  const buffer = Buffer.from(await buildVideo(durationSeconds));
  await chooseFile(page, 'Choose video', { name: 'clip.mp4', mimeType: 'video/mp4', buffer });
}

/** Sets the items that `dev/preview/simulatedMedia.ts` reads. */
function setSimulation(page: Page, items: Record<string, string>): Promise<void> {
  return page.evaluate((values) => void Object.assign(localStorage, values), items);
}

/** Opens `path` as the owner of a new, hidden store, and returns the store's ID. */
async function openAsNewOwner(preview: Preview, path: string): Promise<string> {
  const storeId = randomUUID();
  const owner = await preview.createUser({ storeId });
  const store = buildStore({ id: storeId, ownerId: owner.id, status: 'hidden' });
  await writeDocuments(preview.firestore, 'stores', [store]);
  await preview.openApp(path, owner);
  return storeId;
}

const scenarios: Scenarios = {
  async feed({ page, openApp, navigateTo, waitForText, captureScreen, setOnline }) {
    await openApp('/reels', 'shopper');
    await waitForText('Strawberry shortcake just came out');
    await page.waitForFunction(() => (document.querySelector('video')?.currentTime ?? 0) > 0);
    await captureScreen('feed');

    await pressButton(page, 'Pause');
    await page.getByRole('button', { name: 'Play', exact: true }).waitFor();
    await captureScreen('paused');

    await pressButton(page, 'Share');
    await waitForText('Share link');
    await captureScreen('share');
    await page.mouse.click(10, 10);

    await page.route('**/dress.mp4', (route) => route.fulfill({ body: 'Not a video' }));
    await swipeTo(page, 1);
    await waitForText('This video didn’t load');
    await swipeTo(page, 2);
    await captureScreen('video-failed');

    await swipeTo(page, 100);
    await waitForText('That’s every reel within');
    await captureScreen('end');

    await navigateTo('/store/crumbAndCrust');
    await page.getByRole('radio', { name: /Reels/ }).click();
    await page.getByRole('button', { name: /Three days/ }).scrollIntoViewIfNeeded();
    await captureScreen('store-tab');

    await pressButton(page, /Three days/);
    await waitForText('Buy 1 get 1 · On all croissants');
    await captureScreen('store-player');

    await page.evaluate(() => localStorage.setItem('connection', 'cellular'));
    await navigateTo('/');
    await navigateTo('/reel/sampleReel8');
    await waitForText('Tap to play');
    await captureScreen('mobile-data');

    await setOnline(false);
    await captureScreen('offline');

    await setOnline(true);
    await navigateTo('/reel/missing');
    await waitForText('The store has removed this reel');
    await captureScreen('unavailable');
  },

  async noReels({ page, createUser, openApp, waitForText, captureScreen, stallBackend }) {
    await openApp('/reels', await createUser({ homeLat: CITY_CENTER.lat + 2 }));
    await waitForText('No reels within');
    await captureScreen('empty');

    await stallBackend();
    await pressButton(page, 'Refresh reels');
    await captureScreen('loading');

    await waitForText('That didn’t');
    await captureScreen('error');
  },

  async owner(preview) {
    const { page, firestore, waitForText, captureScreen } = preview;
    const storeId = await openAsNewOwner(preview, '/owner/reels');
    await waitForText('A short video of a product');
    await captureScreen('owner-empty');

    const thumbUrl = `${SAMPLE_REEL_PATH}/croissant.jpg`;
    const reels = OWN_REELS.map((fields) =>
      buildReel({ id: randomUUID(), storeId, thumbUrl, ...fields }),
    );
    await writeDocuments(firestore, 'reels', reels);
    await pressButton(page, 'New reel');
    await chooseVideo(page, 61);
    await waitForText('61 seconds long');
    await captureScreen('editor-too-long');

    await chooseVideo(page, 12);
    await waitForText('12 s');
    await page.getByLabel('Caption').fill('Strawberry shortcake just came out.');
    await page.getByRole('radio', { name: 'A product' }).click();
    await captureScreen('editor');

    await preview.stallBackend(['functions']);
    await pressButton(page, 'Post reel');
    await waitForText('Processing');
    await page.getByRole('alert', { name: /Uploading your reel/ }).waitFor({ state: 'hidden' });
    await captureScreen('owner-list');

    await pressButton(page, 'Retry');
    await waitForText('Your caption is kept');
    await captureScreen('editor-retry');
  },

  async uploads(preview) {
    const { page, navigateTo, waitForText, captureScreen } = preview;
    await openAsNewOwner(preview, '/owner/reels');
    await setSimulation(page, { camera: 'refused', stalledUpload: 'video' });
    await pressButton(page, 'New reel');
    await pressButton(page, 'Record video');
    await waitForText('Camera access is off');
    await captureScreen('camera-refused');

    await chooseVideo(page, 12);
    await waitForText('12 s');
    await page.getByLabel('Caption').fill('Strawberry shortcake just came out.');
    await pressButton(page, 'Post reel');
    await waitForText('60%');
    await page.getByRole('alert', { name: /Uploading your reel/ }).waitFor({ state: 'hidden' });
    await captureScreen('uploading');

    await setSimulation(page, { stalledUpload: 'photo', upload: 'failing' });
    await page.getByRole('button', { name: 'Retry', exact: true }).waitFor();
    await page.getByRole('alert', { name: /wasn’t posted/ }).waitFor({ state: 'hidden' });
    await captureScreen('upload-failed');

    await navigateTo('/owner/products/new');
    const buffer = await sharp(Buffer.from(LOGO_SVG)).png().toBuffer();
    await chooseFile(page, 'Choose photo', { name: 'logo.png', mimeType: 'image/png', buffer });
    await page.getByRole('progressbar', { name: 'Uploading photo' }).waitFor();
    await captureScreen('photo-uploading');

    await setSimulation(page, { stalledUpload: '' });
    await page.getByRole('button', { name: 'Retry upload' }).waitFor();
    await captureScreen('photo-failed');

    await setSimulation(page, { upload: '' });
    await pressButton(page, 'Retry upload');
    await page.getByRole('button', { name: 'Remove photo 1' }).waitFor();
    await pressButton(page, 'Take photo');
    await waitForText('Camera access is off');
    await captureScreen('photo-transparent-camera-refused');
  },

  async link({ page, openApp, waitForText, captureScreen }) {
    await openApp('/owner/reels/new', 'owner');
    await page.getByRole('radio', { name: 'A product' }).click();
    await pressButton(page, 'Link a product');
    await waitForText('Sourdough loaf');
    await captureScreen('editor-link');
  },
};

export default scenarios;
