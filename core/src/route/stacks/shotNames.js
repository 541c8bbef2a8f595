// How editors, galleries and file managers name what they make from a photo.
import { EDIT_WORDS } from '../../media/fileNames.js';

const COPY_WORDS =
  `copy|kopie|copie|copia|cópia|original|orig|small|smaller|medium|large|web|lowres|
  resized|scaled|compressed|reduced|thumb|export|exported|\\d{3,4}(?:px|x\\d{3,4})`.replace(
    /\s/g,
    '',
  );

const ENDINGS = /(\.(?:[a-z][a-z\d]{1,3}|3gp))+$/;
const EDIT = new RegExp(`[ _.-]\\(?(?:${EDIT_WORDS})\\)?(?:[ _-]?\\d\\d?)?$|~\\d\\d?$`);
// A Pixel's pair is "….RAW-01.MP.COVER.jpg" and "….RAW-02.ORIGINAL.dng".
const COPY = new RegExp(`[ _.-]\\(?(?:${COPY_WORDS})\\)?(?: \\d\\d?)?$|\\.raw-\\d\\d.*$|^copy of `);
// Any two files of one name get such a number, so it marks no copy. Samsung's "(0)" is not even a
// namesake, but the second photo of one second.
const NUMBER = /\([1-9]\d?\)$/;
const APPLE_EDIT = /^img_e(?=\d{4})/;
const LEFTOVER = /[ _.-]+$/;

/**
 * The name that all files made from one photo have in common (`shotName`), this file's `ending`, and
 * whether its name marks it as an edit (`isEdit`), or as an edit or a copy (`isMarked`).
 */
export function parseShotName(fileName) {
  const plain = fileName.normalize('NFC').toLowerCase();
  const stem = plain.replace(ENDINGS, '');
  let shotName = stem.replace(APPLE_EDIT, 'img_');
  const found = shotName === stem ? [] : [EDIT];
  for (let addition; (addition = [EDIT, COPY, NUMBER].find((each) => each.test(shotName)));) {
    found.push(addition);
    shotName = shotName.replace(addition, '').replace(LEFTOVER, '');
  }
  const isEdit = found.includes(EDIT);
  return {
    shotName,
    ending: plain.slice(stem.length),
    isEdit,
    isMarked: isEdit || found.includes(COPY),
  };
}
