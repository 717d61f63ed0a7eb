import type { UserContext } from '../platform/callable';
import { getFirstName, runWithBillingParties } from './billingParties';

/** Returns the first name behind a bill code, so that the owner can confirm the recipient. */
export function findShopper(
  context: UserContext,
  { code }: { code: string },
): Promise<{ firstName: string }> {
  return runWithBillingParties(context, code, async (_transaction, { shopper }) => ({
    firstName: getFirstName(shopper),
  }));
}
