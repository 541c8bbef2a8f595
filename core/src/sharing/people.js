import deburr from 'lodash/deburr.js';

/**
 * The form in which people's names are searched: "Zoë  Saint-Léger" gives "zoe saint leger".
 * @param {string} name
 */
export const foldName = (name) =>
  deburr(name.normalize('NFKD').toLowerCase())
    .replace(/[\s\p{Cc}-]+/gu, ' ')
    .trim();
