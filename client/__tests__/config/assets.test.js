import fs from 'node:fs';
import path from 'node:path';
import { getAndroidResourceIdentifier } from '@react-native/assets-registry/path-support';
import groupBy from 'lodash/groupBy';

const ROOT = path.resolve(__dirname, '../../..');

function resourceNameOf(file) {
  const { dir, name } = path.posix.parse(file);
  return getAndroidResourceIdentifier({ httpServerLocation: `/assets/${dir}`, name });
}

test('no two bundled files get one name in an Android release build', () => {
  const files = ['client/assets', 'core/data']
    .flatMap((folder) =>
      fs.readdirSync(path.join(ROOT, folder), { recursive: true }).map((it) => `${folder}/${it}`),
    )
    .filter((file) => file.endsWith('.bin'));
  const namesakes = Object.values(groupBy(files, resourceNameOf)).filter((it) => it.length > 1);

  expect(files.length).toBeGreaterThan(100);
  expect(namesakes).toEqual([]);
});
