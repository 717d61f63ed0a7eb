import type { LanguageModel } from './languageModel/languageModel';
import type { ObjectStorage } from './media/objectStorage';
import type { VideoInspector } from './reels/videoInspector';

/** What an entry point supplies to the functions. */
export interface ServerServices {
  /** `null` when the operator has configured no model. */
  languageModel: LanguageModel | null;
  /** `null` when the app's `MediaStore` does not use the server. */
  objectStorage: ObjectStorage | null;
  inspectVideo: VideoInspector;
}
