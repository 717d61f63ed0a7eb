export const media = {
  takePhoto: 'Take photo',
  choosePhoto: 'Choose photo',
  photo: 'Photo {{number}}',
  mainPhoto: 'Main',
  moveFirst: 'Make photo {{number}} the main photo',
  removePhoto: 'Remove photo {{number}}',
  uploading: 'Uploading photo',
  cancelUpload: 'Cancel upload',
  retryUpload: 'Retry upload',
  retry: 'Retry',
  photoLimit: 'Up to {{count}} photos.',
};

export const mediaRefusals = {
  camera_refused: 'Camera access is off. Turn it on in Settings, or choose from your library.',
  photo_unreadable: 'That photo couldn’t be opened. Try another one.',
  upload_failed: 'The upload didn’t finish. Check your connection and try again.',
  upload_cancelled: 'The upload was cancelled.',
  upload_too_large: 'That file is over the limit of {{megabyteCount}} MB.',
  file_not_text: 'That file can’t be read as text. Save it as “CSV UTF-8” and choose it again.',
};
