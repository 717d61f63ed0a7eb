import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { EMULATOR_PROJECT_ID } from '@/dev/emulators';
import { OFFLINE_ENVIRONMENT } from '@/scripts/processes/offlineEnvironment';
import { getAdminAuth } from '@/tests/support/adminSdk';
import { createTestAccount } from '@/tests/support/testUsers';

function runModeratorScript(...scriptArguments: string[]): Promise<unknown> {
  if (!process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    throw new Error('FIREBASE_AUTH_EMULATOR_HOST is unset; run this file with npm test');
  }
  const nodeArguments = ['--import', 'tsx', 'scripts/moderator.ts', ...scriptArguments];
  return promisify(execFile)(
    process.execPath,
    [...nodeArguments, '--project', EMULATOR_PROJECT_ID],
    {
      env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    },
  );
}

it.each([
  ['grant', { other: 1 }, { other: 1, moderator: true }],
  ['revoke', { other: 1, moderator: true }, { other: 1 }],
])('%s changes only the moderator claim', async (action, initialClaims, expectedClaims) => {
  const { userId, googleAccount } = await createTestAccount();
  await getAdminAuth().setCustomUserClaims(userId, initialClaims);

  await runModeratorScript(action, googleAccount.email);

  expect((await getAdminAuth().getUser(userId)).customClaims).toEqual(expectedClaims);
});

it.each([
  ['grant', 'Cannot grant nobody@example.com'],
  ['promote', 'Usage: npm run moderator'],
])('fails for "%s" and an unknown address with "%s"', async (action, expectedMessage) => {
  await expect(runModeratorScript(action, 'nobody@example.com')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});
