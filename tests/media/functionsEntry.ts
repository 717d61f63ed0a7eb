import { createMediaFunctions } from '@/functions/src/media';
import { createS3ObjectStorage } from '@/functions/src/media/s3ObjectStorage';

export = createMediaFunctions(createS3ObjectStorage(process.env));
