import clamp from 'lodash/clamp.js';

export const mix = (from, to, share) => from + (to - from) * share;
export const mixPoints = (a, b, share) => ({ x: mix(a.x, b.x, share), y: mix(a.y, b.y, share) });

/** 0 up to `from`, 1 from `to` on, and even between them. */
export const ramp = (value, from, to) => clamp((value - from) / (to - from), 0, 1);

export const easeInOut = (share) => (1 - Math.cos(Math.PI * share)) / 2;
export const easeOut = (share) => 1 - (1 - share) ** 3;
