const PHOTO_ENDING = /\.(jpe?g|jpe|jfif|hei[cf]|hif|png|webp|avif)$/i;
const VIDEO_ENDING = /\.(mp4|m4v|mov|3gp)$/i;

// What phones and computers call a screen capture, in their most used languages.
const SCREEN_CAPTURE =
  /screen[ _-]?(shot|record|capture)|bildschirm(foto|aufnahme)|capture d.[eé]cran|captura de (pantalla|tela|ecr)|schermata|schermafbeelding|sk[aä]rmavbild|zrzut ekranu|снимок экрана|スクリーンショット|스크린샷|截屏|截图|截圖/i;

/**
 * 'photo', 'video' or null, going by a file's extension. Hidden files ("._IMG.JPG") give null.
 * @param {string} path
 */
export function kindOfFile(path) {
  if (/(^|\/)\.[^/]*$/.test(path)) return null;
  if (PHOTO_ENDING.test(path)) return 'photo';
  return VIDEO_ENDING.test(path) ? 'video' : null;
}

/**
 * Whether a text marks a file as a screen capture.
 * @param {?string} text The file's name, its album's name or its comment.
 */
export const looksLikeScreenshot = (text) =>
  Boolean(text) && SCREEN_CAPTURE.test(text.normalize('NFC'));

/**
 * A path as its `folder`, which is '' or ends in a slash, and its `fileName`.
 * @param {string} path
 */
export function splitPath(path) {
  const at = path.lastIndexOf('/') + 1;
  return { folder: path.slice(0, at), fileName: path.slice(at) };
}

export const isRawFile = (path) => /\.dng$/i.test(path);

/** What Google Photos, in its most used languages, and other editors add to an edit's name. */
export const EDIT_WORDS =
  'edited|edit|effects|cropped|crop|enhanced(?:-nr)?|bearbeitet|bewerkt|modifié|modificato|editado|ha editado|editat|edytowane|redigerad|redigeret|redigert|muokattu|upraveno|szerkesztett|düzenlendi|измененный|изменено|編集済み|수정됨|已修改|已编辑';
