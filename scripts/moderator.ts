import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { type Auth, FirebaseAuthError, getAuth } from 'firebase-admin/auth';

import { runScript, ScriptError } from './processes/runScript';

const USAGE = 'Usage: npm run moderator -- grant|revoke EMAIL [--project PROJECT_ID]';

/** Adds or removes the `moderator` claim, and keeps the account's other claims. */
async function setModeratorClaim(auth: Auth, email: string, isModerator: boolean): Promise<void> {
  const { uid, customClaims } = await auth.getUserByEmail(email);
  const claims = { ...customClaims };
  if (isModerator) claims.moderator = true;
  else delete claims.moderator;
  await auth.setCustomUserClaims(uid, claims);
}

runScript(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { project: { type: 'string' } },
  });
  const [action, email] = positionals;
  if ((action !== 'grant' && action !== 'revoke') || !email || positionals.length > 2) {
    throw new ScriptError(USAGE);
  }
  const projectId = values.project ?? process.env.GOOGLE_CLOUD_PROJECT;
  if (!projectId) throw new ScriptError(`Pass --project or set GOOGLE_CLOUD_PROJECT\n${USAGE}`);

  try {
    const auth = getAuth(initializeApp({ projectId }));
    await setModeratorClaim(auth, email.trim(), action === 'grant');
  } catch (error) {
    if (!(error instanceof FirebaseAuthError)) throw error;
    throw new ScriptError(`Cannot ${action} ${email} in project ${projectId}: ${error.message}`);
  }
  console.log(
    `${action === 'grant' ? 'Granted' : 'Revoked'} the moderator claim of ${email} in project ` +
      `${projectId}. It applies at the next sign-in or token refresh, within an hour.`,
  );
  return 0;
});
