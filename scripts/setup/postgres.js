import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { installFromDebian, onPath } from './browser.js';

const DEBIAN_FOLDER = '/usr/lib/postgresql';

function findPrograms() {
  const versions = fs.existsSync(DEBIAN_FOLDER) ? fs.readdirSync(DEBIAN_FOLDER) : [];
  const initdb = [
    onPath('initdb'),
    ...versions.map((v) => `${DEBIAN_FOLDER}/${v}/bin/initdb`),
  ].find((file) => file && fs.existsSync(file));
  return initdb && path.dirname(initdb);
}

/** PostgreSQL refuses to run as root, so root runs it as the user that its package made. */
function owner() {
  if (process.getuid?.() !== 0) return null;
  const id = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: id('-u'), gid: id('-g') };
}

async function freePort() {
  const server = net.createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Starts a PostgreSQL cluster that is thrown away when this process ends, and gives its address. */
export async function startThrowawayPostgres() {
  const programs = findPrograms() ?? (installFromDebian('postgresql') && findPrograms());
  if (!programs) throw new Error('PostgreSQL is not installed: put its initdb on PATH.');

  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'trip-route-postgres-'));
  const user = owner();
  if (user) fs.chownSync(folder, user.uid, user.gid);
  const call = (program, ...args) =>
    execFileSync(path.join(programs, program), ['-D', 'data', ...args], { cwd: folder, ...user });

  const [port, password] = [await freePort(), crypto.randomUUID()];
  fs.writeFileSync(path.join(folder, 'password'), password);
  call('initdb', '-N', '-U', 'test', '-A', 'password', '--pwfile=password', '-E', 'UTF8');
  call('pg_ctl', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k ${folder} -F`, '-w', 'start');
  process.on('SIGINT', () => process.exit(130)).on('SIGTERM', () => process.exit(143));
  process.on('exit', () => {
    call('pg_ctl', '-m', 'immediate', 'stop');
    fs.rmSync(folder, { recursive: true });
  });
  return `postgres://test:${password}@127.0.0.1:${port}/postgres`;
}
