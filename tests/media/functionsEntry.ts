import { createMediaFunctions } from '@/functions/src/media';
import { createS3ObjectStorage } from '@/functions/src/media/s3ObjectStorage';
import { createReelFunctions } from '@/functions/src/reels';
import { createVideoInspector } from '@/functions/src/reels/videoInspector';

const storage = createS3ObjectStorage(process.env);

export = {
  ...createMediaFunctions(storage),
  ...createReelFunctions(createVideoInspector(storage)),
};
