/** The files that the app hands over, by extension. */
export const FILE_KINDS = {
  gpx: { mimeType: 'application/gpx+xml', UTI: 'com.topografix.gpx' },
  mp4: { mimeType: 'video/mp4', UTI: 'public.mpeg-4' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
};
