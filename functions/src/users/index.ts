import { createProfileEndpoint } from '@/domain/users/endpoints';

import { defineSignedInCallable } from '../platform/callable';
import { createProfile } from './createProfile';

export const userFunctions = {
  createProfile: defineSignedInCallable(createProfileEndpoint, createProfile),
};
