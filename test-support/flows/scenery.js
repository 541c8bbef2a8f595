import { createHash } from 'node:crypto';

/** A landscape as SVG, whose sky, sun and ridges all follow from `seed`. */
export function drawScenery(seed, width, height) {
  const bytes = [...createHash('sha512').update(seed).digest()];
  const next = (from, to) => Math.round(from + (bytes.pop() / 255) * (to - from));
  const [sky, glow, land] = [next(185, 290), next(10, 50), next(90, 260)];

  const ridge = (depth) => {
    const top = 42 + depth * 13;
    const peaks = [0, 20, 40, 60, 80, 100].map((x) => `${x},${top + next(-9, 9)}`);
    const fill = `hsl(${land},32%,${58 - depth * 13}%)`;
    return `<polygon points="0,100 ${peaks.join(' ')} 100,100" fill="${fill}"/>`;
  };

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
    <linearGradient id="sky" x2="0" y2="0.6">
      <stop stop-color="hsl(${sky},62%,56%)"/><stop offset="1" stop-color="hsl(${glow},92%,80%)"/>
    </linearGradient>
    <rect width="100" height="100" fill="url(#sky)"/>
    <circle cx="${next(15, 85)}" cy="${next(24, 38)}" r="${next(5, 9)}" fill="#fff6dc"/>
    ${[0, 1, 2, 3].map(ridge).join('')}
  </svg>`;
}
