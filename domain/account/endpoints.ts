import * as z from 'zod';

/** Resolves once the deletion has started. It has finished when the profile no longer exists. */
export const deleteAccountEndpoint = {
  name: 'deleteAccount',
  input: z.strictObject({}),
  output: z.null(),
};
