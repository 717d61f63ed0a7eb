import { createFunctions } from './createFunctions';

export = createFunctions({ languageModel: null });
