import type { Responder } from './standInModels';

/** The rule-based model's responder for each `taskName`. */
export const RESPONDERS: Record<string, Responder> = {};
