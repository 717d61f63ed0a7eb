import { FILE_EXTENSIONS, PHOTO_CONTENT_TYPE } from '@/domain/media/mediaFile';
import type { LocalPhoto, LocalVideo } from '@/services/media/types';

/** Returns a name of the form that the server gives: 32 hexadecimal digits and an extension. */
export function generateFileName(file: LocalPhoto | LocalVideo): string {
  const digits = Array.from({ length: 32 }, () => Math.floor(Math.random() * 16).toString(16));
  const contentType = file.kind === 'photo' ? PHOTO_CONTENT_TYPE : file.contentType;
  return `${digits.join('')}.${FILE_EXTENSIONS[contentType]}`;
}
