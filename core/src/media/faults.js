/** Why a file cannot be read, in words for the user. */
export const FAULTS = {
  empty: 'The file is empty.',
  cutShort: 'The file is cut short.',
  damaged: 'The file is damaged.',
  soundOnly: 'The file holds no picture.',
  otherRaw: 'The file is in a RAW format other than DNG. Use its JPEG, or export one.',
  unknown: 'The file is not a JPEG, HEIC, PNG, WebP, AVIF, DNG, MP4 or MOV.',
};
