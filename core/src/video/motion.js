import clamp from 'lodash/clamp.js';

/**
 * @param {number} from
 * @param {number} to
 * @param {number} share 0 gives `from`, and 1 gives `to`.
 */
export const mix = (from, to, share) => from + (to - from) * share;
/**
 * @param {Point} a
 * @param {Point} b
 * @param {number} share 0 gives `a`, and 1 gives `b`.
 */
export const mixPoints = (a, b, share) => ({ x: mix(a.x, b.x, share), y: mix(a.y, b.y, share) });

/**
 * 0 up to `from`, 1 from `to` on, and linear between them.
 * @param {number} value
 * @param {number} from
 * @param {number} to
 */
export const ramp = (value, from, to) => clamp((value - from) / (to - from), 0, 1);

/** @param {number} share From 0 to 1. */
export const easeInOut = (share) => (1 - Math.cos(Math.PI * share)) / 2;
/** @param {number} share From 0 to 1. */
export const easeOut = (share) => 1 - (1 - share) ** 3;
