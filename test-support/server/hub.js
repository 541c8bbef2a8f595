import { hash } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import path from 'node:path';

/**
 * A model hub on this machine, which serves `files` by name. A test makes it misbehave by setting
 * `answer`, `hasRanges` or `hasVersions`. `gets` lists what was asked for.
 */
export async function startHub(files) {
  const hub = {
    files: { ...files },
    gets: [],
    hasRanges: true,
    hasVersions: true,
    answer: (response, bytes) => response.end(bytes),
  };

  const server = http.createServer(({ method, url, headers }, response) => {
    const content = hub.files[path.basename(url)];
    if (method === 'GET') hub.gets.push({ url, range: headers.range });
    if (!content) return response.writeHead(404).end();
    const start = hub.hasRanges ? Number(headers.range?.match(/\d+/) ?? 0) : 0;
    const bytes = Buffer.from(content).subarray(start);
    if (hub.hasVersions) response.setHeader('ETag', `"${hash('sha1', content)}"`);
    response.writeHead(start > 0 ? 206 : 200, { 'Content-Length': bytes.length });
    return method === 'HEAD' ? response.end() : hub.answer(response, bytes);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  hub.origin = `http://127.0.0.1:${server.address().port}`;
  hub.close = () => server.close().closeAllConnections();
  return hub;
}
