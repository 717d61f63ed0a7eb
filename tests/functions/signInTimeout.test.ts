import { signInWithGoogle } from '@/api/session/auth';
import { createTestCredential } from '@/dev/testLogins';
import * as timeoutModule from '@/domain/time/timeout';
import { createTestBackend } from '@/tests/support/testBackend';
import { buildGoogleAccount } from '@/tests/support/testUsers';

const { applyTimeout } = timeoutModule;
const googleSignIn = {
  getCredential: async () => createTestCredential(buildGoogleAccount()),
  signOut: () => Promise.resolve(),
};

/** Makes the next request time out at once, and returns the function that awaits its real end. */
function expireNextRequest(): () => Promise<unknown> {
  const requests: Promise<unknown>[] = [];
  jest.spyOn(timeoutModule, 'applyTimeout').mockImplementationOnce((request) => {
    requests.push(request);
    return applyTimeout(request, 0);
  });
  return () => Promise.allSettled(requests);
}

describe('a sign-in that times out', () => {
  it('leaves the user signed out when its response arrives', async () => {
    const backend = createTestBackend();
    const waitForResponse = expireNextRequest();

    const result = signInWithGoogle(backend, googleSignIn);

    await expect(result).rejects.toMatchObject({ reason: 'timeout' });
    await waitForResponse();
    expect(backend.auth.currentUser).toBeNull();
  });

  it('does not block the next attempt', async () => {
    const backend = createTestBackend();
    expireNextRequest();
    await signInWithGoogle(backend, googleSignIn).catch(() => undefined);

    await signInWithGoogle(backend, googleSignIn);

    expect(backend.auth.currentUser).not.toBeNull();
  });
});
