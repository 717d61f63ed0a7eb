import { createFunctions } from '@/functions/src/createFunctions';

import { devServerServices } from './devServerServices';

export = createFunctions(devServerServices);
