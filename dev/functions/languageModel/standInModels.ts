import { applyTimeout } from '@/domain/time/timeout';
import type { LanguageModel } from '@/functions/src/languageModel/languageModel';

/** Computes the output of one task from the request's `input`. */
export type Responder = (input: unknown) => unknown;

/** Returns a model that answers each `taskName` with its responder. */
export function createRuleBasedModel(responders: Record<string, Responder>): LanguageModel {
  return {
    async generateJson({ taskName, input, outputSchema }) {
      const respond = responders[taskName];
      if (!respond) throw new Error(`No responder is registered for taskName ${taskName}`);
      return outputSchema.parse(respond(input));
    },
  };
}

/** Returns a model that answers every request with `output`. */
export function createFixedModel(output: unknown): LanguageModel {
  return { generateJson: async ({ outputSchema }) => outputSchema.parse(output) };
}

/** A model that never answers, so that every request ends in its timeout. */
export const hangingModel: LanguageModel = {
  generateJson: ({ timeoutMs }) => applyTimeout(new Promise<never>(() => {}), timeoutMs),
};
