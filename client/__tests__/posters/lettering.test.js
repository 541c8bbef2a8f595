import fc from 'fast-check';
import { measureEms, fitText, LINE_HEIGHT } from '../../src/drawing/posters/lettering';

const BOX = [0, 0, 300, 100];
const STYLE = { font: 'serif', size: 40, maxLines: 3 };

test('a short title keeps its size, and a longer one wraps into even lines', () => {
  expect(fitText('Rome', BOX, STYLE)).toMatchObject({ lines: ['Rome'], size: 40 });
  expect(fitText('Two weeks on the road in Iceland', BOX, STYLE).lines).toEqual([
    'Two weeks on',
    'the road in Iceland',
  ]);
});

test('text that may not shrink further is cut between letters', () => {
  const { lines, size } = fitText('👨‍👩‍👧'.repeat(30), BOX, { font: 'plain', size: 20, minSize: 15 });
  expect(size).toBe(15);
  expect(lines[0]).toMatch(/^(👨‍👩‍👧)+…$/u);
});

test('any title fits whole, without what XML forbids', () => {
  const titles = ['binary', 'grapheme', 'grapheme-ascii'].map((unit) =>
    fc.string({ unit, maxLength: 80 }),
  );
  const visible = (text) => text.replace(/[\s\p{Cc}\ufffe\uffff]/gu, '');
  fc.assert(
    fc.property(fc.oneof(...titles), (title) => {
      const { lines, size } = fitText(title, BOX, STYLE);
      expect(lines.join('').replaceAll(' ', '')).toBe(visible(title));
      expect(lines.length * size * LINE_HEIGHT).toBeLessThan(100.01);
      for (const line of lines) expect(measureEms(line, STYLE) * size).toBeLessThan(300.01);
    }),
    { seed: 1, examples: [['\u0301'], ['']] },
  );
});

test('a long name breaks at its hyphens, and not inside a word', () => {
  const style = { font: 'plain', size: 30, maxLines: 2 };
  const { lines } = fitText('Garmisch-Partenkirchen', [0, 0, 200, 80], style);
  expect(lines).toEqual(['Garmisch-', 'Partenkirchen']);
});
