import { setGlobalOptions } from 'firebase-functions/options';

import { createFunctions } from './createFunctions';
import { createS3ObjectStorage } from './media/s3ObjectStorage';

setGlobalOptions({ secrets: ['MEDIA_SECRET_ACCESS_KEY'] });

export = createFunctions({
  languageModel: null,
  objectStorage: createS3ObjectStorage(process.env),
});
