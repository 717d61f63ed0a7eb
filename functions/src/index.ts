import { setGlobalOptions } from 'firebase-functions/options';

import { createFunctions } from './createFunctions';
import { createConfiguredModel } from './languageModel/configuredModel';
import { createS3ObjectStorage } from './media/s3ObjectStorage';

setGlobalOptions({ secrets: ['LANGUAGE_MODEL_API_KEY', 'MEDIA_SECRET_ACCESS_KEY'] });

export = createFunctions({
  languageModel: createConfiguredModel(process.env),
  objectStorage: createS3ObjectStorage(process.env),
});
