// Preloaded into a backend, which then dies in the middle of the write that CRASH_AT names.
import fs from 'node:fs/promises';
import Database from 'better-sqlite3';

const die = () => process.kill(process.pid, 'SIGKILL');

const CRASHES = {
  /** With the edit noted as applied, and the trip not yet changed. */
  edit() {
    const { prepare } = Database.prototype;
    Database.prototype.prepare = function prepareOrDie(sql) {
      if (sql.startsWith('update `trips`')) die();
      return prepare.call(this, sql);
    };
  },
  /** With half of a picture on the disk. */
  picture() {
    const { writeFile } = fs;
    fs.writeFile = (file, bytes) => writeFile(file, bytes.subarray(0, bytes.length / 2)).then(die);
  },
};

CRASHES[process.env.CRASH_AT]();
