import * as z from 'zod';

import { displayNameFormSchema, userSchema } from './user';

export const createProfileEndpoint = {
  name: 'createProfile',
  input: z.strictObject(displayNameFormSchema.shape),
  output: userSchema,
};
