import { toFileName } from '../../src/utils/fileName';

test.each([
  ['Rome & Florence', 'Rome & Florence.mp4'],
  ['東京から京都へ', '東京から京都へ.mp4'],
  ['../../Summer: 50% "off"?', 'Summer 50 off.mp4'],
  ['Two\nlines\u202e', 'Two lines.mp4'],
  [' ... ', 'Trip.mp4'],
  ['CON', 'Trip CON.mp4'],
  ['🌴'.repeat(80), `${'🌴'.repeat(50)}.mp4`],
])('names %j %j', (title, name) => {
  expect(toFileName(title, 'mp4')).toBe(name);
});
