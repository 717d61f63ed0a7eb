import * as z from 'zod';

import { radiusKmSchema } from '@/domain/geo/searchArea';

import { requirementDraftSchema, requirementIdSchema, requirementSchema } from './requirement';

export const createRequirementEndpoint = {
  name: 'createRequirement',
  input: z.strictObject(requirementDraftSchema.shape),
  output: requirementSchema,
};

export const closeRequirementEndpoint = {
  name: 'closeRequirement',
  input: z.strictObject({ requirementId: requirementIdSchema }),
  output: requirementSchema,
};

export const widenRequirementEndpoint = {
  name: 'widenRequirement',
  input: z.strictObject({ requirementId: requirementIdSchema, radiusKm: radiusKmSchema }),
  output: requirementSchema,
};
