// How editors, galleries and file managers name what they make from a photo.
import { EDIT_WORDS } from '../../media/fileNames.js';

const COPY_WORDS =
  `copy|kopie|copie|copia|cópia|original|orig|small|smaller|medium|large|web|lowres|
  resized|scaled|compressed|reduced|thumb|export|exported|\\d{3,4}(?:px|x\\d{3,4})`.replace(
    /\s/g,
    '',
  );

const ENDINGS = /(\.(?:[a-z][a-z\d]{1,3}|3gp))+$/;
const EDIT = new RegExp(`[ _.-]+\\(?(?:${EDIT_WORDS})\\)?(?:[ _-]?\\d\\d?)?$|~\\d\\d?$`);
// A Pixel's pair is "….RAW-01.MP.COVER.jpg" and "….RAW-02.ORIGINAL.dng". Samsung's "(0)" is no
// copy, but the second photo of one second.
const COPY = new RegExp(
  `[ _.-]+\\(?(?:${COPY_WORDS})\\)?(?: \\d\\d?)?$| ?\\([1-9]\\d?\\)$|\\.raw-\\d\\d.*$|^copy of `,
);
const APPLE_EDIT = /^img_e(?=\d{4})/;

/**
 * The name that all files made from one photo have in common (`shotName`), and whether this file's
 * name marks it as an edit (`isEdit`), or as an edit or a copy (`isMarked`).
 */
export function parseShotName(fileName) {
  const stem = fileName.normalize('NFC').toLowerCase().replace(ENDINGS, '');
  let shotName = stem.replace(APPLE_EDIT, 'img_');
  let isEdit = shotName !== stem;
  for (let before; before !== shotName;) {
    before = shotName;
    isEdit ||= EDIT.test(shotName);
    shotName = shotName.replace(EDIT, '');
    if (shotName === before) shotName = shotName.replace(COPY, '');
  }
  return { shotName, isEdit, isMarked: shotName !== stem };
}
