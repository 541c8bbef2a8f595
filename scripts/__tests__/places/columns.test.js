import { packColumns } from '../../data/places/packColumns.js';
import { openColumns } from '../../../core/src/places/columns.js';

const table = { title: 'Zürich', small: Uint8Array.of(1, 2, 3), large: Int32Array.of(-7, 2 ** 30) };

test('a packed table opens as it was, wherever its bytes lie in memory', () => {
  const packed = packColumns(table);
  expect(openColumns(packed)).toEqual(table);
  expect(openColumns(Uint8Array.of(0, ...packed).subarray(1))).toEqual(table);
});

test('a table of another format is refused', () => {
  const packed = packColumns(table);
  packed.write('9', packed.indexOf('"format":') + '"format":'.length);
  expect(() => openColumns(packed)).toThrow('unknown format 9');
});
