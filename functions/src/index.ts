// A function copies the global options when it is defined, so this import comes first.
import './globalOptions';

import { onInit } from 'firebase-functions/core';

import { createFunctions } from './createFunctions';
import { createConfiguredModel } from './languageModel/configuredModel';
import { createS3ObjectStorage } from './media/s3ObjectStorage';
import { parseStorageSettings } from './media/storageSettings';
import { createVideoInspector } from './reels/videoInspector';

// Deployment loads this module without its settings, so they are checked when an instance starts.
onInit(() => parseStorageSettings(process.env));

const objectStorage = createS3ObjectStorage(process.env);

export = createFunctions({
  languageModel: createConfiguredModel(process.env),
  objectStorage,
  inspectVideo: createVideoInspector(objectStorage),
});
