import { devServerServices } from '@/dev/functions/devServerServices';
import { createFunctions } from '@/functions/src/createFunctions';

export = createFunctions({ ...devServerServices });
