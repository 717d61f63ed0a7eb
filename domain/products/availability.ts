import * as z from 'zod';

export const AVAILABILITIES = ['in_stock', 'limited', 'out'] as const;

export const availabilitySchema = z.enum(AVAILABILITIES);
export type Availability = z.infer<typeof availabilitySchema>;
