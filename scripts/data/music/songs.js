// A song is 16 bars in a major key, whose first note is the MIDI number `key`. `chords` gives the
// scale degree under each bar. A part's `steps` are eighth notes, and repeat: "." rests, "-" holds,
// "x" plays the bar's chord, and a number is a scale degree, counted from the chord's root in parts
// that have `onChord`. Each tempo makes the song a whole number of AAC packets.

const drums = (level) => [
  { voice: 'kick', steps: '1 .', level: 0.9 * level },
  { voice: 'clap', steps: '. . 1 .', level: 0.3 * level, echo: 0.3, fromBar: 2 },
  { voice: 'shaker', steps: '. 1', level: 0.2 * level, pan: 0.3 },
  { voice: 'shaker', steps: '1 .', level: 0.08 * level, pan: -0.3 },
];
const bass = (steps) => ({ voice: 'bass', steps, onChord: true, octave: -2, level: 0.3 });
const PAD = { voice: 'pad', steps: 'x - - - - - - -', onChord: true, level: 0.028, echo: 1 };
const backing = (part) => ({ onChord: true, echo: 0.5, pan: -0.35, ...part });
const tune = (part) => ({ octave: 1, echo: 0.7, pan: 0.2, fromBar: 2, ...part });

export const SONGS = [
  {
    id: 'open-road',
    title: 'Open Road',
    bpm: 120,
    key: 62,
    chords: [1, -2, -1, -3],
    parts: [
      ...drums(1),
      bass('8 - . 8 8 - . 8'),
      PAD,
      backing({ voice: 'guitar', steps: '1 5 8 10 8 5 10 8', level: 0.2 }),
      tune({
        voice: 'bell',
        level: 0.17,
        steps: `3 - 5 - 5 - 3 2  2 - - - . . 2 3  1 - 3 - 3 - 2 1  1 - - - . . 1 2
                3 - 5 - 8 - 6 5  5 - - - 2 - 3 5  6 - 5 - 3 - 2 1  1 - - - . . . .`,
      }),
    ],
  },
  {
    id: 'golden-hour',
    title: 'Golden Hour',
    bpm: 96,
    key: 60,
    chords: [4, 3, 2, 1],
    parts: [
      ...drums(0.85),
      bass('1 - - . . 1 5 -'),
      backing({ voice: 'keys', steps: 'x - - x - - . .', octave: -1, level: 0.09 }),
      backing({ voice: 'keys', steps: '7 - - 7 - - . .', level: 0.06, pan: 0.35 }),
      tune({
        voice: 'guitar',
        level: 0.3,
        steps: `6 - - 5 3 - 1 -  2 - 3 - 5 - - .  4 - - 3 2 - 1 -  3 - - - . . 3 5
                6 - - 8 6 - 5 -  5 - 3 - 2 - - .  2 - - 3 4 - 2 -  1 - - - . . . .`,
      }),
    ],
  },
  {
    id: 'island-hop',
    title: 'Island Hop',
    bpm: 100,
    key: 67,
    chords: [-1, -3, 1, -2],
    parts: [
      ...drums(0.95),
      bass('1 - . 1 - . 1 .'),
      PAD,
      backing({ voice: 'guitar', steps: '. x . x . . x .', level: 0.09 }),
      tune({
        voice: 'marimba',
        level: 0.28,
        steps: `3 . . 3 . 2 1 .  1 . . -1 . 1 2 .  3 . . 5 . 3 1 .  2 . . . -2 -1 1 2
                3 . . 6 . 5 3 .  1 . . -1 . 1 2 .  3 . . 5 . 3 2 1  2 . . . . . . .`,
      }),
    ],
  },
  {
    id: 'night-train',
    title: 'Night Train',
    bpm: 125,
    key: 60,
    chords: [-1, -3, 1, -2],
    parts: [
      ...drums(1),
      bass('. 8'),
      { ...PAD, level: 0.04 },
      backing({ voice: 'synth', steps: '8 5 10 8 12 10 8 5', level: 0.17 }),
      tune({
        voice: 'keys',
        level: 0.15,
        steps: `6 - - - 3 - 5 -  6 - - - 8 - 6 -  5 - - - 3 - 1 -  2 - - - - - . .
                6 - - - 8 - 10 -  8 - - - 6 - 8 -  10 - 9 - 8 - 5 -  7 - - - - - . .`,
      }),
    ],
  },
];
