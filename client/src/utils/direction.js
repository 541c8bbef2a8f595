const RIGHT_TO_LEFT = /[\u0590-\u08ff]/;

/** A canvas and an SVG set every line left to right, which puts an Arabic line's "!" at its start. */
export const inOwnDirection = (line) => (RIGHT_TO_LEFT.test(line) ? `\u2068${line}\u2069` : line);
