import { setGlobalOptions } from 'firebase-functions/options';

import { createFunctions } from './createFunctions';
import { createConfiguredModel } from './languageModel/configuredModel';
import { createS3ObjectStorage } from './media/s3ObjectStorage';
import { createVideoInspector } from './reels/videoInspector';

setGlobalOptions({ secrets: ['LANGUAGE_MODEL_API_KEY', 'MEDIA_SECRET_ACCESS_KEY'] });

const objectStorage = createS3ObjectStorage(process.env);

export = createFunctions({
  languageModel: createConfiguredModel(process.env),
  objectStorage,
  inspectVideo: createVideoInspector(objectStorage),
});
