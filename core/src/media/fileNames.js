const PHOTO_ENDING = /\.(jpe?g|jpe|jfif|hei[cf]|hif|png|webp|avif|dng)$/i;
// A Pixel's motion photo leaves Takeout with its clip in a ".MP" file.
const VIDEO_ENDING = /\.(mp4|m4v|mov|3gp|mp)$/i;
const RAW_ENDING =
  /\.(dng|cr[23w]|nef|nrw|arw|sr[2fw]|raf|or[fi]|rw[2l]|pef|x3f|3fr|fff|iiq|gpr|mrw|erf|kdc|dcr|raw)$/i;
const OTHER_MEDIA_ENDING =
  /\.(tiff?|gif|bmp|jxl|jp2|mpo|psd|insp|avi|m2?ts|m2t|mkv|webm|wmv|asf|mpe?g|mod|tod|flv|3g2|3gpp|qt|vob|dv|mxf|ogv|insv|360)$/i;

// What phones and computers call a screen capture, in their most used languages.
const SCREEN_CAPTURE =
  /screen[ _-]?(shot|record|capture)|bildschirm(foto|aufnahme)|capture d.[eé]cran|captura de (pantalla|tela|ecr)|schermata|schermafbeelding|sk[aä]rmavbild|zrzut ekranu|снимок экрана|スクリーンショット|스크린샷|截屏|截图|截圖/i;

export const isHidden = (path) => /(^|\/)\.[^/]*$/.test(path);
export const isRawFile = (path) => RAW_ENDING.test(path);
export const withoutEnding = (path) => path.replace(/\.[^./]*$/, '');

/**
 * 'photo', 'video' or null, going by a file's extension. Hidden files ("._IMG.JPG") give null.
 * @param {string} path
 */
export function kindOfFile(path) {
  if (isHidden(path)) return null;
  if (PHOTO_ENDING.test(path)) return 'photo';
  return VIDEO_ENDING.test(path) ? 'video' : null;
}

/**
 * Whether a file's extension is that of any photo or video, also of a format that cannot be read.
 * Such a file is tried, so that it is listed with its cause and does not vanish from its folder.
 * @param {string} path
 */
export const isMediaFile = (path) =>
  kindOfFile(path) !== null ||
  (!isHidden(path) && (isRawFile(path) || OTHER_MEDIA_ENDING.test(path)));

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

/** What Google Photos, in its most used languages, and other editors add to an edit's name. */
export const EDIT_WORDS =
  'edited|edit|effects|cropped|crop|enhanced(?:-nr)?|bearbeitet|bewerkt|modifié|modificato|editado|ha editado|editat|edytowane|redigerad|redigeret|redigert|muokattu|upraveno|szerkesztett|düzenlendi|измененный|изменено|編集済み|수정됨|已修改|已编辑';
