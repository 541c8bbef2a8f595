import fs from 'node:fs';

const NUMBER = /^-?(0|[1-9]\d*)(\.\d*[1-9])?$/;

// Codes such as 05 stay text.
const valueOf = (cell) => (NUMBER.test(cell) ? Number(cell) : cell || undefined);

/** The rows of a tab-separated file, as objects keyed by its first line. */
export function readTable(url) {
  const lines = fs.readFileSync(url, 'utf8').trimEnd().split(/\r?\n/);
  const [names, ...rows] = lines.map((line) => line.split('\t'));
  return rows.map((cells) =>
    Object.fromEntries(cells.map((cell, at) => [names[at], valueOf(cell)])),
  );
}

/** One of the project's own tables, which say what the open data does not. */
export const ownTable = (name) => readTable(new URL(`tables/${name}.tsv`, import.meta.url));
