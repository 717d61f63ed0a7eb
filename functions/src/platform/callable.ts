import { type CallableFunction, HttpsError, onCall } from 'firebase-functions/https';
import * as z from 'zod';

import { parseDocument } from '@/domain/documents/conversion';
import type { Endpoint } from '@/domain/endpoint';
import { RefusalError } from '@/domain/refusal';
import { type User, userSchema } from '@/domain/users/user';

import { createServerContext, type ServerContext } from './admin';

export interface SignedInContext extends ServerContext {
  userId: string;
  isModerator: boolean;
}

export interface UserContext extends SignedInContext {
  user: User;
}

export type Callable = CallableFunction<unknown, Promise<unknown>>;

type Handler<Context, Input extends z.ZodType, Output extends z.ZodType> = (
  context: Context,
  input: z.output<Input>,
) => Promise<z.input<Output>>;

/** Defines a callable for any signed-in caller, with or without a profile. */
export function defineSignedInCallable<Input extends z.ZodType, Output extends z.ZodType>(
  endpoint: Endpoint<Input, Output>,
  handler: Handler<SignedInContext, Input, Output>,
): Callable {
  return onCall(async ({ auth, data }) => {
    if (!auth) {
      throw new HttpsError('unauthenticated', `${endpoint.name} requires a signed-in caller`, {
        reason: 'signed_out',
      });
    }
    const input = endpoint.input.safeParse(data);
    if (!input.success) {
      throw new HttpsError('invalid-argument', z.prettifyError(input.error), {
        reason: 'invalid_input',
      });
    }
    const caller = { userId: auth.uid, isModerator: auth.token.moderator === true };
    try {
      return await handler({ ...createServerContext(), ...caller }, input.data);
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      const { message, reason, values } = error;
      throw new HttpsError('failed-precondition', message, { reason, values });
    }
  });
}

/**
 * Defines a callable for a caller with a profile. The profile check is what stops a deleted
 * user, whose token stays valid for up to an hour.
 */
export function defineCallable<Input extends z.ZodType, Output extends z.ZodType>(
  endpoint: Endpoint<Input, Output>,
  handler: Handler<UserContext, Input, Output>,
): Callable {
  return defineSignedInCallable(endpoint, async (context, input) => {
    const snapshot = await context.firestore.collection('users').doc(context.userId).get();
    const user = parseDocument(snapshot, userSchema);
    if (!user || user.isDeleting) {
      throw new RefusalError('profile_missing', `${endpoint.name} requires an active profile`);
    }
    return handler({ ...context, user }, input);
  });
}

/** Returns the ID of the caller's store, and refuses a caller who has none. */
export function requireStoreId({ user }: UserContext): string {
  if (user.storeId === null) {
    throw new RefusalError('store_required', 'The operation requires a store; storeId is null');
  }
  return user.storeId;
}
