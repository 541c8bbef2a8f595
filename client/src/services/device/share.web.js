// A file to hand over is `{ uri, title, extension }`; the title becomes its name.
import { FILE_KINDS } from '../../data/fileKinds';
import { toFileName } from '../../utils/fileName';

const KEEP_ADDRESS_MS = 60_000;

export const SAVE_WORDS = { action: 'Download', done: 'Saved to your downloads.' };

export async function saveFile({ uri, title, extension }) {
  const link = document.createElement('a');
  link.href = uri;
  link.download = toFileName(title, extension);
  link.click();
}

/** Opens the share sheet, or downloads the file in a browser that has none. */
export async function shareFile(file) {
  const content = await (await fetch(file.uri)).blob();
  const type = FILE_KINDS[file.extension].mimeType;
  const files = [new File([content], toFileName(file.title, file.extension), { type })];
  if (!navigator.canShare?.({ files })) return saveFile(file);
  return navigator.share({ files, title: file.title }).catch((error) => {
    // Closing the sheet is no failure; Chromium refuses to share files over 50 MB.
    if (error.name !== 'AbortError') return saveFile(file);
  });
}

/** Downloads `text` as a file. Browsers share only pictures, videos and a few other kinds. */
export async function shareText({ text, title, extension }) {
  const uri = URL.createObjectURL(new Blob([text], { type: FILE_KINDS[extension].mimeType }));
  await saveFile({ uri, title, extension });
  // Safari reads the address only once the user has agreed to the download.
  setTimeout(() => URL.revokeObjectURL(uri), KEEP_ADDRESS_MS);
}
