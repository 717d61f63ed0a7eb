import type { Firestore } from 'firebase-admin/firestore';

import { respondWithInsight } from '@/dev/functions/languageModel/respondWithInsight';
import {
  createFixedModel,
  createRuleBasedModel,
} from '@/dev/functions/languageModel/standInModels';
import { DAY_MS } from '@/domain/time/durations';
import { voidBill } from '@/functions/src/bills/voidBill';
import { generateInsights } from '@/functions/src/insights/generateInsights';
import { INSIGHT_TASK_NAME } from '@/functions/src/insights/writeInsightText';
import type { LanguageModel } from '@/functions/src/languageModel/languageModel';
import type { UserContext } from '@/functions/src/platform/callable';
import { resetIsolatedFirestore } from '@/tests/support/adminSdk';
import { createOwnerContext, createShopperContext, issueBill } from '@/tests/support/billing';

const NOW = Date.parse('2026-06-15T06:00Z');

let firestore: Firestore;
let owner: UserContext;
let shopper: UserContext;
let lastBillId: string;
let model: LanguageModel;
let generateJson: jest.SpyInstance;

beforeEach(async () => {
  firestore = await resetIsolatedFirestore();
  owner = { ...(await createOwnerContext(firestore, { id: 'bakery-id' })), now: NOW };
  shopper = { ...(await createShopperContext(firestore, { id: 'asha-id' })), now: NOW };
  for (let index = 0; index < 3; index++) lastBillId = (await issueBill(owner, shopper)).id;
  model = createRuleBasedModel({ [INSIGHT_TASK_NAME]: respondWithInsight });
  generateJson = jest.spyOn(model, 'generateJson');
});

function requestInsight(languageModel: LanguageModel | null = model) {
  return generateInsights(shopper, { months: 3 }, languageModel);
}

describe('aiInsights', () => {
  it('stores the text with the store’s name restored', async () => {
    await requestInsight(createFixedModel({ text: 'You spent {amount INR 654} at {store 1}.' }));

    expect((await firestore.doc('insights/asha-id_3').get()).data()).toMatchObject({
      userId: 'asha-id',
      periodMonths: 3,
      basedOnBillCount: 3,
      text: 'You spent {amount INR 654} at Corner Bakery.',
    });
  });

  it('sends the model totals, and no name or ID of a store, shopper or item', async () => {
    const { storeKey } = await issueBill(owner, shopper);

    await requestInsight();

    const [{ instructions, input }] = generateJson.mock.calls[0];
    expect(input.currencies).toMatchObject([{ total: 872, byStore: [{ store: 1, total: 872 }] }]);
    expect(JSON.stringify({ instructions, input })).not.toMatch(
      new RegExp(`corner|bakery|market|asha|rao|croissant|${storeKey}`, 'i'),
    );
  });

  it('refuses a period in which a void leaves 2 issued bills', async () => {
    await voidBill(owner, { billId: lastBillId });

    await expect(requestInsight()).rejects.toMatchObject({ reason: 'too_few_bills' });
  });

  it('reuses the text when only a bill outside the period has changed', async () => {
    const firstInsight = await requestInsight();
    await issueBill({ ...owner, now: NOW - 120 * DAY_MS }, shopper);

    expect(await requestInsight()).toEqual(firstInsight);
    expect(generateJson).toHaveBeenCalledTimes(1);
  });

  it('regenerates the text when one bill replaces another', async () => {
    await requestInsight();
    await voidBill(owner, { billId: lastBillId });
    await issueBill(owner, shopper, { tax: 0 });

    expect((await requestInsight())?.text).toContain('{amount INR 636}');
  });

  it('discards text with a figure that the totals do not support', async () => {
    const insight = await requestInsight(createFixedModel({ text: 'You spent {amount INR 999}.' }));

    expect(insight).toBeNull();
    expect((await firestore.collection('insights').get()).size).toBe(0);
  });

  it('returns no insight when the model fails', async () => {
    generateJson.mockRejectedValue(new Error('The endpoint returned status 500'));

    expect(await requestInsight()).toBeNull();
  });

  it('returns no insight when no model is configured', async () => {
    expect(await requestInsight(null)).toBeNull();
  });

  it('stores nothing for an account whose deletion has begun', async () => {
    await firestore.doc('users/asha-id').update({ isDeleting: true });

    await requestInsight();

    expect((await firestore.collection('insights').get()).size).toBe(0);
  });
});
