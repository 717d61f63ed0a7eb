import type { LanguageModel } from './languageModel/languageModel';

/** What an entry point supplies to the functions. */
export interface ServerServices {
  /** `null` when the operator has configured no model. */
  languageModel: LanguageModel | null;
}
