import { devServerServices } from '@/dev/functions/devServerServices';
import { createFunctions } from '@/functions/src/createFunctions';

import { testLanguageModel } from './testLanguageModel';

export = createFunctions({ ...devServerServices, languageModel: testLanguageModel });
