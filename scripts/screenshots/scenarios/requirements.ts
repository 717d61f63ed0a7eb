import { writeDocuments } from '@/dev/seed/writeDocuments';
import { MAX_AMOUNT } from '@/domain/money/amount';
import { MAX_ACTIVE_REQUIREMENT_COUNT } from '@/domain/requirements/requirement';
import { DAY_MS, MINUTE_MS } from '@/domain/time/durations';
import { buildReply, buildRequirement } from '@/tests/support/builders/requirement';

import type { Preview, Scenarios } from '../scenario';

function pressButton({ page }: Preview, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).filter({ visible: true }).first().click();
}

const scenarios: Scenarios = {
  async requests({ openApp, navigateTo, waitForText, captureScreen, setOnline }) {
    await openApp('/requests', 'shopper');
    await waitForText('3 new');
    await captureScreen('requests');

    await setOnline(false);
    await captureScreen('requests-offline');
    await setOnline(true);

    await navigateTo('/activity');
    await waitForText('Sound Alley replied');
    await captureScreen('activity');
  },

  async requestDetail(preview) {
    const { openApp, navigateTo, waitForText, captureScreen } = preview;
    await openApp('/request/headphones', 'shopper');
    await waitForText('Lowest price');
    await captureScreen('request-answered');

    await pressButton(preview, 'Close request');
    await waitForText('Close this request?');
    await captureScreen('request-close');
    await pressButton(preview, 'Keep it open');

    for (const [name, id, text] of [
      ['waiting', 'hikingBoots', 'Waiting for'],
      ['closed', 'leakingTap', 'Parts are extra'],
      ['expired', 'filmCamera', 'this time'],
      ['hidden', 'referralLink', 'Hidden by a moderator'],
      ['missing', 'unknown', 'This request was removed'],
    ] as const) {
      await navigateTo(`/request/${id}`);
      await waitForText(text);
      await captureScreen(`request-${name}`);
    }
  },

  async firstRequirement(preview) {
    const { page, openApp, createUser, navigateTo, waitForText, captureScreen } = preview;
    await openApp('/activity', await createUser({ homeLat: 13.3, homeLng: 77.1 }));
    await waitForText('Replies to your requests');
    await captureScreen('activity-empty');

    await navigateTo('/requests');
    await waitForText('No requests');
    await captureScreen('requests-empty');

    await pressButton(preview, 'Post requirement');
    await waitForText('What you need');
    await captureScreen('form');

    await page.getByLabel('What you need').fill('Mangoes');
    await pressButton(preview, 'Post requirement');
    await captureScreen('form-invalid');

    await page.getByLabel('What you need').fill('A crate of ripe mangoes');
    await pressButton(preview, 'Food');
    await pressButton(preview, 'Post requirement');
    await waitForText('Ask within 10 km');
    await captureScreen('request-unreached');

    await pressButton(preview, 'Close request');
    await pressButton(preview, 'Yes, close it');
    await pressButton(preview, 'Post again');
    await waitForText('What you need');
    await captureScreen('form-repost');

    await page.getByLabel('What you need').fill('Two crates of ripe mangoes');
    await pressButton(preview, 'Back');
    await waitForText('Discard your changes?');
    await captureScreen('form-discard');
  },

  async targetedForm(preview) {
    const { openApp, waitForText, captureScreen } = preview;
    await openApp('/store/strideSports', 'shopper');
    await waitForText('Blue running shoes');
    await captureScreen('store-footer');

    await pressButton(preview, 'Send requirement to this store');
    await waitForText('Change');
    await captureScreen('form-one-store');

    await pressButton(preview, 'Change');
    await waitForText('Indigo Loom');
    await captureScreen('form-store-picker');
  },

  async activeLimit(preview) {
    const { firestore, openApp, createUser, waitForText, captureScreen } = preview;
    const account = await createUser();
    const requirements = Array.from({ length: MAX_ACTIVE_REQUIREMENT_COUNT }, (_, index) =>
      buildRequirement({ id: `limit${index}`, userId: account.id, lat: 0, lng: 0 }),
    );
    await writeDocuments(firestore, 'requirements', requirements);
    const requirementIds = requirements.map(({ id }) => id);
    await firestore.doc(`requirementQuotas/${account.id}`).set({ requirementIds });

    await openApp('/request/new?text=A crate of ripe mangoes&category=food', account);
    await pressButton(preview, 'Post requirement');
    await waitForText('Eggless chocolate cake');
    await captureScreen('form-limit');
  },

  async longHistory({ page, firestore, openApp, createUser, waitForText, captureScreen }) {
    const account = await createUser();
    const requirements = Array.from({ length: 45 }, (_, index) =>
      buildRequirement({
        id: `history${index}`,
        userId: account.id,
        text: `A birthday cake with ${index + 1} candles`,
        status: 'closed',
        createdAt: Date.now() - index * DAY_MS,
      }),
    );
    await writeDocuments(firestore, 'requirements', requirements);

    await openApp('/requests', account);
    await waitForText('A birthday cake');
    await page.mouse.move(150, 400);
    for (let index = 0; index < 100; index += 1) {
      if (await page.getByText('with 45 candles').isVisible()) break;
      await page.mouse.wheel(0, 1000);
      await page.waitForTimeout(200);
    }
    await waitForText('with 45 candles');
    await captureScreen('requests-last-page');
  },

  async manyReplies(preview) {
    const { firestore, openApp, createUser, waitForText, captureScreen } = preview;
    const account = await createUser();
    const requirementId = 'manyReplies';
    // A reply adds an inbox entry, and the food store's inbox is captured below.
    const { docs } = await firestore
      .collection('stores')
      .where('status', '==', 'active')
      .where('category', '!=', 'food')
      .limit(24)
      .get();
    const replies = docs.map(({ id: storeId }, index) =>
      buildReply({
        requirementId,
        storeId,
        price: MAX_AMOUNT - 0.5 - index * 1_000_000,
        createdAt: Date.now() - index * MINUTE_MS,
        updatedAt: 0,
      }),
    );
    await writeDocuments(firestore, 'requirements', [
      buildRequirement({ id: requirementId, userId: account.id, status: 'closed' }),
    ]);
    await writeDocuments(firestore, 'replies', replies);

    await openApp(`/request/${requirementId}`, account);
    await waitForText('Load more');
    await captureScreen('request-partial');

    await pressButton(preview, 'Load more');
    await waitForText('Lowest price');
    await captureScreen('request-large-prices');
  },

  async inbox(preview) {
    const { page, openApp, waitForText, captureScreen, setOnline } = preview;
    await openApp('/my-store', 'owner');
    await waitForText('Reply with this');
    await captureScreen('my-store');

    await pressButton(preview, 'Inbox');
    await waitForText('Vanilla cupcake');
    await captureScreen('inbox');

    await setOnline(false);
    await captureScreen('inbox-offline');
    await setOnline(true);

    await pressButton(preview, 'View photo 1');
    await captureScreen('inbox-photo');
    await pressButton(preview, 'Close');

    await page.getByRole('radio', { name: 'Dismissed' }).click();
    await waitForText('in case you change your mind');
    await captureScreen('inbox-empty');

    await page.getByRole('radio', { name: 'Replied' }).click();
    await waitForText('We deliver between');
    await captureScreen('inbox-replied');

    await pressButton(preview, 'Edit reply');
    await waitForText('Save reply');
    await captureScreen('reply-edit');

    await page.getByLabel('Price in INR').fill('450');
    await pressButton(preview, 'Save reply');
    await waitForText('₹450');
    await captureScreen('reply-updated');

    await page.getByRole('radio', { name: 'To answer' }).click();
    await pressButton(preview, 'Dismiss');
    await page.getByRole('radio', { name: 'Dismissed' }).click();
    await page.getByRole('button', { name: 'Move back to inbox' }).waitFor();
    await captureScreen('inbox-dismissed');
    await pressButton(preview, 'Move back to inbox');
    await waitForText('in case you change your mind');
  },

  async replyForm(preview) {
    const { page, openApp, navigateTo, waitForText, captureScreen } = preview;
    await openApp('/owner/inbox/officeCupcakes_crumbAndCrust', 'owner');
    await page.getByLabel('Price in INR').fill('-5');
    await pressButton(preview, 'Send reply');
    await captureScreen('reply-invalid');

    await navigateTo('/owner/inbox/applePies_crumbAndCrust');
    await waitForText('This request has ended');
    await captureScreen('reply-ended');

    await navigateTo('/owner/inbox/unknown');
    await waitForText('This request was withdrawn');
    await captureScreen('reply-missing');
  },

  async unreachableBackend({ openApp, navigateTo, waitForText, captureScreen, stallBackend }) {
    await openApp('/profile', 'shopper');
    await waitForText('Sign out');
    await stallBackend();
    await navigateTo('/request/headphones');
    await captureScreen('request-loading');

    await waitForText('Try again');
    await captureScreen('request-error');
  },
};

export default scenarios;
