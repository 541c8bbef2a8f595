/** The files that the Studio makes, by extension. */
export const FILE_KINDS = {
  mp4: { mimeType: 'video/mp4', UTI: 'public.mpeg-4' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
};
