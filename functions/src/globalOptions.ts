import { setGlobalOptions } from 'firebase-functions/options';

setGlobalOptions({
  maxInstances: 20,
  secrets: ['LANGUAGE_MODEL_API_KEY', 'MEDIA_SECRET_ACCESS_KEY'],
});
