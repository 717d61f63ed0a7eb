import type { RefusalReason } from './refusalReasons';

/** Values that the user's wording for a reason may interpolate. */
export type RefusalValues = Record<string, string | number>;

/** An expected failure. `message` is for developers; `reason` selects the wording for users. */
export class RefusalError extends Error {
  readonly reason: RefusalReason;
  readonly values: RefusalValues;

  constructor(reason: RefusalReason, message: string, values: RefusalValues = {}) {
    super(message);
    this.name = 'RefusalError';
    this.reason = reason;
    this.values = values;
  }
}
