import type { UserContext } from '../platform/callable';
import { getFirstName, refuseUnknownCode, runWithBillingParties } from './billingParties';

/** Returns the first name behind a bill code, so that the owner can confirm the recipient. */
export async function findShopper(
  context: UserContext,
  { code }: { code: string },
): Promise<{ firstName: string }> {
  const firstName = await context.firestore.runTransaction((transaction) =>
    runWithBillingParties(context, transaction, code, async ({ shopper }) => getFirstName(shopper)),
  );
  return { firstName: firstName ?? refuseUnknownCode() };
}
